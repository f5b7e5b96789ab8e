import { act, fireEvent, screen } from "@testing-library/react-native";

import { NearbyScreen } from "@/components/nearby/nearby-screen";
import { NativeAreaMap } from "@/components/platform/native-area-map";
import type { Services } from "@/services/types";
import { buildAccount } from "@/test/factories/accounts";
import { buildBreederSummary } from "@/test/factories/listings";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

const mockRequestPermission = jest.fn();
jest.mock("expo-location", () => ({
  requestForegroundPermissionsAsync: () => mockRequestPermission(),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 47.61, longitude: -122.33 } }),
}));

const BREEDER = { ...buildBreederSummary(), lat: 45.59, lng: -122.68, distanceKm: 7.784 };
const NEIGHBOR = { ...BREEDER, id: "neighbor", name: "Moss Grove", slug: "moss-grove", lng: -122.67 };

function renderNearby(AreaMap: Services["AreaMap"] = NativeAreaMap, items = [BREEDER]) {
  return renderWithProviders(<NearbyScreen />, {
    account: buildAccount({ city: "Portland, Oregon", lat: 45.52, lng: -122.68 }),
    routes: { "GET /nearby-breeders": { items, nextCursor: null } },
    services: { AreaMap },
  });
}

it("lists breeders in a build without a maps key", async () => {
  await renderNearby(null);

  expect(await screen.findByRole("button", { name: /^Ember Scale, 8 km away/ })).toBeOnTheScreen();
});

it("draws the chosen radius on the map in meters", async () => {
  await renderNearby();

  await fireEvent.press(screen.getByRole("radio", { name: "50 km" }));

  expect(screen.container.queryAll(({ type }) => type === "Circle")[0]).toHaveProp("radius", 50_000);
});

it("selects the row of a pressed pin", async () => {
  await renderNearby();

  await fireEvent.press(await screen.findByLabelText("Map pin: Ember Scale"));

  expect(screen.getByRole("button", { name: /^Ember Scale.*Selected$/ })).toBeOnTheScreen();
});

it("opens the magazine page from a row", async () => {
  const { view } = await renderNearby();

  await pressButton(/^Ember Scale/);

  expect(view.getPathname()).toBe("/b/ember-scale");
});

it("shows the breeders of overlapping pins in a sheet", async () => {
  await renderNearby(NativeAreaMap, [BREEDER, NEIGHBOR]);

  await fireEvent.press(await screen.findByLabelText("Map pin: 2 breeders"));

  expect(screen.getByRole("heading", { name: "2 breeders here" })).toBeOnTheScreen();
});

it.each([0.05, -359.95])("separates pins after a zoom to longitudeDelta=%d", async (longitudeDelta) => {
  await renderNearby(NativeAreaMap, [BREEDER, NEIGHBOR]);

  await fireEvent(await screen.findByLabelText("Map pin: 2 breeders"), "regionChangeComplete", { longitudeDelta });

  expect(screen.getByLabelText("Map pin: Moss Grove")).toBeOnTheScreen();
});

describe("choosing a city", () => {
  async function renderAndChooseCity() {
    await renderWithProviders(<NearbyScreen />, {
      account: buildAccount({ city: null, lat: null, lng: null }),
      routes: {
        "GET /cities": { items: [{ id: 1, name: "Portland", label: "Portland, Oregon", lat: 45.52, lng: -122.68 }] },
        "GET /cities/nearest": { label: "Seattle, Washington" },
        "GET /nearby-breeders": { items: [BREEDER], nextCursor: null },
      },
    });
    await pressButton("Choose a city");
    await fireEvent.changeText(screen.getByLabelText("Search for a city"), "Portland");
    await pressButton(/^Portland/);
    await screen.findByText("1 near Portland");
  }

  it("removes the notice of a denied location permission", async () => {
    mockRequestPermission.mockResolvedValue({ granted: false });

    await renderAndChooseCity();

    expect(screen.queryByText(/^Location is off/)).toBeNull();
  });

  it("ignores a device position that arrives later", async () => {
    const { promise, resolve } = Promise.withResolvers();
    mockRequestPermission.mockReturnValue(promise);
    await renderAndChooseCity();

    resolve({ granted: true });
    await act(() => jest.advanceTimersByTimeAsync(1_000));

    expect(screen.getByText("1 near Portland")).toBeOnTheScreen();
  });
});
