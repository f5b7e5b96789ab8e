import { fireEvent, screen } from "@testing-library/react-native";

import type { Magazine } from "@/api/schema";
import { ReviewEditorScreen } from "@/components/reviews/review-editor-screen";
import { ReviewListScreen } from "@/components/reviews/review-list-screen";
import { buildAccount } from "@/test/factories/accounts";
import { buildMagazine, buildReview } from "@/test/factories/breeders";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

const OWN_REVIEW = { id: "review-1", stars: 4, text: "Calm and healthy.", isPublic: true };

function renderEditor(overrides: Partial<Magazine> = {}) {
  return renderWithProviders(<ReviewEditorScreen slug="ember-scale" />, {
    routes: { "GET /breeders/ember-scale": buildMagazine(overrides) },
  });
}

async function saveText(text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText("Your review"), text);
  await pressButton("Save review");
}

describe("the editor", () => {
  it("starts with the user's existing review", async () => {
    await renderEditor({ ownReview: OWN_REVIEW });

    expect(await screen.findByRole("radio", { name: "4 stars" })).toBeChecked();
    expect(screen.getByLabelText("Your review")).toHaveDisplayValue("Calm and healthy.");
  });

  it("requires stars", async () => {
    await renderEditor();

    await saveText("Calm and healthy.");

    expect(await screen.findByText("Choose from 1 to 5 stars.")).toBeOnTheScreen();
  });

  it("refuses nine emoji as too short", async () => {
    await renderEditor();

    await saveText("🦎".repeat(9));

    expect(await screen.findByText("Write at least 10 characters.")).toBeOnTheScreen();
  });

  it("refuses 1,001 characters", async () => {
    await renderEditor();

    await saveText("a".repeat(1_001));

    expect(await screen.findByText("Use at most 1,000 characters.")).toBeOnTheScreen();
  });

  it("says that an editor hid the review", async () => {
    await renderEditor({ ownReview: { ...OWN_REVIEW, isPublic: false } });

    expect(await screen.findByText(/An editor hid this review/)).toBeOnTheScreen();
  });

  it("shows no form for the user's own shop", async () => {
    await renderEditor({ id: buildAccount().id });

    expect(await screen.findByText("You can’t review your own shop.")).toBeOnTheScreen();
  });
});

describe("the list", () => {
  it("requests only the reviews with the selected stars", async () => {
    await renderWithProviders(<ReviewListScreen slug="ember-scale" />, {
      routes: {
        "GET /breeders/ember-scale": buildMagazine({ rating: 3.5, reviewCount: 2, starCounts: [0, 1, 0, 0, 1] }),
        "GET /breeders/ember-scale/reviews": ({ query }) => ({
          items: [buildReview({ text: `stars=${query.get("stars")}` })],
          nextCursor: null,
        }),
      },
    });

    await fireEvent.press(await screen.findByRole("radio", { name: "2 stars: 1 review" }));

    expect(await screen.findByText("stars=2")).toBeOnTheScreen();
  });
});
