import { Orientation, printAsync, printToFileAsync } from "expo-print";

import type { PrintJob } from "@/services/types";

/** Otherwise Android's web view scales text with the system font size. */
const TEXT_ZOOM_PERCENT = 100;

/** iOS rejects when the user closes the dialog. Android resolves as soon as the dialog opens. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
}

/** Prints through a PDF: given HTML, Android's dialog would lay it out again for the printer's default paper. */
export async function printWithSystemDialog({ html, pageWidthPoints, pageHeightPoints }: PrintJob): Promise<void> {
  // Android takes whole points. Margins are zero by default on both platforms.
  const width = Math.round(pageWidthPoints);
  const height = Math.round(pageHeightPoints);
  const { uri } = await printToFileAsync({ html, width, height, textZoom: TEXT_ZOOM_PERCENT });
  try {
    await printAsync({ uri, orientation: width > height ? Orientation.landscape : Orientation.portrait });
  } catch (error) {
    if (!isCancellation(error)) throw error;
  }
}
