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
  const squares = indexes.flatMap((row) =>
    indexes
      .filter((column) => code.isDark(row, column))
      .map((column) => `M${column + quietZone} ${row + quietZone}h1v1h-1z`),
  );
  return { size: indexes.length + 2 * quietZone, pathData: squares.join("") };
}
