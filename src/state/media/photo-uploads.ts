import { queryOptions } from "@tanstack/react-query";

import type { ApiClient } from "@/api/client";
import { queryKeyRoots } from "@/api/query-keys";
import type { Photo } from "@/api/schema";
import { isLocalPhoto, uploadPhoto, type LocalPhoto, type PhotoDraft } from "@/api/upload-photo";
import type { FileStore } from "@/services/types";
import { queryClient } from "@/state/query-cache";

/** Must be shorter than the server's UNUSED_UPLOAD_RETENTION, after which it deletes an upload that nothing uses. */
const UPLOAD_REUSE_MS = 24 * 60 * 60 * 1000;

// An upload is a query, so that a save joins the upload that its photo field already started.
export function getUploadQueryOptions(
  api: ApiClient,
  files: FileStore,
  photo: LocalPhoto,
  onProgress?: (fraction: number) => void,
) {
  return queryOptions({
    queryKey: [...queryKeyRoots.uploads, photo.localPath],
    queryFn: () => uploadPhoto(api, files, photo, onProgress),
    // Unlike a duration, "static" also ignores the invalidation of all queries on reconnect.
    staleTime: ({ state }) => (Date.now() - state.dataUpdatedAt < UPLOAD_REUSE_MS ? "static" : 0),
    gcTime: Infinity,
    retry: false,
  });
}

/** Uploads a local `photo`, unless it has a recent upload. */
export async function resolvePhoto(api: ApiClient, files: FileStore, photo: PhotoDraft): Promise<Photo> {
  return isLocalPhoto(photo) ? queryClient.fetchQuery(getUploadQueryOptions(api, files, photo)) : photo;
}
