import type { Sharing } from "@/services/types";
import { setStringAsync } from "expo-clipboard";
import captureElement from "html2canvas-pro";

import { confirmWithDialog } from "./dialog";

const PHONE_PIXEL_RATIO = 3;

function downloadFile(href: string, fileName: string): void {
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}

/** Stands in for the share sheet: a link is shown with Copy, and a file is downloaded. */
export const browserSharing: Sharing = {
  async shareLink({ title, url }) {
    if (await confirmWithDialog({ title, message: url, confirmLabel: "Copy link" })) await setStringAsync(url);
  },
  async shareViewImage(view, fileName) {
    if (!(view instanceof HTMLElement)) throw new TypeError("view is not an HTMLElement");
    const canvas = await captureElement(view, { scale: PHONE_PIXEL_RATIO, useCORS: true, logging: false });
    downloadFile(canvas.toDataURL(), fileName);
  },
  async shareFile({ name, mimeType, content }) {
    downloadFile(URL.createObjectURL(new Blob([content], { type: mimeType })), name);
  },
};
