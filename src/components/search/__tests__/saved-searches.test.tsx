import { screen } from "@testing-library/react-native";

import type { SavedSearchDetail } from "@/api/schema";
import { SavedSearchToggles } from "@/components/search/saved-search-toggles";
import { SavedSearchesScreen } from "@/components/search/saved-searches-screen";
import { createErrorResponse } from "@/test/fake-api";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";
import { getToggleValue, setToggle } from "@/test/toggles";

const savedSearch: SavedSearchDetail = {
  id: "search-1",
  filters: { morph: ["Axanthic"] },
  isEnabled: true,
  createdAt: "2026-06-01T12:00:00Z",
};
const listRoute = { "GET /saved-searches": { items: [savedSearch], nextCursor: null } };

it("turns an alert off from the notification settings", async () => {
  const routes = { ...listRoute, "PATCH /saved-searches/search-1": { ...savedSearch, isEnabled: false } };
  const { requests } = await renderWithProviders(<SavedSearchToggles />, { routes });

  await setToggle("Axanthic", false);

  expect(requests.at(-1)).toMatchObject({ route: "PATCH /saved-searches/search-1", body: { isEnabled: false } });
});

it("moves the switch back when the change fails", async () => {
  const routes = { ...listRoute, "PATCH /saved-searches/*": () => createErrorResponse(503, "database_unavailable") };
  await renderWithProviders(<SavedSearchToggles />, { routes });

  await setToggle("Axanthic", false);

  expect(await screen.findByText(/Lamella is having trouble/)).toBeOnTheScreen();
  expect(getToggleValue("Axanthic")).toBe(true);
});

it("removes a search after its deletion is confirmed", async () => {
  const routes = { ...listRoute, "DELETE /saved-searches/search-1": {} };
  await renderWithProviders(<SavedSearchesScreen />, { routes });

  await pressButton("Delete Axanthic");

  expect(await screen.findByText("No saved searches")).toBeOnTheScreen();
});
