import { Directory, File, Paths, UploadType } from "expo-file-system";

import type { FileStore } from "@/services/types";

export const documentFileStore: FileStore = {
  readBytes: (uri) => new File(uri).bytes(),
  async storeFile(sourceUri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination);
  },
  hasFile: (path) => new File(Paths.document, path).exists,
  getFileUri: (path) => new File(Paths.document, path).uri,
  deleteFile: (path) => new File(Paths.document, path).delete(),
  listFilePaths(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => `${directoryPath}/${entry.name}`) : [];
  },
  async uploadFile({ uri, request, onProgress }) {
    const { body, status } = await new File(uri).upload(request.url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      headers: { Authorization: request.headers.get("Authorization") ?? "" },
      // A background session waits for a network instead of failing.
      sessionType: "foreground",
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
    return new Response(body, { status });
  },
};
