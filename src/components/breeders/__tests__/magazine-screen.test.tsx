import { screen } from "@testing-library/react-native";

import type { Magazine, ReviewEntry } from "@/api/schema";
import { MagazineScreen } from "@/components/breeders/magazine-screen";
import { buildMagazine, buildReview } from "@/test/factories/breeders";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

function renderMagazine(overrides: Partial<Magazine> = {}, reviews: ReviewEntry[] = []) {
  return renderWithProviders(<MagazineScreen slug="ember-scale" />, {
    routes: {
      "GET /breeders/ember-scale": buildMagazine({ reviewCount: reviews.length, ...overrides }),
      "GET /breeders/ember-scale/reviews": { items: reviews, nextCursor: null },
    },
  });
}

it("passes the link to the system share sheet", async () => {
  const { services } = await renderMagazine();

  await pressButton("Share link");
  await pressButton("Share");

  expect(services.sharing.shareLink).toHaveBeenCalledWith({
    title: "Ember Scale",
    url: "https://lamella.example/b/ember-scale",
  });
});

it("saves the QR card under the shop's slug", async () => {
  const { services } = await renderMagazine();

  await pressButton("Share link");
  await pressButton("Save QR card");

  expect(services.sharing.shareViewImage).toHaveBeenCalledWith(expect.anything(), "ember-scale-qr-card.png");
});

it("shows a failure to save the QR card", async () => {
  const { services } = await renderMagazine();
  services.sharing.shareViewImage.mockRejectedValue(new Error("disk is full"));

  await pressButton("Share link");
  await pressButton("Save QR card");

  expect(await screen.findByText("Something went wrong. Please try again.")).toBeOnTheScreen();
});

it("shows the whole story after Read more", async () => {
  await renderMagazine({ story: `${"Tangerines. ".repeat(30)}\n\nThe end.` });

  await pressButton(/Read more/);

  expect(screen.getByText("The end.")).toBeOnTheScreen();
});

it('names a deleted author "Former member"', async () => {
  await renderMagazine({}, [buildReview({ author: null })]);

  expect(await screen.findByText("Former member")).toBeOnTheScreen();
});

it("offers Report on another user's review", async () => {
  await renderMagazine({}, [buildReview()]);

  await pressButton("Options for the review by Mina");

  expect(screen.getByRole("button", { name: /Report/ })).toBeOnTheScreen();
});

it("offers Retry for listings that did not load", async () => {
  await renderMagazine({ availableCount: 2 });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("hides the setup checklist from a visitor", async () => {
  await renderMagazine();
  await screen.findByRole("heading", { name: "Ember Scale" });

  expect(screen.queryByText("Make this page yours")).toBeNull();
});
