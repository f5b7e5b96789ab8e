import { fireEvent, screen } from "@testing-library/react-native";

import { DiscoverScreen } from "@/components/search/discover-screen";
import { buildListingSummary } from "@/test/factories/listings";
import type { ApiRoutes } from "@/test/fake-api";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

function renderDiscover(routes: ApiRoutes = {}) {
  return renderWithProviders(<DiscoverScreen />, {
    routes: {
      "GET /listings": { items: [buildListingSummary()], nextCursor: null },
      "GET /listings/count": { count: 1000, isCapped: true },
      "GET /listings/morph-counts": { items: [{ name: "Mack Snow", count: 3, isCapped: false }], hasMore: false },
      "GET /listings/currencies": { currencies: ["USD"] },
      "GET /saved-searches": { items: [], nextCursor: null },
      ...routes,
    },
  });
}

it("shows its own empty state for a marketplace without listings", async () => {
  await renderDiscover({ "GET /listings": { items: [], nextCursor: null } });

  expect(await screen.findByText("No geckos listed yet")).toBeOnTheScreen();
});

it("lets a screen reader raise the minimum age", async () => {
  await renderDiscover();
  await pressButton("Age");

  await fireEvent(screen.getByRole("adjustable", { name: "Minimum age" }), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  expect(screen.getByRole("adjustable", { name: "Minimum age" })).toHaveAccessibilityValue({ text: "1 month" });
});

it("discards the draft of a dismissed filter sheet", async () => {
  await renderDiscover();
  await pressButton("Sex");
  await fireEvent.press(screen.getByRole("checkbox", { name: "Female" }));

  await pressButton("Dismiss");
  await pressButton("Sex");

  expect(screen.getByRole("checkbox", { name: "Female" })).not.toBeChecked();
});

it("deselects a morph that the chosen species lacks", async () => {
  await renderDiscover();
  await pressButton("Morph");
  await fireEvent.press(await screen.findByRole("checkbox", { name: "Mack Snow, 3" }));

  await fireEvent.press(screen.getByRole("radio", { name: "Crested" }));

  expect(screen.getByRole("checkbox", { name: "Mack Snow, 3" })).not.toBeChecked();
});

it.each([
  ["", "1.2k", "Enter a price, such as 250."],
  ["1,500", "200", "This is below the minimum."],
])("rejects the price range %p to %p", async (minPriceText, maxPriceText, expectedError) => {
  await renderDiscover();
  await pressButton("Price");
  await fireEvent.changeText(screen.getByLabelText("Minimum price"), minPriceText);
  await fireEvent.changeText(screen.getByLabelText("Maximum price"), maxPriceText);

  await pressButton("Show 1,000+ geckos");

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it("filters prices in the commonest currency when no listing has the viewer's", async () => {
  await renderDiscover({ "GET /listings/currencies": { currencies: ["EUR", "KRW"] } });
  await pressButton("Price");
  await fireEvent.changeText(screen.getByLabelText("Maximum price"), "300");

  await pressButton("Show 1,000+ geckos");

  expect(await screen.findByRole("button", { name: "Remove filter: Up to €300" })).toBeOnTheScreen();
});

it("offers a submitted query as a recent search", async () => {
  await renderDiscover();
  const searchField = screen.getByLabelText("Morph, species or breeder");
  await fireEvent.changeText(searchField, "red stripe");
  await fireEvent(searchField, "submitEditing");
  await pressButton("Clear search");

  await fireEvent(searchField, "focus");

  expect(await screen.findByRole("button", { name: "red stripe" })).toBeOnTheScreen();
});
