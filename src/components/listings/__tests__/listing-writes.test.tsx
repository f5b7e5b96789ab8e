import { screen } from "@testing-library/react-native";

import { chooseSheetAction } from "@/test/choose-sheet-action";
import { buildAccount } from "@/test/factories/accounts";
import { peer } from "@/test/factories/chat";
import { buildListingDetail } from "@/test/factories/listings";
import { createErrorResponse } from "@/test/fake-api";
import { pressButton } from "@/test/press-button";
import { renderApp } from "@/test/render";

const ownListing = buildListingDetail({ breederId: buildAccount().id });

it("shows a reservation in the chat from which the listing was opened", async () => {
  let listing = ownListing;
  await renderApp(`/chats/${peer.id}`, {
    routes: {
      "GET /chats/*": () => ({ peer, peerCity: null, listing: { id: listing.id, summary: listing } }),
      "GET /chats/*/messages": { items: [], nextCursor: null },
      "GET /listings/listing-1": () => listing,
      "PATCH /listings/listing-1": () => (listing = { ...listing, status: "reserved" }),
    },
  });
  await pressButton(/^Lilly White.*Available$/);

  await pressButton("Change status");
  await chooseSheetAction(/^Mark reserved/);
  await pressButton("Back");

  expect(await screen.findByRole("button", { name: /^Lilly White.*Reserved$/ })).toBeOnTheScreen();
});

it("shows the way under the limit when the tier expired during an edit", async () => {
  const usage = { animalCount: 7, activeListingCount: 7 };
  let account = buildAccount({ tier: "plus", usage });
  await renderApp("/listings/listing-1/edit", {
    account,
    routes: {
      "GET /me": () => account,
      "GET /listings/listing-1": ownListing,
      "PATCH /listings/listing-1": createErrorResponse(403, "listing_limit_exceeded"),
    },
  });
  await screen.findByRole("button", { name: "Save" });
  account = buildAccount({ tier: "free", usage });

  await pressButton("Save");

  expect(await screen.findByText("Your listings are read-only")).toBeOnTheScreen();
});
