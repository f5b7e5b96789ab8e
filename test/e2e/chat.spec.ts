import { fetchMessageTexts, getComposer, seedMessage, submitMessage } from "./support/chat";
import { test as baseTest, expect } from "./support/fixtures";
import { seedListing } from "./support/listings";
import { pickPhotos } from "./support/photos";
import { getVisibleText } from "./support/text";
import { createBreeder, createKeeper, openAppAs, type TestUser } from "./support/users";

const NOT_SENT_TEXT = "Not sent – tap to retry";

// The users depend on `context`, whose setup empties the database.
const test = baseTest.extend<{ keeper: TestUser; breeder: TestUser }>({
  keeper: async ({ apiUrl, context: _context }, provide) => provide(await createKeeper(apiUrl)),
  breeder: async ({ apiUrl, context: _context }, provide) => provide(await createBreeder(apiUrl)),
});

test("acceptance 9: a message sent offline is marked, and delivered on reconnect", async ({
  page,
  keeper,
  breeder,
}) => {
  await openAppAs(page, keeper, `/chats/${breeder.account.id}`);
  await getComposer(page).waitFor();
  await page.context().setOffline(true);

  await submitMessage(page, "Could I visit on Saturday?");
  await expect(getVisibleText(page, NOT_SENT_TEXT)).toBeVisible();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, /^Sent \d/)).toBeVisible();
  expect(await fetchMessageTexts(breeder, keeper)).toEqual(["Could I visit on Saturday?"]);
});

test("unsent messages survive a restart and arrive once, in order", async ({ page, context, keeper, breeder }) => {
  await openAppAs(page, keeper, `/chats/${breeder.account.id}`);
  await getComposer(page).waitFor();
  await context.setOffline(true);
  for (const text of ["One", "Two", "Three"]) await submitMessage(page, text);
  await expect(getVisibleText(page, NOT_SENT_TEXT)).toHaveCount(3);

  await page.close();
  await context.setOffline(false);
  await (await context.newPage()).goto("/");

  await expect.poll(() => fetchMessageTexts(breeder, keeper)).toEqual(["One", "Two", "Three"]);
});

test("two devices see messages and read markers live", async ({ page, otherPage, keeper, breeder }) => {
  await openAppAs(otherPage, breeder, "/chats");
  await getVisibleText(otherPage, "No chats yet").waitFor();
  await openAppAs(page, keeper, `/chats/${breeder.account.id}`);

  await submitMessage(page, "Is she available?");
  await expect(getVisibleText(page, /^Sent \d/)).toBeVisible();
  await otherPage.getByRole("button", { name: "Mina, 1 unread, Is she available?" }).click();
  await submitMessage(otherPage, "She is.");

  await expect(getVisibleText(page, /^Read \d/)).toBeVisible();
  await expect(getVisibleText(page, "She is.")).toBeVisible();
  await expect(getVisibleText(otherPage, /^Read \d/)).toBeVisible();
});

test("a device that reconnects shows what it missed", async ({ page, apiUrl, keeper, breeder }) => {
  await openAppAs(page, keeper, `/chats/${breeder.account.id}`);
  await getComposer(page).waitFor();
  await page.context().setOffline(true);
  await getVisibleText(page, "You’re offline. Messages").waitFor();
  await seedMessage(apiUrl, breeder, keeper, { text: "Saturday works." });

  await page.context().setOffline(false);

  await expect(getVisibleText(page, "Saturday works.")).toBeVisible();
});

test("Chat with breeder shows the listing to the breeder", async ({ page, otherPage, keeper, breeder }) => {
  const listing = await seedListing(breeder, { morphs: ["Lilly White"] });
  await openAppAs(otherPage, breeder, `/chats/${keeper.account.id}`);
  await openAppAs(page, keeper, `/l/${listing.id}`);

  await page.getByRole("button", { name: "Chat with breeder" }).click();
  await submitMessage(page, "Is she available?");

  await expect(otherPage.getByRole("button", { name: "Lilly White, Female, $480, Available" })).toBeVisible();
});

test("scrolling up loads the start of a long thread", async ({ page, apiUrl, keeper, breeder }) => {
  for (let index = 1; index <= 45; index++) await seedMessage(apiUrl, breeder, keeper, { text: `Update ${index}.` });
  await openAppAs(page, keeper, `/chats/${breeder.account.id}`);
  await getVisibleText(page, "Update 45.").hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(getVisibleText(page, "Update 1.")).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("a sent photo opens in the viewer", async ({ page, keeper, breeder }) => {
  await openAppAs(page, keeper, `/chats/${breeder.account.id}`);

  await pickPhotos(page);
  await page.getByRole("button", { name: "You, Photo, Sent" }).click();

  await expect(page.getByRole("dialog").getByRole("img")).toBeVisible();
});

test("a blocked sender is told that the message was not sent", async ({ page, otherPage, keeper, breeder }) => {
  await openAppAs(otherPage, breeder, `/chats/${keeper.account.id}`);
  await otherPage.getByRole("button", { name: "More options" }).click();
  await otherPage.getByRole("button", { name: "Block Mina" }).click();
  await otherPage.getByRole("button", { name: "Block", exact: true }).click();
  await getVisibleText(otherPage, "You blocked this member.").waitFor();
  await openAppAs(page, keeper, `/chats/${breeder.account.id}`);

  await submitMessage(page, "Hello?");

  await expect(getVisibleText(page, "Not sent. This member isn’t accepting your messages.")).toBeVisible();
});

test("a revoked token leads from an open chat to Sign in", async ({ page, keeper, breeder }) => {
  await openAppAs(page, keeper, `/chats/${breeder.account.id}`);
  await submitMessage(page, "Hello");
  await getVisibleText(page, /^Sent \d/).waitFor();

  await keeper.api.POST("/auth/sign-out");

  await expect(page.getByRole("textbox", { name: "E-mail" })).toBeVisible();
});
