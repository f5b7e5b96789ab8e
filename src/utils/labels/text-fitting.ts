export const LABEL_FONTS = ["regular", "bold", "serifHeavy"] as const;
export type LabelFont = (typeof LABEL_FONTS)[number];

export interface TextMeasure {
  font: LabelFont;
  fontSize: number;
  maxWidth: number;
}

/** The widest advance of each class in Figtree and Solway, in em. The first match applies. */
const CHARACTER_CLASSES = [
  { pattern: /[\s’'|,.·:;`ilIj]/, regular: 0.27, bold: 0.3, serifHeavy: 0.39 },
  { pattern: /[-!"()[\]{}/\\frt1]/, regular: 0.42, bold: 0.43, serifHeavy: 0.56 },
  { pattern: /[acesz?_J]/, regular: 0.55, bold: 0.55, serifHeavy: 0.57 },
  { pattern: /[mwMW@%…]/, regular: 0.99, bold: 0.99, serifHeavy: 1.16 },
  { pattern: /[a-z235679]/, regular: 0.59, bold: 0.6, serifHeavy: 0.66 },
  { pattern: /[048BEFLPSTZ+<=>×]/, regular: 0.64, bold: 0.65, serifHeavy: 0.68 },
  { pattern: /[!-~]/, regular: 0.78, bold: 0.79, serifHeavy: 0.79 },
  // Greek, Cyrillic, Chinese, Japanese and Korean, which a system font draws.
  { pattern: /[\u0370-\u04ff\u1100-\u11ff\u3000-\u9fff]/, regular: 1, bold: 1.05, serifHeavy: 1.05 },
];
/** Wide enough for an emoji. */
const FALLBACK_WIDTH_EM = 1.4;
const ELLIPSIS = "…";

function getCharacterWidth(character: string, font: LabelFont): number {
  const unaccentedCharacter = character.normalize("NFD").charAt(0);
  return CHARACTER_CLASSES.find(({ pattern }) => pattern.test(unaccentedCharacter))?.[font] ?? FALLBACK_WIDTH_EM;
}

/** Returns an upper bound in em. Unlike a measurement, it is the same for the preview and for the printing web view. */
export function estimateTextWidth(text: string, font: LabelFont): number {
  return [...text].reduce((width, character) => width + getCharacterWidth(character, font), 0);
}

/** Returns the longest start of `text` that fits a line. It has at least one character. */
function findFittingPrefix(text: string, { font, fontSize, maxWidth }: TextMeasure): string {
  let prefix = "";
  let width = 0;
  for (const character of text) {
    width += getCharacterWidth(character, font) * fontSize;
    if (width > maxWidth && prefix !== "") break;
    prefix += character;
  }
  return prefix;
}

/** Breaks `text` at a " · " separator, which is dropped, else at a space, else within a word. */
export function wrapText(text: string, measure: TextMeasure): string[] {
  const prefix = findFittingPrefix(text, measure);
  if (prefix === text) return [text];
  for (const separator of [" · ", " "]) {
    const breakIndex = text.lastIndexOf(separator, prefix.length);
    if (breakIndex > 0)
      return [text.slice(0, breakIndex), ...wrapText(text.slice(breakIndex + separator.length), measure)];
  }
  return [prefix, ...wrapText(text.slice(prefix.length), measure)];
}

/** Keeps `maxLineCount` of `lines`, and marks a cut with an ellipsis. */
export function truncateLines(lines: string[], maxLineCount: number, measure: TextMeasure): string[] {
  if (lines.length <= maxLineCount) return lines;
  const maxWidth = measure.maxWidth - estimateTextWidth(ELLIPSIS, measure.font) * measure.fontSize;
  const lastLine = findFittingPrefix(lines.slice(maxLineCount - 1).join(" "), { ...measure, maxWidth });
  return [...lines.slice(0, maxLineCount - 1), lastLine.trimEnd() + ELLIPSIS];
}
