import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { RecordChanges } from "@/api/schema";
import { EditClutchScreen, NewClutchScreen } from "@/components/season/clutch-editor-screens";
import { SeasonSelector } from "@/components/season/season-selector";
import { usePreferencesStore } from "@/state/preferences-store";
import { buildAccount } from "@/test/factories/accounts";
import {
  buildClutch,
  buildEgg,
  buildPairing,
  buildPairWithClutch,
  listQueuedMutations,
  preloadRecords,
} from "@/test/factories/records";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

function preloadPair(overrides: Partial<RecordChanges> = {}): void {
  preloadRecords({ ...buildPairWithClutch(), ...overrides });
}

it("shows the expected hatch date as the days are typed", async () => {
  preloadPair({ clutches: [buildClutch({ laidOn: "2025-05-01" })] });
  await renderWithProviders(<EditClutchScreen clutchId="clutch-1" />);

  await fireEvent.changeText(screen.getByLabelText("Incubation days"), "75");

  expect(screen.getByText("July 15, 2025")).toBeOnTheScreen();
});

it("applies the average of the same pair's eggs in an earlier season with one tap", async () => {
  preloadPair({
    pairings: [buildPairing({ season: 2025 }), buildPairing({ id: "pairing-2" })],
    clutches: [buildClutch({ laidOn: "2025-05-01" })],
    eggs: [buildEgg({ status: "hatched", hatchedOn: "2025-07-16" })],
  });
  await renderWithProviders(<NewClutchScreen pairingId="pairing-2" />);

  await pressButton("Use 76");

  expect(screen.getByLabelText("Incubation days")).toHaveDisplayValue("76");
});

it("asks for the notification permission when a clutch is added", async () => {
  preloadPair();
  const { services } = await renderWithProviders(<NewClutchScreen pairingId="pairing-1" />);

  await pressButton("Add 2 eggs to the tray");

  await waitFor(() => expect(services.push.permission).toBe("granted"));
});

it("selects the season of a new clutch, so that the lists show it", async () => {
  preloadPair({ pairings: [buildPairing(), buildPairing({ id: "pairing-2", season: 2025 })] });
  await renderWithProviders(
    <>
      <SeasonSelector />
      <NewClutchScreen pairingId="pairing-2" />
    </>,
  );

  await pressButton("Add 2 eggs to the tray");

  expect(await screen.findByRole("button", { name: "Season 2025" })).toBeOnTheScreen();
});

it("does not resend a temperature that was only rounded for display in °F", async () => {
  usePreferencesStore.setState({ temperatureUnit: "fahrenheit" });
  preloadPair({ clutches: [buildClutch({ laidOn: "2025-05-01", incubationTempC: 23.3 })] });
  await renderWithProviders(<EditClutchScreen clutchId="clutch-1" />);

  await pressButton("Increase Incubation days");
  await pressButton("Save clutch");

  await waitFor(() =>
    expect(listQueuedMutations()).toEqual([expect.objectContaining({ values: { incubationDays: 61 } })]),
  );
});

it("is read-only over the animal limit", async () => {
  const { limits, usage } = buildAccount();
  const account = buildAccount({ limits: { ...limits, maxAnimals: 1 }, usage: { ...usage, animalCount: 2 } });
  preloadPair();

  await renderWithProviders(<EditClutchScreen clutchId="clutch-1" />, { account });

  expect(screen.getByText("Your records are read-only")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Save clutch" })).not.toBeOnTheScreen();
});
