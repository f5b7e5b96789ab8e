import { test as baseTest, expect, type BrowserContext, type Page } from "@playwright/test";

import { startApiServer } from "./api-server";

export interface ServerOptions {
  /** With demo data, a worker's tests share one database. Without, each test starts on an empty one. */
  hasDemoData: boolean;
}

interface TestFixtures {
  /** A second device. */
  otherPage: Page;
}

/** Points the app in `context` at the worker's server, and returns the list that collects its uncaught errors. */
async function prepareContext(context: BrowserContext, apiUrl: string): Promise<string[]> {
  const errors: string[] = [];
  context.on("weberror", (webError) => errors.push(String(webError.error().stack)));
  context.on("console", (message) => {
    // Chromium logs every failed request, which the tests of error and offline states cause on purpose.
    const isNetworkLog = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (message.type() === "error" && !isNetworkLog) errors.push(message.text());
  });
  await context.addInitScript((url) => (globalThis.lamellaApiUrl = url), apiUrl);
  return errors;
}

export const test = baseTest.extend<TestFixtures, ServerOptions & { apiUrl: string }>({
  hasDemoData: [false, { scope: "worker", option: true }],
  apiUrl: [
    async ({ hasDemoData }, provide) => {
      const { url, stopServer } = await startApiServer("dev.e2e_server", hasDemoData ? "--demo" : "--no-demo");
      await provide(url);
      await stopServer();
    },
    { scope: "worker", timeout: 300_000 },
  ],
  context: async ({ context, apiUrl, hasDemoData }, provide) => {
    if (!hasDemoData) await context.request.post(`${apiUrl}/testing/reset`, { failOnStatusCode: true });
    const errors = await prepareContext(context, apiUrl);
    await provide(context);
    expect(errors).toEqual([]);
  },
  otherPage: async ({ browser, apiUrl }, provide) => {
    const context = await browser.newContext();
    const errors = await prepareContext(context, apiUrl);
    await provide(await context.newPage());
    await context.close();
    expect(errors).toEqual([]);
  },
});

export { expect };
