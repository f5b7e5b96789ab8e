import { readFileSync } from "node:fs";

import { PDFiumLibrary, type PDFiumPage } from "@hyzyla/pdfium";
import type { Page } from "@playwright/test";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

const POINTS_PER_INCH = 72;
const MM_PER_INCH = 25.4;
const THERMAL_PRINTER_DPI = 203;

/** Animal fields that strain a label: 80 wide letters, eight morphs, Korean text and markup. */
export const AWKWARD_LABEL_FIELDS = [
  {
    name: "Sir Reginald Wellington Mossback the Third of Fern Hollow",
    morphs: [
      "Lilly White",
      "Extreme Harlequin",
      "Pinstripe",
      "Dalmatian",
      "Tricolor",
      "Cappuccino",
      "66% het Axanthic",
      "het Phantom",
    ],
    externalSire: "Marmalade Supernova of Willow Creek Exotics",
    hatchDate: "2025-11-28",
  },
  { name: "게코하우스의 아주 귀여운 릴리화이트 도마뱀붙이", morphs: ["릴리 화이트"], externalDam: "진주 🦎" },
  { name: "<b>Bold</b> &amp;", externalSire: "</svg><script>" },
  { name: "W".repeat(80), externalSire: "0".repeat(80), externalDam: "Q".repeat(80) },
];

interface PrintedPage {
  /** The width and the height, in whole millimeters. */
  sizeMm: number[];
  qrTexts: string[];
}

// By default the library downloads this file from a CDN.
const wasmBytes = new Uint8Array(readFileSync(require.resolve("zxing-wasm/reader/zxing_reader.wasm")));
prepareZXingModule({ overrides: { wasmBinary: wasmBytes.buffer } });

/** `image` is pixels or the bytes of a PNG file. */
export async function decodeQrCodes(image: ImageData | Uint8Array): Promise<string[]> {
  const results = await readBarcodes(image, { formats: ["QRCode"] });
  return results.map((result) => result.text);
}

export async function selectPaper(page: Page, paperName: string): Promise<void> {
  await page.getByRole("button", { name: /^Paper/ }).click();
  await page.getByRole("dialog").getByRole("button", { name: paperName }).click();
}

/** Presses Print, and opens the document that the print dialog received in a new page. */
export async function openPrintedDocument(page: Page): Promise<Page> {
  await page.getByRole("button", { name: /^Print \d+ label/ }).click();
  const html = await page.waitForFunction(() => globalThis.lamellaLastPrintJob?.html ?? "");
  const documentPage = await page.context().newPage();
  await documentPage.setContent(await html.jsonValue());
  await documentPage.evaluate(() => document.fonts.ready);
  return documentPage;
}

async function scanPage(pdfPage: PDFiumPage): Promise<PrintedPage> {
  const { originalWidth, originalHeight } = pdfPage.getOriginalSize();
  const { data, width, height } = await pdfPage.render({
    scale: THERMAL_PRINTER_DPI / POINTS_PER_INCH,
    colorSpace: "RGBA",
  });
  // A thermal printer has no gray.
  const dots = Uint8ClampedArray.from(data).map((channel) => (channel < 128 ? 0 : 255));
  return {
    sizeMm: [originalWidth, originalHeight].map((points) => Math.round((points / POINTS_PER_INCH) * MM_PER_INCH)),
    qrTexts: await decodeQrCodes({ data: dots, width, height, colorSpace: "srgb" }),
  };
}

/** Prints `documentPage` to a PDF, and reads each page at the resolution of a thermal printer. */
export async function scanPrintedPages(documentPage: Page): Promise<PrintedPage[]> {
  const library = await PDFiumLibrary.init();
  const pdf = await library.loadDocument(await documentPage.pdf({ preferCSSPageSize: true }));
  const pages = await Array.fromAsync(pdf.pages(), scanPage);
  pdf.destroy();
  library.destroy();
  return pages;
}
