import { act, fireEvent, screen } from "@testing-library/react-native";

import { chooseSheetAction } from "@/test/choose-sheet-action";
import { buildAccount } from "@/test/factories/accounts";
import { buildListingDetail } from "@/test/factories/listings";
import { buildAuthor, buildLoungePost } from "@/test/factories/posts";
import { createErrorResponse } from "@/test/fake-api";
import { pressButton } from "@/test/press-button";
import { renderApp } from "@/test/render";

const ownListing = buildListingDetail({ breederId: buildAccount().id });
const ownPost = buildLoungePost({ author: buildAuthor({ id: buildAccount().id }) });

/** A write stays pending until `finishWrite` passes its response. */
async function renderWithPendingWrite(url: string) {
  const { promise, resolve } = Promise.withResolvers<object>();
  const result = await renderApp(url, {
    routes: {
      "GET /listings": { items: [ownListing], nextCursor: null },
      "GET /listings/listing-1": ownListing,
      "PATCH /listings/listing-1": () => promise,
      "GET /posts": { items: [ownPost], nextCursor: null },
      "GET /posts/post-1": ownPost,
      "DELETE /posts/post-1": () => promise,
    },
  });
  return { ...result, finishWrite: (response: object) => act(async () => resolve(response)) };
}

describe("closing an editor during its save", () => {
  async function saveAndCloseEditor() {
    const result = await renderWithPendingWrite("/");
    await pressButton(/^Lilly White, Female/);
    await pressButton("Edit listing");
    await fireEvent.changeText(await screen.findByLabelText("Price"), "150");
    await pressButton("Save");
    await screen.findByRole("button", { name: "Save", busy: true });
    await pressButton("Close");
    return result;
  }

  it("does not ask to discard the changes", async () => {
    const { services } = await saveAndCloseEditor();

    expect(services.confirmAction).not.toHaveBeenCalled();
  });

  it("stays on the current screen when the save succeeds", async () => {
    const { view, finishWrite } = await saveAndCloseEditor();

    await finishWrite(ownListing);
    await screen.findByText("Listing updated.");

    expect(view.getPathname()).toBe("/l/listing-1");
  });

  it("shows a toast when the save fails", async () => {
    const { finishWrite } = await saveAndCloseEditor();

    await finishWrite(createErrorResponse(503, "database_unavailable"));

    expect(await screen.findByText(/^Not saved\. Lamella is having trouble/)).toBeOnTheScreen();
  });

  it("keeps the draft when the save fails", async () => {
    const { finishWrite } = await saveAndCloseEditor();

    await finishWrite(createErrorResponse(503, "database_unavailable"));
    await pressButton("Edit listing");

    expect(await screen.findByLabelText("Price")).toHaveDisplayValue("150");
  });
});

it("stays on the current screen when the deletion of a closed post succeeds", async () => {
  const { view, finishWrite } = await renderWithPendingWrite("/lounge");
  await pressButton(ownPost.body);
  await pressButton(/^Options for the post/);
  await chooseSheetAction("Delete post");
  await pressButton("Back");
  await pressButton("Write a post");

  await finishWrite({});
  await screen.findByText(/^Post deleted/);

  expect(view.getPathname()).toBe("/posts/new");
});
