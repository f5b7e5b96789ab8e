import type { PrintJob } from "@/services/types";

/** Stands in for expo-print, whose browser build ignores `html` and prints the app. */
export async function printInFrame(job: PrintJob): Promise<void> {
  globalThis.lamellaLastPrintJob = job;
  const frame = Object.assign(document.createElement("iframe"), { srcdoc: job.html, hidden: true });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener("afterprint", () => frame.remove());
  frame.contentWindow?.print();
}
