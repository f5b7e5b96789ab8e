import { fireEvent, screen } from "@testing-library/react-native";

import { InboxButtons } from "@/components/notifications/inbox-buttons";
import { LoungeScreen } from "@/components/posts/lounge-screen";
import { chooseSheetAction } from "@/test/choose-sheet-action";
import { buildAccount } from "@/test/factories/accounts";
import { buildAuthor, buildLoungePost } from "@/test/factories/posts";
import { createErrorResponse, type ApiRoutes } from "@/test/fake-api";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

const ownPost = buildLoungePost({ author: buildAuthor({ id: buildAccount().id }) });

async function renderLounge(routes: ApiRoutes = {}, post = buildLoungePost()) {
  const result = await renderWithProviders(<LoungeScreen />, {
    routes: { "GET /posts": { items: [post], nextCursor: null }, ...routes },
  });
  await screen.findByText(post.body);
  return result;
}

async function sendReport(reason: RegExp) {
  await pressButton(/Options for the post/);
  await chooseSheetAction("Report post");
  await fireEvent.press(screen.getByRole("radio", { name: reason }));
  await pressButton("Send report");
}

it("shows a like before the server responds", async () => {
  await renderLounge({ "PUT /posts/*/like": () => new Promise(() => undefined) });

  await pressButton("Like, 2 likes");

  expect(await screen.findByRole("button", { name: "Unlike, 3 likes" })).toBeOnTheScreen();
});

it("takes the like count from the response", async () => {
  await renderLounge({ "PUT /posts/*/like": { isLiked: true, likeCount: 9 } });

  await pressButton("Like, 2 likes");

  expect(await screen.findByRole("button", { name: "Unlike, 9 likes" })).toBeOnTheScreen();
});

it("rolls a failed like back", async () => {
  await renderLounge({ "PUT /posts/*/like": () => createErrorResponse(503, "database_unavailable") });

  await pressButton("Like, 2 likes");
  await screen.findByText(/Lamella is having trouble/);

  expect(await screen.findByRole("button", { name: "Like, 2 likes" })).toBeOnTheScreen();
});

it("opens the magazine page from a breeder's name", async () => {
  const { view } = await renderLounge();

  await fireEvent.press(screen.getByRole("link", { name: /Ember Scale/ }));

  expect(view.getPathname()).toBe("/b/ember-scale");
});

it("removes a deleted post from the feed", async () => {
  await renderLounge({ "DELETE /posts/*": {} }, ownPost);

  await pressButton(/Options for the post/);
  await chooseSheetAction("Delete post");

  expect(await screen.findByText("It’s quiet in here")).toBeOnTheScreen();
});

it("clears the bell's dot when a post with an unread comment is deleted", async () => {
  let hasUnread = true;
  const routes = {
    "GET /posts": { items: [ownPost], nextCursor: null },
    "GET /notifications/status": () => ({ hasUnread }),
    "DELETE /posts/*": () => (hasUnread = false),
  };
  await renderWithProviders(
    <>
      <InboxButtons />
      <LoungeScreen />
    </>,
    { routes },
  );

  await pressButton(/Options for the post/);
  await chooseSheetAction("Delete post");

  expect(await screen.findByRole("button", { name: "Notifications" })).toBeOnTheScreen();
});

it("sends a report with the chosen reason", async () => {
  const { requests } = await renderLounge({ "POST /reports": {} });

  await sendReport(/Animal welfare/);
  await screen.findByText(/An editor will take a look/);

  expect(requests.find(({ route }) => route === "POST /reports")?.body).toEqual({
    targetType: "post",
    targetId: "post-1",
    reason: "animal_welfare",
    details: "",
  });
});

it('requires details for the reason "Something else"', async () => {
  await renderLounge();

  await sendReport(/Something else/);

  expect(await screen.findByText("Tell us what is wrong.")).toBeOnTheScreen();
});

it("explains that the author to block has deleted their account", async () => {
  await renderLounge({ "PUT /blocked-users/*": () => createErrorResponse(404, "user_not_found") });

  await pressButton(/Options for the post/);
  await chooseSheetAction("Block Ember Scale");

  expect(await screen.findByText("This member has left Lamella.")).toBeOnTheScreen();
});
