import { fireEvent, screen } from "@testing-library/react-native";

import type { InbreedingResult, Tier } from "@/api/schema";
import { InbreedingScreen } from "@/components/inbreeding/inbreeding-screen";
import { buildAccount } from "@/test/factories/accounts";
import { buildPairWithClutch, preloadRecords } from "@/test/factories/records";
import { createErrorResponse, type ApiRoutes } from "@/test/fake-api";
import { renderWithProviders } from "@/test/render";

const UNRELATED_RESULT: InbreedingResult = {
  coefficient: 0,
  ancestors: [],
  firstGenerationCount: 2,
  secondGenerationCount: 0,
  maxGenerationCount: 6,
};

function renderCheck(tier: Tier, response: ApiRoutes[string] = UNRELATED_RESULT) {
  preloadRecords(buildPairWithClutch());
  return renderWithProviders(<InbreedingScreen initialFirstId="atlas" initialSecondId="pearl" />, {
    account: buildAccount({ tier }),
    routes: { "GET /inbreeding": response },
  });
}

it('says "No common ancestors recorded" for a coefficient of 0', async () => {
  await renderCheck("plus");

  expect(await screen.findByText("No common ancestors recorded")).toBeOnTheScreen();
});

it("says how many generations are known for each animal", async () => {
  await renderCheck("plus");

  expect(await screen.findByText(/2 of 6 generations for Atlas, and 0 for Pearl/)).toBeOnTheScreen();
});

it("leads a Free user to Membership", async () => {
  const { view } = await renderCheck("free");

  await fireEvent.press(await screen.findByRole("button", { name: "See membership plans" }));

  expect(view.getPathname()).toBe("/membership");
});

it("offers Membership when the server reports an expired tier", async () => {
  await renderCheck("plus", () => createErrorResponse(403, "tier_required"));

  expect(await screen.findByRole("button", { name: "See membership plans" })).toBeOnTheScreen();
});

it("does not offer an animal as its own partner", async () => {
  await renderCheck("plus");

  await fireEvent.press(await screen.findByRole("button", { name: /^Choose its partner/ }));

  expect(await screen.findByRole("radio")).toHaveAccessibleName(/^Pearl/);
});
