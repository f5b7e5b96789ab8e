import { defineConfig } from "@playwright/test";
import which from "which";

import type { ServerOptions } from "./test/e2e/support/fixtures";

const EXPORT_PORT = 8091;
/** A running preview, such as that of `npm run dev`. Without it the dev entry is exported and served. */
const runningAppUrl = process.env.APP_URL;
// The headless shell runs a test in about half the time of the full browser.
const chromiumPath =
  process.env.CHROMIUM_PATH ?? which.sync("chromium-headless-shell", { nothrow: true }) ?? which.sync("chromium");
// Hinting would round the width of each letter to whole pixels.
const launchOptions = { executablePath: chromiumPath, args: ["--disable-gpu", "--font-render-hinting=none"] };
// The production entry sends no CORS headers, which a phone does not need.
const productionEntryOptions = {
  launchOptions: { ...launchOptions, args: [...launchOptions.args, "--disable-web-security"] },
};

export default defineConfig<object, ServerOptions>({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  use: {
    baseURL: runningAppUrl ?? `http://127.0.0.1:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
    launchOptions,
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "faults", testDir: "test/faults", use: productionEntryOptions },
    { name: "screenshots", testDir: "test/screenshots", timeout: 240_000, use: { hasDemoData: true } },
    { name: "benchmark", testDir: "test/benchmarks", timeout: 900_000, workers: 1, use: productionEntryOptions },
  ],
  webServer: runningAppUrl
    ? undefined
    : {
        command: `npm run export:preview && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${EXPORT_PORT}`,
        url: `http://127.0.0.1:${EXPORT_PORT}`,
        timeout: 600_000,
      },
});
