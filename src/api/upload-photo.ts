import { ApiError } from "@/api/api-error";
import type { ApiClient } from "@/api/client";
import type { Photo } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import type { FileStore } from "@/services/types";

/** A picked photo that waits on the device for its upload. */
export interface LocalPhoto {
  localPath: string;
}

/** The value of a photo field, a draft or a queued edit. */
export type PhotoDraft = Photo | LocalPhoto;

export function isLocalPhoto(photo: PhotoDraft): photo is LocalPhoto {
  return "localPath" in photo;
}

export function getPhotoKey(photo: PhotoDraft): string {
  return isLocalPhoto(photo) ? photo.localPath : photo.url;
}

export async function uploadPhoto(
  api: ApiClient,
  files: FileStore,
  { localPath }: LocalPhoto,
  onProgress?: (fraction: number) => void,
): Promise<Photo> {
  // Without this check a missing file would look like a network error, and be retried forever.
  if (!files.hasFile(localPath)) {
    throw new ApiError(422, { code: "unknown_photo", message: `localPath=${localPath} does not exist` });
  }
  return unwrapResponse(
    api.POST("/media", {
      body: { file: localPath },
      // fetch reports no upload progress, so the FileStore sends the multipart request.
      fetch: (request) => files.uploadFile({ uri: files.getFileUri(localPath), request, onProgress }),
    }),
  );
}
