import { screen } from "@testing-library/react-native";

import type { ListingDetail } from "@/api/schema";
import { ListingScreen } from "@/components/listings/listing-screen";
import { buildAccount } from "@/test/factories/accounts";
import { buildListingDetail, buildListingSummary } from "@/test/factories/listings";
import { createErrorResponse, type ApiRoutes } from "@/test/fake-api";
import { pressButton } from "@/test/press-button";
import { renderApp, renderWithProviders, type RenderOptions } from "@/test/render";

async function renderListing(overrides: Partial<ListingDetail> = {}, { account, routes }: RenderOptions = {}) {
  const result = await renderWithProviders(<ListingScreen listingId="listing-1" />, {
    account,
    routes: {
      "GET /listings/*": buildListingDetail(overrides),
      "GET /me/saved-listing-ids": { listingIds: [] },
      ...routes,
    },
  });
  await screen.findByText("About Juniper");
  return result;
}

async function openSavedListing(routes: ApiRoutes): Promise<void> {
  const savedPage = { items: [{ id: "listing-1", listing: buildListingSummary() }], nextCursor: null };
  await renderApp("/saved", { routes: { "GET /me/saved-listings": savedPage, ...routes } });
  await pressButton(/^Lilly White/);
}

function createPendingResponse(): Promise<never> {
  return new Promise(() => undefined);
}

it("shows the card's data before the listing has loaded", async () => {
  await openSavedListing({ "GET /listings/*": createPendingResponse });

  expect(screen.getByText("Nov 2, 2025")).toBeOnTheScreen();
});

it("drops the card's data when the listing turns out to be withdrawn", async () => {
  await openSavedListing({ "GET /listings/*": () => createErrorResponse(410, "listing_withdrawn") });

  await screen.findByText("This listing was withdrawn");

  expect(screen.queryByText("Nov 2, 2025")).toBeNull();
});

it("explains a het on a press", async () => {
  await renderListing({ morphs: ["het Axanthic"] });

  await pressButton(/^het Axanthic/);

  expect(screen.getByText(/carries one hidden copy of Axanthic/)).toBeOnTheScreen();
});

it("shares the listing's link", async () => {
  const { services } = await renderListing();

  await pressButton("Share listing");

  expect(services.sharing.shareLink).toHaveBeenCalledWith({
    title: "Lilly White from Ember Scale",
    url: "https://lamella.example/l/listing-1",
  });
});

it("reports a share sheet that failed to open", async () => {
  const { services } = await renderListing();
  services.sharing.shareLink.mockRejectedValue(new Error("no activity"));

  await pressButton("Share listing");

  expect(await screen.findByText("Something went wrong. Please try again.")).toBeOnTheScreen();
});

it("opens the chat with a reference to the listing", async () => {
  const { view } = await renderListing();

  await pressButton("Chat with breeder");

  expect(view.getPathnameWithParams()).toBe("/chats/user-2?listingId=listing-1");
});

it("offers Edit to the owner", async () => {
  await renderListing({ breederId: buildAccount().id });

  expect(screen.getByRole("button", { name: "Edit listing" })).toBeOnTheScreen();
});

it("fills the heart before the server has answered", async () => {
  await renderListing({}, { routes: { "PUT /me/saved-listings/*": createPendingResponse } });

  await pressButton("Save listing");

  expect(await screen.findByRole("button", { name: "Remove from saved" })).toBeOnTheScreen();
});

it("empties the heart when the save fails", async () => {
  await renderListing(
    {},
    { routes: { "PUT /me/saved-listings/*": () => createErrorResponse(404, "listing_not_found") } },
  );

  await pressButton("Save listing");
  await screen.findByText("This listing is no longer available.");

  expect(screen.getByRole("button", { name: "Save listing" })).toBeOnTheScreen();
});

it("asks a signed-out user to sign in before saving", async () => {
  const { view } = await renderListing({}, { account: null });

  await pressButton("Save listing");

  expect(view.getPathname()).toBe("/sign-in");
});
