import { screen } from "@testing-library/react-native";

import { OverLimitBanner } from "@/components/membership/over-limit-banner";
import { buildAccount } from "@/test/factories/accounts";
import { renderWithProviders } from "@/test/render";

function renderBanner(activeListingCount: number) {
  const account = buildAccount({ usage: { animalCount: 7, activeListingCount } });
  return renderWithProviders(<OverLimitBanner kind="listings" />, { account });
}

it("says how to get under the limit after a downgrade", async () => {
  await renderBanner(7);

  expect(screen.getByText(/To edit again, withdraw 2/)).toBeOnTheScreen();
});

it("is absent exactly at the limit", async () => {
  await renderBanner(5);

  expect(screen.queryByText(/read-only/)).not.toBeOnTheScreen();
});
