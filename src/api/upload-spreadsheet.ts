import type { DocumentPickerAsset } from "expo-document-picker";
import type { FetchOptions } from "openapi-fetch";

import { ApiError } from "@/api/api-error";
import type { ApiClient } from "@/api/client";
import type { ImportCounts, ImportPreview, operations } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import type { FileStore } from "@/services/types";

const MAX_SPREADSHEET_BYTES = 5 * 1024 * 1024;

export type ImportOptions = NonNullable<operations["preview_import"]["parameters"]["query"]>;
export type SpreadsheetFile = Pick<DocumentPickerAsset, "uri" | "name" | "size">;

interface SpreadsheetUpload {
  file: SpreadsheetFile;
  options: ImportOptions;
}

type UploadRequest = Pick<FetchOptions<operations["preview_import"]>, "params" | "body" | "fetch">;

function buildUploadRequest(files: FileStore, { file, options }: SpreadsheetUpload): UploadRequest {
  // The server can close the connection during an oversized upload, which would look like a network error.
  if ((file.size ?? 0) > MAX_SPREADSHEET_BYTES) {
    const message = `size=${file.size} exceeds maxBytes=${MAX_SPREADSHEET_BYTES}`;
    throw new ApiError(413, { code: "spreadsheet_too_large", message });
  }
  return {
    params: { query: options },
    body: { file: file.name },
    fetch: (request) => files.uploadFile({ uri: file.uri, request }),
  };
}

export function requestPreview(api: ApiClient, files: FileStore, upload: SpreadsheetUpload): Promise<ImportPreview> {
  return unwrapResponse(api.POST("/imports/preview", buildUploadRequest(files, upload)));
}

export function requestImport(api: ApiClient, files: FileStore, upload: SpreadsheetUpload): Promise<ImportCounts> {
  return unwrapResponse(api.POST("/imports", buildUploadRequest(files, upload)));
}
