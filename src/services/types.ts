import type { ComponentRef, ComponentType } from "react";
import type { View } from "react-native";

import type { Billing } from "@/services/billing";
import type { AreaMapProps, DatePickerProps, TabNavigatorProps, ToggleProps } from "@/services/platform-components";
import type { Push } from "@/services/push";

export interface TokenStore {
  getToken: () => string | null;
  setToken: (token: string) => void;
  deleteToken: () => Promise<void>;
}

export interface FileUpload {
  uri: string;
  /** Supplies the URL and the Authorization header. */
  request: Request;
  onProgress?: (fraction: number) => void;
}

/** Paths are relative to the document directory, whose absolute path changes with each iOS app update. */
export interface FileStore {
  readBytes: (uri: string) => Promise<Uint8Array>;
  storeFile: (sourceUri: string, path: string) => Promise<void>;
  hasFile: (path: string) => boolean;
  getFileUri: (path: string) => string;
  deleteFile: (path: string) => void;
  listFilePaths: (directoryPath: string) => string[];
  /** POSTs the file as the multipart field `file`. */
  uploadFile: (upload: FileUpload) => Promise<Response>;
}

export interface Sharing {
  shareLink: (link: { title: string; url: string }) => Promise<void>;
  /** Captures `view` as a PNG and offers it in the share sheet, which can save it to the photo library. */
  shareViewImage: (view: ComponentRef<typeof View>, fileName: string) => Promise<void>;
  shareFile: (file: { name: string; mimeType: string; content: ArrayBuffer }) => Promise<void>;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PrintJob {
  html: string;
  pageWidthPoints: number;
  pageHeightPoints: number;
}

export type AppearancePreference = "system" | "light" | "dark";

/** Everything that differs between production, development and tests. Each entry point passes its own to `createApp`. */
export interface Services {
  apiUrl: string;
  sendRequest: (request: Request, init: RequestInit) => Promise<Response>;
  /** Returns the function that unsubscribes. */
  subscribeToNetwork: (listener: (isConnected: boolean) => void) => () => void;
  tokenStore: TokenStore;
  files: FileStore;
  sharing: Sharing;
  billing: Billing;
  push: Push;
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  printHtml: (job: PrintJob) => Promise<void>;
  playHaptic: (kind: "selection" | "success") => void;
  openSystemSettings: () => Promise<void>;
  applyAppearance: (appearance: AppearancePreference) => void;
  TabNavigator: ComponentType<TabNavigatorProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Toggle: ComponentType<ToggleProps>;
  /** Null in a build without a maps key. */
  AreaMap: ComponentType<AreaMapProps> | null;
}
