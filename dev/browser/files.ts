import type { FileStore, FileUpload } from "@/services/types";
import * as indexedDb from "idb-keyval";

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function uploadFile({ uri, request, onProgress }: FileUpload): Promise<Response> {
  const body = new FormData();
  body.append("file", await readBlob(uri));
  return new Promise((resolve, reject) => {
    const upload = new XMLHttpRequest();
    upload.open("POST", request.url);
    upload.setRequestHeader("Authorization", request.headers.get("Authorization") ?? "");
    upload.upload.onprogress = (event) => onProgress?.(event.loaded / event.total);
    upload.onload = () => resolve(new Response(upload.responseText, { status: upload.status }));
    upload.onerror = () => reject(new TypeError(`Upload to url=${request.url} got no response`));
    upload.send(body);
  });
}

/** Stands in for the document directory. IndexedDB keeps the files across a reload. */
export async function loadBrowserFileStore(): Promise<FileStore> {
  const storedFiles = await indexedDb.entries<string, Blob>();
  const urisByPath = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));
  return {
    readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    async storeFile(sourceUri, path) {
      const blob = await readBlob(sourceUri);
      await indexedDb.set(path, blob);
      urisByPath.set(path, URL.createObjectURL(blob));
    },
    hasFile: (path) => urisByPath.has(path),
    getFileUri: (path) => urisByPath.get(path) ?? "",
    deleteFile(path) {
      urisByPath.delete(path);
      void indexedDb.del(path);
    },
    listFilePaths: (directoryPath) => [...urisByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`)),
    uploadFile,
  };
}
