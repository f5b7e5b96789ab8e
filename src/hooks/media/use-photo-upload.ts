import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import type { ApiClient } from "@/api/client";
import { queryKeyRoots } from "@/api/query-keys";
import type { Photo } from "@/api/schema";
import { isLocalPhoto, uploadPhoto, type LocalPhoto, type PhotoDraft } from "@/api/upload-photo";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import type { FileStore } from "@/services/types";

// An upload is a query, so that a save joins the upload that its photo field already started.
function getUploadQueryOptions(
  api: ApiClient,
  files: FileStore,
  photo: LocalPhoto,
  onProgress?: (fraction: number) => void,
) {
  return queryOptions({
    queryKey: [...queryKeyRoots.uploads, photo.localPath],
    queryFn: () => uploadPhoto(api, files, photo, onProgress),
    staleTime: "static",
    gcTime: Infinity,
    retry: false,
  });
}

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
  const queryClient = useQueryClient();
  return async (photo) =>
    isLocalPhoto(photo) ? queryClient.fetchQuery(getUploadQueryOptions(api, files, photo)) : photo;
}
