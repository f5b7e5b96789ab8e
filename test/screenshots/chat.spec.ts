import { captureScreen } from "./capture-screen";
import { getComposer, seedMessage, submitMessage } from "../e2e/support/chat";
import { expect, test } from "../e2e/support/fixtures";
import { seedListing, setListingStatus } from "../e2e/support/listings";
import { createBreeder, createKeeper, getDemoUser, openAppAs } from "../e2e/support/users";

const LONG_PRESS_MS = 900;

test("chats and threads", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "keeper"), "/chats");
  await page.getByRole("button", { name: /^Ember Scale/ }).waitFor();
  await captureScreen(page, "chat/list");

  await page.getByRole("button", { name: /^Ember Scale/ }).click();
  await getComposer(page).waitFor();
  await captureScreen(page, "chat/thread-two-days");
  await page.getByRole("button", { name: /^Ember Scale, No, a different line/ }).click({ delay: LONG_PRESS_MS });
  await page.getByText("Copy text").waitFor();
  await captureScreen(page, "chat/message-menu");
});

test("thread with an unsent message", async ({ page, apiUrl }) => {
  const fern = await getDemoUser(apiUrl, "fern");
  await openAppAs(page, await getDemoUser(apiUrl, "keeper"), `/chats/${fern.account.id}`);
  await page.getByText("She’s lovely.").waitFor();
  await captureScreen(page, "chat/thread");

  await page.context().setOffline(true);
  await submitMessage(page, "Could I visit on Saturday?");
  await expect(page.getByText("Not sent – tap to retry")).toBeVisible();
  await captureScreen(page, "chat/thread-offline");

  await page.getByRole("button", { name: "More options" }).click();
  await page.getByText("Block Fern Hollow Geckos").waitFor();
  await captureScreen(page, "chat/thread-menu");
});

test("no chats, and a first chat", async ({ page, apiUrl }) => {
  const fern = await getDemoUser(apiUrl, "fern");
  await openAppAs(page, await createKeeper(apiUrl), "/chats");
  await page.getByText("No chats yet").waitFor();
  await captureScreen(page, "chat/list-empty");

  await page.goto(`/chats/${fern.account.id}`);
  await page.getByText("Payment happens outside Lamella").waitFor();
  await captureScreen(page, "chat/thread-empty");
});

test("awkward content, then a former member", async ({ page, apiUrl }) => {
  const keeper = await createKeeper(apiUrl);
  const breeder = await createBreeder(apiUrl, {
    shopName: "게코하우스 Premium Crested and Gargoyle Geckos of Greater Seoul",
  });
  const morphs = ["Lilly White", "Extreme Harlequin", "Full Pinstripe", "Tricolor", "Dalmatian"];
  const listing = await seedListing(breeder, { price: "1250000", currency: "KRW", morphs });
  const withdrawnListing = await setListingStatus(breeder, (await seedListing(breeder)).id, "withdrawn");
  await setListingStatus(breeder, listing.id, "reserved");
  await seedMessage(apiUrl, keeper, breeder, {
    text: "안녕하세요! 아직 분양 가능한가요?",
    listingId: withdrawnListing.id,
  });
  await seedMessage(apiUrl, breeder, keeper, {
    text: `https://example.com/${"gecko".repeat(14)}`,
    listingId: listing.id,
  });
  await breeder.api.PUT("/blocked-users/{id}", { params: { path: { id: keeper.account.id } } });
  await openAppAs(page, keeper, `/chats/${breeder.account.id}`);
  await submitMessage(page, "Hello?");
  await page.getByText("isn’t accepting your messages").waitFor();
  await getComposer(page).fill("A draft that is long enough to wrap over several lines of the composer.");
  await captureScreen(page, "chat/thread-awkward");

  await breeder.api.DELETE("/me");
  await page.reload();
  await page.getByRole("heading", { name: "Former member" }).waitFor();
  await captureScreen(page, "chat/thread-former-member");
});

test("thread loading, failed and not found", async ({ page, apiUrl }) => {
  const fern = await getDemoUser(apiUrl, "fern");
  const response = Promise.withResolvers<void>();
  await page.route(`${apiUrl}/chats/${fern.account.id}/messages*`, async (route) => {
    await response.promise;
    await route.fulfill({ status: 503, json: { code: "database_unavailable", message: "" } });
  });
  await openAppAs(page, await createKeeper(apiUrl), `/chats/${fern.account.id}`);
  await page.getByRole("heading", { name: "Fern Hollow Geckos" }).waitFor();
  await captureScreen(page, "chat/thread-loading");

  response.resolve();
  await page.getByText("This didn’t load").waitFor();
  await captureScreen(page, "chat/thread-error");

  await page.goto("/chats/unknown");
  await page.getByText("This chat isn’t available").waitFor();
  await captureScreen(page, "chat/thread-not-found");
});

test("blocked users", async ({ page, apiUrl }) => {
  const keeper = await createKeeper(apiUrl);
  await openAppAs(page, keeper, "/blocked-users");
  await page.getByText("Nobody is blocked").waitFor();
  await captureScreen(page, "chat/blocked-users-empty");

  const [sam, velvet] = await Promise.all([getDemoUser(apiUrl, "sam"), getDemoUser(apiUrl, "velvet")]);
  for (const { account } of [sam, velvet]) await keeper.api.PUT("/blocked-users/{id}", { params: { path: account } });
  await page.reload();
  await page.getByText("Sam Delgado").waitFor();
  await captureScreen(page, "chat/blocked-users");

  await page.goto(`/chats/${sam.account.id}`);
  await page.getByText("You blocked this member.").waitFor();
  await captureScreen(page, "chat/thread-blocked");
});
