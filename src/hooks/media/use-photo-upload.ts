import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import type { Photo } from "@/api/schema";
import type { LocalPhoto, PhotoDraft } from "@/api/upload-photo";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { getUploadQueryOptions, resolvePhoto } from "@/state/media/photo-uploads";

interface PhotoUpload {
  isUploaded: boolean;
  error: Error | null;
  fraction: number;
  retryUpload: () => void;
}

/** Uploads `photo` while the component is mounted, and again on reconnect if it failed. */
export function usePhotoUpload(photo: LocalPhoto): PhotoUpload {
  const api = useApi();
  const { files } = useServices();
  const [fraction, setFraction] = useState(0);
  const { isSuccess, error, refetch } = useQuery(getUploadQueryOptions(api, files, photo, setFraction));
  return { isUploaded: isSuccess, error, fraction, retryUpload: () => void refetch() };
}

/** Returns the function that a save calls on each of its photos. It uploads a photo that is still local. */
export function useResolvePhoto(): (photo: PhotoDraft) => Promise<Photo> {
  const api = useApi();
  const { files } = useServices();
  return (photo) => resolvePhoto(api, files, photo);
}
