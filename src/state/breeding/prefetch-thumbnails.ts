import { Image } from "expo-image";

import type { AnimalRecord } from "@/api/schema";
import { isSignedIn } from "@/state/auth-store";

/** Caches the thumbnails of the active `animals`, so that a record that was never opened has its photos offline. */
export async function prefetchThumbnails(userId: string, animals: readonly AnimalRecord[]): Promise<void> {
  const photos = animals.flatMap((animal) => (animal.status === "active" ? animal.photos : []));
  // One at a time, so that the photos on the screen do not wait behind a whole collection.
  for (const url of new Set(photos.map((photo) => photo.thumbnailUrl))) {
    if (!isSignedIn(userId)) return;
    await Image.prefetch(url, "disk");
  }
}
