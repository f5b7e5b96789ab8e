import { act, screen } from "@testing-library/react-native";
import type * as Linking from "expo-linking";

import { buildMagazine } from "@/test/factories/breeders";
import { pressButton } from "@/test/press-button";
import { renderApp, type RenderOptions } from "@/test/render";

const SHARED_URLS = ["https://lamella.example/b/ember-scale", "lamella://b/ember-scale"];
const routes = {
  "GET /breeders/ember-scale": buildMagazine(),
  "GET /breeders/north-dune": buildMagazine({ id: "user-4", name: "North Dune", slug: "north-dune" }),
};

const linking = jest.requireMock<typeof Linking>("expo-linking");
const getLaunchUrl = jest.spyOn(linking, "getLinkingURL");
const addUrlListener = jest.spyOn(linking, "addEventListener");

function launchWithUrl(url: string, options: RenderOptions = {}) {
  getLaunchUrl.mockReturnValue(url);
  return renderApp("/", { routes, ...options });
}

/** Delivers `url` as the system does while the app is running. */
async function receiveUrl(url: string): Promise<void> {
  await act(() => addUrlListener.mock.lastCall?.[1]({ url }));
}

it.each(SHARED_URLS)("acceptance 10: %s opens the page from a cold start", async (url) => {
  await launchWithUrl(url);

  expect(await screen.findByRole("heading", { name: "Ember Scale" })).toBeOnTheScreen();
});

it.each(SHARED_URLS)("acceptance 10: %s opens the page over another breeder's page", async (url) => {
  await launchWithUrl("lamella://b/north-dune");
  await screen.findByRole("heading", { name: "North Dune" });

  await receiveUrl(url);

  expect(await screen.findByRole("heading", { name: "Ember Scale" })).toBeOnTheScreen();
});

it("opens a link with a trailing slash and tracking parameters while signed out", async () => {
  await launchWithUrl("https://lamella.example/b/ember-scale/?utm_source=profile#story", { account: null });

  expect(await screen.findByRole("heading", { name: "Ember Scale" })).toBeOnTheScreen();
});

it("goes back to Discover from a page that started the app", async () => {
  const { view } = await launchWithUrl("https://lamella.example/b/ember-scale");
  await screen.findByRole("heading", { name: "Ember Scale" });

  await pressButton("Back");

  expect(view.getPathname()).toBe("/");
});

it("says that the page of an unknown slug is not available", async () => {
  await launchWithUrl("https://lamella.example/b/unknown", { account: null });

  expect(await screen.findByText("This page isn’t available")).toBeOnTheScreen();
});
