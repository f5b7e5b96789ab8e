import { seedMessage, submitMessage } from "./support/chat";
import { expect, test } from "./support/fixtures";
import { getVisibleText } from "./support/text";
import { createBreeder, createKeeper, openAppAs } from "./support/users";

test("the bell leads through the inbox to the subject of an entry", async ({ page, apiUrl }) => {
  const [keeper, breeder] = await Promise.all([createKeeper(apiUrl), createBreeder(apiUrl)]);
  await seedMessage(apiUrl, breeder, keeper, { text: "She hatched!" });
  await openAppAs(page, keeper);

  await page.getByRole("button", { name: "Notifications, unread" }).click();
  await page.getByRole("button", { name: "Fern Hollow, She hatched!" }).click();

  await expect(page).toHaveURL(`/chats/${breeder.account.id}`);
});

test("a message is pushed unless its thread is open", async ({ page, apiUrl }) => {
  const [keeper, breeder] = await Promise.all([createKeeper(apiUrl), createBreeder(apiUrl)]);
  const otherBreeder = await createBreeder(apiUrl, { shopName: "Ember Scale" });
  await openAppAs(page, keeper, `/chats/${breeder.account.id}`);
  await submitMessage(page, "Hello");
  await getVisibleText(page, /^Sent \d/).waitFor();

  await seedMessage(apiUrl, breeder, keeper, { text: "In the open thread" });
  await seedMessage(apiUrl, otherBreeder, keeper, { text: "In another thread" });

  await expect
    .poll(() => page.evaluate(() => lamellaFakes.push.shownPushes))
    .toEqual([{ title: "Ember Scale", body: "In another thread", path: `/chats/${otherBreeder.account.id}` }]);
});
