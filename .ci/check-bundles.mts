// Checks the production bundles that `expo export --source-maps` wrote to dist/.
import assert from "node:assert/strict";
import { globSync, readFileSync, statSync } from "node:fs";

const MAX_BYTECODE_BYTES = 9_000_000;
const DEV_SOURCE_PATTERN = /^\/?(dev|test)\//;

for (const platform of ["ios", "android"]) {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
  assert(bundlePath, `dist/ has no bytecode for platform=${platform}`);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const byteCount = statSync(bundlePath).size;

  assert(sources.includes("/src/create-app.tsx"), "sources are not relative to the project root");
  assert.deepEqual(sources.filter((source) => DEV_SOURCE_PATTERN.test(source)), []);
  assert(byteCount <= MAX_BYTECODE_BYTES, `platform=${platform} byteCount=${byteCount} exceeds ${MAX_BYTECODE_BYTES}`);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(1)} MB of bytecode, no file from dev/ or test/`);
}
