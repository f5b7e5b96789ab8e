const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const END_OF_IMAGE = 0xffd9;
const MARKER_BYTES = 2;

/** Returns whether `bytes` is a JPEG whose image data has no end marker. */
export function isTruncatedJpeg(bytes: Uint8Array): boolean {
  const readUint16 = (offset: number) => (bytes[offset] ?? 0) * 256 + (bytes[offset + 1] ?? 0);
  if (readUint16(0) !== START_OF_IMAGE) return false;

  // Skips the header segments, because an EXIF thumbnail has an end marker of its own.
  let offset = MARKER_BYTES;
  while (offset < bytes.length && readUint16(offset) !== START_OF_SCAN) {
    offset += MARKER_BYTES + readUint16(offset + MARKER_BYTES);
  }
  while (offset !== -1 && readUint16(offset) !== END_OF_IMAGE) offset = bytes.indexOf(0xff, offset + 1);
  return offset === -1;
}
