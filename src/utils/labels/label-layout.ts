import type { LabelText } from "@/utils/labels/label-text";
import type { Paper, Point, Size } from "@/utils/labels/papers";
import { estimateTextWidth, truncateLines, wrapText, type LabelFont } from "@/utils/labels/text-fitting";
import { createQrPath } from "@/utils/qr-path";

/** Pure black and white, which a thermal printer does not dither. */
export const LABEL_COLORS = { ink: "#000000", paper: "#FFFFFF" };

/** Keeps text on the label when a printer feeds the paper slightly off. */
const TEXT_PADDING_MM = 1.25;
const MAX_QR_WIDTH_FRACTION = 0.42;
const LINE_HEIGHT_EM = 1.3;
/** A field shrinks to this fraction of its size before it wraps. */
const SINGLE_LINE_SCALES = [1, 0.93, 0.86, 0.8];

/** Font sizes are in millimeters. */
const FIELDS = [
  { name: "name", font: "serifHeavy", fontSize: 4.6, minFontSize: 2.6 },
  { name: "morphs", font: "bold", fontSize: 2.9, minFontSize: 1.9 },
  { name: "facts", font: "regular", fontSize: 2.7, minFontSize: 1.9 },
  { name: "parents", font: "regular", fontSize: 2.7, minFontSize: 1.9 },
] as const;
type Field = (typeof FIELDS)[number];

interface FitStep {
  scale: number;
  maxLineCounts?: Record<Field["name"], number>;
}

/** Fits any text on every paper. */
const LAST_FIT_STEP: FitStep = { scale: 0, maxLineCounts: { name: 2, morphs: 2, facts: 2, parents: 1 } };
/** The first step that fits applies: text shrinks to `minFontSize` (scale 0), and only then loses lines. */
const FIT_STEPS: FitStep[] = [
  ...[1, 0.9, 0.8, 0.7, 0].map((scale) => ({ scale })),
  { scale: 0, maxLineCounts: { name: 3, morphs: 5, facts: 2, parents: 2 } },
  { scale: 0, maxLineCounts: { name: 2, morphs: 5, facts: 2, parents: 2 } },
  { scale: 0, maxLineCounts: { name: 2, morphs: 5, facts: 2, parents: 1 } },
  { scale: 0, maxLineCounts: { name: 2, morphs: 3, facts: 2, parents: 1 } },
];

interface TextLine {
  text: string;
  font: LabelFont;
  fontSize: number;
  height: number;
}

export type PositionedLine = TextLine & Point & Size;

/** Positions are in millimeters from the label's top left corner. */
export interface LabelLayout {
  qrCode: Point & { width: number; moduleCount: number; pathData: string };
  lines: PositionedLine[];
}

function sumHeights(lines: TextLine[]): number {
  return lines.reduce((height, line) => height + line.height, 0);
}

function fitField(rawText: string, field: Field, maxWidth: number, { scale, maxLineCounts }: FitStep): TextLine[] {
  const { font } = field;
  const text = rawText.normalize().replace(/\s+/g, " ");
  const widthEm = estimateTextWidth(text, font);
  const fontSizes = SINGLE_LINE_SCALES.map((factor) => Math.max(field.minFontSize, field.fontSize * scale * factor));
  const fontSize = fontSizes.find((size) => widthEm * size < maxWidth) ?? Math.min(...fontSizes);
  const measure = { font, fontSize, maxWidth };
  const lines = truncateLines(wrapText(text, measure), maxLineCounts?.[field.name] ?? Infinity, measure);
  return lines.map((line) => ({ text: line, font, fontSize, height: fontSize * LINE_HEIGHT_EM }));
}

function fitLines(label: LabelText, area: Size): TextLine[] {
  const applyStep = (step: FitStep) => FIELDS.flatMap((field) => fitField(label[field.name], field, area.width, step));
  for (const step of FIT_STEPS) {
    const lines = applyStep(step);
    if (sumHeights(lines) <= area.height) return lines;
  }
  return applyStep(LAST_FIT_STEP);
}

/** Decides every position, font size and line break. The preview and the print only draw the result. */
export function layOutLabel(label: LabelText, paper: Paper): LabelLayout {
  const area = paper.printableArea ?? paper.label;
  const areaX = (paper.label.width - area.width) / 2;
  // The code's quiet zone is its padding, and its gap to the text.
  const qrWidth = Math.min(area.height, area.width * MAX_QR_WIDTH_FRACTION);
  const { size: moduleCount, pathData } = createQrPath(label.url);

  const textWidth = area.width - qrWidth - TEXT_PADDING_MM;
  const lines = fitLines(label, { width: textWidth, height: area.height - 2 * TEXT_PADDING_MM });
  const textY = (paper.label.height - sumHeights(lines)) / 2;
  return {
    qrCode: { x: areaX, y: (paper.label.height - qrWidth) / 2, width: qrWidth, moduleCount, pathData },
    lines: lines.map((line, index) => ({
      ...line,
      x: areaX + qrWidth,
      y: textY + sumHeights(lines.slice(0, index)),
      width: textWidth,
    })),
  };
}
