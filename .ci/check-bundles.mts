// Checks the production bundles that `expo export --source-maps` wrote to dist/.
import assert from "node:assert/strict";
import { globSync, readFileSync, statSync } from "node:fs";

const MAX_BYTECODE_BYTES = 9_000_000;
const DEV_SOURCE_PATTERN = /^\/?(dev|test)\//;
// `fontAssets`, Ionicons, and Material Symbols for Android's tab bar. A font package's root import would add the rest.
const EXPECTED_FONT_COUNTS = { ios: 8, android: 9 };

const { fileMetadata } = JSON.parse(readFileSync("dist/metadata.json", "utf8"));

for (const [platform, expectedFontCount] of Object.entries(EXPECTED_FONT_COUNTS)) {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
  assert(bundlePath, `dist/ has no bytecode for platform=${platform}`);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const byteCount = statSync(bundlePath).size;
  const assets: { ext: string }[] = fileMetadata[platform].assets;
  const fontCount = assets.filter(({ ext }) => ext === "ttf" || ext === "otf").length;

  assert(sources.includes("/src/create-app.tsx"), "sources are not relative to the project root");
  assert.deepEqual(
    sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.equal(fontCount, expectedFontCount, `platform=${platform} fontCount=${fontCount} is not ${expectedFontCount}`);
  assert(byteCount <= MAX_BYTECODE_BYTES, `platform=${platform} byteCount=${byteCount} exceeds ${MAX_BYTECODE_BYTES}`);
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(1)} MB of bytecode, ${fontCount} fonts, no file from dev/ or test/`,
  );
}
