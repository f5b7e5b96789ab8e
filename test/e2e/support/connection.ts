import type { Page } from "@playwright/test";

/** Fails every request to the API, while the app itself can still reload. Returns the function that reconnects. */
export async function disconnectFromApi(page: Page, apiUrl: string): Promise<() => Promise<void>> {
  const urlPattern = `${apiUrl}/**`;
  await page.context().route(urlPattern, (route) => route.abort("internetdisconnected"));
  await page.evaluate(() => dispatchEvent(new Event("offline")));
  return async () => {
    await page.context().unroute(urlPattern);
    await page.evaluate(() => dispatchEvent(new Event("online")));
  };
}
