import { act, screen } from "@testing-library/react-native";

import { buildListingDetail } from "@/test/factories/listings";
import { pressButton } from "@/test/press-button";
import { renderApp } from "@/test/render";

const listing = buildListingDetail();
const otherListing = buildListingDetail({ id: "listing-2", morphs: ["Harlequin"] });
const listingPage = { items: [listing, otherListing], nextCursor: null };
const routes = {
  "GET /listings": listingPage,
  "GET /breeders/*/listings": listingPage,
  "GET /listings/listing-1": listing,
  "GET /listings/listing-2": otherListing,
};

it("opens a screen once on a double tap", async () => {
  const { view } = await renderApp("/", { routes });
  const { onClick } = (await screen.findByRole("button", { name: /^Lilly White, Female/ })).props;

  // One act() delivers both taps before the next screen covers the card.
  await act(async () => {
    onClick({});
    onClick({});
  });
  await pressButton("Back");

  expect(view.getPathname()).toBe("/");
});

it("returns from a listing to the listing that opened it", async () => {
  const { view } = await renderApp("/l/listing-1", { routes });

  await pressButton(/^Harlequin, Female/);
  await pressButton("Back");

  expect(view.getPathname()).toBe("/l/listing-1");
});
