import type { Sharing } from "@/services/types";
import { setStringAsync } from "expo-clipboard";
import { captureRef } from "react-native-view-shot";

import { confirmWithDialog } from "./dialog";

function downloadFile(href: string, fileName: string): void {
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}

/** Stands in for the share sheet: a link is shown with Copy, and a file is downloaded. */
export const browserSharing: Sharing = {
  async shareLink({ title, url }) {
    if (await confirmWithDialog({ title, message: url, confirmLabel: "Copy link" })) await setStringAsync(url);
  },
  async shareViewImage(view, fileName) {
    downloadFile(await captureRef(view, { format: "png", result: "data-uri" }), fileName);
  },
  async shareFile({ name, mimeType, content }) {
    downloadFile(URL.createObjectURL(new Blob([content], { type: mimeType })), name);
  },
};
