import { screen } from "@testing-library/react-native";

import { UsageMeter } from "@/components/membership/usage-meter";
import { enqueueMutation } from "@/state/breeding/record-queue";
import { buildAccount } from "@/test/factories/accounts";
import { buildPairWithClutch, preloadRecords } from "@/test/factories/records";
import { renderWithProviders } from "@/test/render";

it("counts a hatchling that is not synced yet", async () => {
  const account = buildAccount({ usage: { animalCount: 2, activeListingCount: 0 } });
  preloadRecords(buildPairWithClutch());
  enqueueMutation(account.id, { type: "egg.update", recordId: "egg-1", values: { status: "hatched" } });

  await renderWithProviders(<UsageMeter kind="animals" />, { account });

  expect(screen.getByText(/^3\D+30$/)).toBeOnTheScreen();
});
