import { fetchMessageTexts, submitMessage } from "../e2e/support/chat";
import { test as baseTest, expect } from "../e2e/support/fixtures";
import { fetchRecords } from "../e2e/support/records";
import { createBreeder, createKeeper, openAppAs } from "../e2e/support/users";

interface ProductionServer {
  startProcess: () => Promise<unknown>;
  killProcess: () => Promise<unknown>;
}

// The app calls a process of the production entry. The tests arrange and read through the e2e server beside it.
const test = baseTest.extend<{ server: ProductionServer }>({
  server: async ({ page, apiUrl }, provide) => {
    const startProcess = () => page.request.post(`${apiUrl}/testing/production-server/start`, { timeout: 0 });
    const killProcess = () => page.request.post(`${apiUrl}/testing/production-server/kill`);
    const serverUrl: string = await (await startProcess()).json();
    // Read-only, because Playwright does not define the order of this script and the context's.
    await page.addInitScript(
      (url) => Object.defineProperty(globalThis, "lamellaApiUrl", { value: url, writable: false }),
      serverUrl,
    );
    await provide({ startProcess, killProcess });
    await killProcess();
  },
});

test("messages sent across a server kill arrive once and in order", async ({ page, apiUrl, server }) => {
  const [keeper, breeder] = await Promise.all([createKeeper(apiUrl), createBreeder(apiUrl)]);
  await openAppAs(page, keeper, `/chats/${breeder.account.id}`);

  for (const text of ["One", "Two"]) await submitMessage(page, text);
  await server.killProcess();
  for (const text of ["Three", "Four"]) await submitMessage(page, text);
  await server.startProcess();

  await expect.poll(() => fetchMessageTexts(breeder, keeper)).toEqual(["One", "Two", "Three", "Four"]);
});

test("an animal whose request meets a server kill is stored once", async ({ page, apiUrl, server }) => {
  const breeder = await createBreeder(apiUrl);
  await openAppAs(page, breeder, "/animals/new");
  await page.getByRole("textbox", { name: "Name" }).fill("Clover");
  await page.route("**/animals/*", (route) => server.killProcess().then(() => route.continue()), { times: 1 });
  const failedSave = page.waitForEvent("requestfailed", (request) => request.method() === "PUT");

  await page.getByRole("button", { name: "Add to collection" }).click();
  await failedSave;
  await server.startProcess();

  await expect.poll(() => fetchRecords(breeder)).toMatchObject({ animals: [{ name: "Clover" }] });
});
