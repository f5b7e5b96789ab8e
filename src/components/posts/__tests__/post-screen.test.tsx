import { fireEvent, screen } from "@testing-library/react-native";

import { PostScreen } from "@/components/posts/post-screen";
import { buildLoungePost, buildPostComment } from "@/test/factories/posts";
import { createErrorResponse, type ApiRoutes } from "@/test/fake-api";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

async function renderPost(routes: ApiRoutes = {}) {
  const result = await renderWithProviders(<PostScreen postId="post-1" />, {
    routes: {
      "GET /posts/*": buildLoungePost(),
      "GET /posts/*/comments": { items: [], nextCursor: null },
      "POST /posts/*/comments": () => createErrorResponse(503, "database_unavailable"),
      ...routes,
    },
  });
  await screen.findByRole("heading", { name: "Comments" });
  return result;
}

async function sendFailingComment() {
  await pressButton("Send comment");
  await screen.findByText(/Lamella is having trouble/);
}

it("retries a comment under the same id", async () => {
  const { requests } = await renderPost();
  await fireEvent.changeText(screen.getByLabelText("Add a comment"), "Lovely");

  await sendFailingComment();
  await sendFailingComment();

  const [firstRequest, ...retries] = requests.filter(({ route }) => route.startsWith("POST"));
  expect(retries).toEqual([firstRequest]);
});

it("restores an unsent comment after a restart", async () => {
  const { view } = await renderPost();
  await fireEvent.changeText(screen.getByLabelText("Add a comment"), "Lovely");
  await sendFailingComment();
  await view.unmount();

  await renderPost();

  expect(screen.getByLabelText("Add a comment")).toHaveDisplayValue("Lovely");
});

it("loads earlier comments on request", async () => {
  await renderPost({
    "GET /posts/*/comments": ({ query }) =>
      query.has("cursor")
        ? { items: [buildPostComment({ id: "1", body: "Reply 1" })], nextCursor: null }
        : { items: [buildPostComment({ id: "2", body: "Reply 2" })], nextCursor: "next" },
  });

  await pressButton("Show earlier comments");

  expect(await screen.findByText("Reply 1")).toBeOnTheScreen();
});

it("shows markup in a post and in a comment as plain text", async () => {
  const body = '<a href="javascript:alert(1)">a</a> [b](javascript:alert(1))';

  await renderPost({
    "GET /posts/*": buildLoungePost({ body }),
    "GET /posts/*/comments": { items: [buildPostComment({ body })], nextCursor: null },
  });
  await screen.findByRole("button", { name: /Options for the comment/ });

  expect(screen.getAllByText(body)).toHaveLength(2);
});
