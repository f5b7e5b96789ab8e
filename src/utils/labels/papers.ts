import { t } from "@/i18n";

/** Every length of a label or a page is in millimeters. */
export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export const PAPER_IDS = ["avery_5160", "avery_l7160", "dymo_30252", "brother_dk_1209", "thermal_50x30"] as const;
export type PaperId = (typeof PAPER_IDS)[number];

export interface Paper {
  page: Size;
  label: Size;
  /** The centered part of a label that the print head reaches, if that is not all of it. */
  printableArea?: Size;
  columnCount: number;
  rowCount: number;
  /** The top left corner of the first label. */
  origin: Point;
  /** The distance between the corners of adjacent labels. */
  pitch: Point;
}

function defineRoll(label: Size, printableArea: Size): Paper {
  const zeroOffset = { x: 0, y: 0 };
  return { page: label, label, printableArea, columnCount: 1, rowCount: 1, origin: zeroOffset, pitch: zeroOffset };
}

export const PAPERS: Record<PaperId, Paper> = {
  avery_5160: {
    page: { width: 215.9, height: 279.4 },
    label: { width: 66.675, height: 25.4 },
    columnCount: 3,
    rowCount: 10,
    origin: { x: 4.7625, y: 12.7 },
    pitch: { x: 69.85, y: 25.4 },
  },
  avery_l7160: {
    page: { width: 210, height: 297 },
    label: { width: 63.5, height: 38.1 },
    columnCount: 3,
    rowCount: 7,
    origin: { x: 7.21, y: 15.15 },
    pitch: { x: 66.04, y: 38.1 },
  },
  dymo_30252: defineRoll({ width: 89, height: 28 }, { width: 77, height: 26 }),
  brother_dk_1209: defineRoll({ width: 62, height: 29 }, { width: 58.93, height: 22.94 }),
  thermal_50x30: defineRoll({ width: 50, height: 30 }, { width: 48, height: 30 }),
};

export function countLabelsPerPage({ columnCount, rowCount }: Paper): number {
  return columnCount * rowCount;
}

export function isSheetPaper(paper: Paper): boolean {
  return countLabelsPerPage(paper) > 1;
}

/** `startIndex` is the number of used labels on the first page. */
export function countPages(paper: Paper, labelCount: number, startIndex: number): number {
  return Math.ceil((startIndex + labelCount) / countLabelsPerPage(paper));
}

/** Returns the top left corner of a label on its page. Cells are numbered row by row, on through later pages. */
export function getCellPosition({ columnCount, rowCount, origin, pitch }: Paper, cellIndex: number): Point {
  const columnIndex = cellIndex % columnCount;
  const rowIndex = Math.floor(cellIndex / columnCount) % rowCount;
  return { x: origin.x + columnIndex * pitch.x, y: origin.y + rowIndex * pitch.y };
}

/** Returns "30 a sheet", or null for a roll. */
export function formatSheetCapacity(paper: Paper): string | null {
  return isSheetPaper(paper) ? t("labels.paper.perSheet", { count: countLabelsPerPage(paper) }) : null;
}
