import { LABEL_COLORS, layOutLabel, type LabelLayout, type PositionedLine } from "@/utils/labels/label-layout";
import type { LabelText } from "@/utils/labels/label-text";
import { countLabelsPerPage, countPages, getCellPosition, type Paper, type Point } from "@/utils/labels/papers";
import type { LabelFont } from "@/utils/labels/text-fitting";

/** From the middle of a line to its baseline: half of the fonts' ascent (0.95) minus their descent (0.25). */
const BASELINE_OFFSET_EM = 0.35;
/** A page's drawing ends this far above the paper's edge, so that rounding cannot add a blank page. */
const PAGE_END_CLEARANCE_MM = 0.5;
/** Encoding a QR code is slow on a phone, so a long job yields to the UI after each batch. */
const LABEL_BATCH_SIZE = 10;

export interface LabelJob {
  labels: LabelText[];
  paper: Paper;
  /** The number of used labels on the first page. */
  startIndex: number;
}

export interface EmbeddedFont {
  name: LabelFont;
  /** A TrueType file. */
  base64: string;
}

function escapeMarkup(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderLine({ text, font, fontSize, x, y, height }: PositionedLine): string {
  const baselineY = y + height / 2 + fontSize * BASELINE_OFFSET_EM;
  return `<text class="${font}" x="${x}" y="${baselineY}" font-size="${fontSize}">${escapeMarkup(text)}</text>`;
}

function renderLabel({ qrCode, lines }: LabelLayout, { x, y }: Point): string {
  const qrTransform = `translate(${qrCode.x} ${qrCode.y}) scale(${qrCode.width / qrCode.moduleCount})`;
  const qrPath = `<path transform="${qrTransform}" d="${qrCode.pathData}"/>`;
  return `<g transform="translate(${x} ${y})">${qrPath}${lines.map(renderLine).join("")}</g>`;
}

async function renderPages({ labels, paper, startIndex }: LabelJob): Promise<string[]> {
  const pages = Array.from({ length: countPages(paper, labels.length, startIndex) }, (): string[] => []);
  for (const [index, label] of labels.entries()) {
    if ((index + 1) % LABEL_BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve, 0));
    const cellIndex = startIndex + index;
    const pageIndex = Math.floor(cellIndex / countLabelsPerPage(paper));
    pages[pageIndex]?.push(renderLabel(layOutLabel(label, paper), getCellPosition(paper, cellIndex)));
  }
  const viewBox = `0 0 ${paper.page.width} ${paper.page.height - PAGE_END_CLEARANCE_MM}`;
  return pages.map((page) => `<svg viewBox="${viewBox}">${page.join("")}</svg>`);
}

function renderFontRules({ name, base64 }: EmbeddedFont): string {
  return `@font-face { font-family: "${name}"; src: url(data:font/ttf;base64,${base64}); }
.${name} { font-family: "${name}", sans-serif; }`;
}

/** Each page is one SVG that fills the paper's width, because iOS does not print CSS millimeters at their true size. */
export async function renderLabelDocument(job: LabelJob, fonts: EmbeddedFont[]): Promise<string> {
  const pages = await renderPages(job);
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
@page { size: ${job.paper.page.width}mm ${job.paper.page.height}mm; margin: 0; }
body { margin: 0; }
svg { display: block; width: 100%; fill: ${LABEL_COLORS.ink}; text-rendering: geometricPrecision; }
svg + svg { break-before: page; }
${fonts.map(renderFontRules).join("\n")}
</style>
</head>
<body>${pages.join("")}</body>
</html>`;
}
