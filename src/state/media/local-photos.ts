import { randomUUID } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { LocalPhoto } from "@/api/upload-photo";
import type { FileStore } from "@/services/types";
import { deviceStorage, listUserStorageKeys } from "@/state/storage";
import { isTruncatedJpeg } from "@/utils/media/jpeg";

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

function getPhotoDirectory(userId: string): string {
  return `photos/${userId}`;
}

/** Resolves to the URI of a file in the cache directory. */
async function saveDownscaledJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const sourceImage = await context.renderAsync();
  const { width, height } = sourceImage;
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Each holds a native bitmap until garbage collection, so one pick of several photos could exhaust the memory.
  for (const nativeObject of [sourceImage, image, context]) nativeObject.release();
  return uri;
}

/** Stores a downscaled JPEG of the image at `sourceUri` in the document directory, which the system never purges. */
export async function storeLocalPhoto(files: FileStore, userId: string, sourceUri: string): Promise<LocalPhoto> {
  // The platform decoders accept a truncated JPEG and fill the missing part with gray.
  if (isTruncatedJpeg(await files.readBytes(sourceUri))) throw new Error(`sourceUri=${sourceUri} is a truncated JPEG`);
  const localPath = `${getPhotoDirectory(userId)}/${randomUUID()}.jpg`;
  await files.storeFile(await saveDownscaledJpeg(sourceUri), localPath);
  return { localPath };
}

/** Deletes each local photo of `userId` whose path is in none of that user's drafts and queues. */
export function deleteUnreferencedPhotos(files: Pick<FileStore, "listFilePaths" | "deleteFile">, userId: string): void {
  const storedText = listUserStorageKeys(userId).map(deviceStorage.getItem).join();
  for (const path of files.listFilePaths(getPhotoDirectory(userId))) {
    if (!storedText.includes(path)) files.deleteFile(path);
  }
}
