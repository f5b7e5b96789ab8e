import createQrCode from "qrcode-generator";

/** The light border that ISO/IEC 18004 requires around a symbol, in modules. */
const STANDARD_QUIET_ZONE = 4;

interface QrPath {
  /** The width and height of the SVG view box in modules, including the quiet zone. */
  size: number;
  /** SVG path data that covers the dark modules. */
  pathData: string;
}

/** Encodes the ASCII `text` at error correction level M. */
export function createQrPath(text: string, quietZone = STANDARD_QUIET_ZONE): QrPath {
  const code = createQrCode(0, "M");
  code.addData(text);
  code.make();
  const indexes = Array.from({ length: code.getModuleCount() }, (_, index) => index);
  // One rectangle for each run of dark modules, which halves the size of a document of labels.
  const rectangles = indexes.flatMap((row) => {
    const bits = indexes.map((column) => Number(code.isDark(row, column))).join("");
    return [...bits.matchAll(/1+/g)].map((run) => {
      const width = run[0].length;
      return `M${run.index + quietZone} ${row + quietZone}h${width}v1h-${width}z`;
    });
  });
  return { size: indexes.length + 2 * quietZone, pathData: rectangles.join("") };
}
