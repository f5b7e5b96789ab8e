import { globSync } from "node:fs";

import { act, fireEvent, screen } from "@testing-library/react-native";

import { NativeAreaMap } from "@/components/platform/native-area-map";
import { queryClient } from "@/state/query-cache";
import { populatedAccount, populatedApiRoutes } from "@/test/populated-api";
import { renderApp } from "@/test/render";

/** Longer than a debounce and the delay before a query's retry. */
const SETTLE_STEP_MS = 1_500;
/** A response can render a component that starts the next request. */
const SETTLE_STEP_COUNT = 3;

/** Replaces the key in a route's path with ids from `populatedApiRoutes`. */
const PATH_REPLACEMENTS = {
  "/(tabs)": "",
  "/index": "/",
  "/+not-found": "/unknown-path",
  "/a/[id]": "/a/private-animal",
  "/animals/[id]": "/animals/egg-1",
  "/b/[slug]": "/b/ember-scale",
  "/chats/[userId]": "/chats/user-2",
  "/clutches/[id]": "/clutches/clutch-1",
  "/eggs/[id]": "/eggs/egg-1",
  "/inbreeding": "/inbreeding?firstAnimalId=atlas&secondAnimalId=egg-1",
  "/l/[id]": "/l/listing-1",
  "/labels": "/labels?animalIds=atlas,pearl",
  "/listings/[id]": "/listings/own-listing",
  "/pairings/[id]": "/pairings/pairing-1",
  "/posts/[id]": "/posts/post-1",
  "/stories/[id]": "/stories/story-1",
};

const routeFiles = globSync("**/*.tsx", { cwd: "src/app", exclude: ["**/_layout.tsx"] }).sort();
const consoleError = jest.spyOn(console, "error");
const consoleWarn = jest.spyOn(console, "warn");

function buildRouteUrl(routeFile: string): string {
  let url = `/${routeFile.replaceAll("\\", "/").replace(".tsx", "")}`;
  for (const [pattern, replacement] of Object.entries(PATH_REPLACEMENTS)) url = url.replace(pattern, replacement);
  if (url.includes("[")) throw new Error(`PATH_REPLACEMENTS has no entry for routeFile=${routeFile}`);
  return url;
}

async function renderRoute(routeFile: string): Promise<void> {
  await renderApp(buildRouteUrl(routeFile), {
    account: populatedAccount,
    routes: populatedApiRoutes,
    services: { AreaMap: NativeAreaMap },
  });
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
  // GiftedChat renders nothing until it has a height.
  for (const chat of screen.queryAllByTestId("GC_WRAPPER")) {
    await fireEvent(chat, "layout", { nativeEvent: { layout: { height: 600 } } });
  }
}

function listFailedQueryKeys(): unknown[] {
  const queries = queryClient.getQueryCache().getAll();
  return queries.filter((query) => query.state.error).map((query) => query.queryKey);
}

/** VoiceOver treats an accessible view as one element, and cannot reach a control inside it. */
function listNestedControlLabels(): unknown[] {
  const nestedControls = screen.container
    .queryAll(({ type, props }) => type === "View" && props.accessible === true)
    .flatMap((view) => view.queryAll(({ props }) => Boolean(props.onClick ?? props.onChange ?? props.onChangeText)));
  return nestedControls.map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
}

beforeEach(() => {
  consoleError.mockClear();
  consoleWarn.mockClear();
});

it.each(routeFiles)("renders %s without an error or a warning", async (routeFile) => {
  await renderRoute(routeFile);

  expect(consoleError).not.toHaveBeenCalled();
  expect(consoleWarn).not.toHaveBeenCalled();
  expect(queryClient.isFetching()).toBe(0);
  expect(listFailedQueryKeys()).toEqual([]);
  expect(screen.queryByText("Something went wrong")).toBeNull();
  expect(listNestedControlLabels()).toHaveLength(0);
  expect(screen.queryAllByRole("button")).not.toHaveLength(0);
});
