import { readFileSync } from "node:fs";

import { isTruncatedJpeg } from "@/utils/media/jpeg";

const jpegBytes = readFileSync("dev/demo-images/crested-flame-1.jpg");

it.each([
  ["a complete JPEG", jpegBytes, false],
  ["a motion photo, which has data after the image", Buffer.concat([jpegBytes, Buffer.alloc(99, 0xff)]), false],
  ["another format", Buffer.from("\x89PNG"), false],
  ["a JPEG cut in its image data", jpegBytes.subarray(0, 30_000), true],
  ["a JPEG cut in its header", jpegBytes.subarray(0, 30), true],
])("isTruncatedJpeg classifies %s", (_description, bytes, expected) => {
  expect(isTruncatedJpeg(bytes)).toBe(expected);
});
