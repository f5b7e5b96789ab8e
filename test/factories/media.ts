import type { Photo } from "@/api/schema";

import { API_URL } from "../fake-api";

export function buildPhoto(key: string): Photo {
  return {
    url: `${API_URL}/media/${key}.webp`,
    thumbnailUrl: `${API_URL}/media/${key}-thumbnail.webp`,
    thumbhash: "1QcSHQRnh493V4dIh4eXh1h4kJUI",
    width: 60,
    height: 40,
  };
}

/** Returns a handler of `POST /media` that answers with the keys `upload-1`, `upload-2` and so on. */
export function createUploadHandler(): () => Photo {
  let uploadCount = 0;
  return () => buildPhoto(`upload-${++uploadCount}`);
}
