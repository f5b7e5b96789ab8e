import { screen } from "@testing-library/react-native";

import { BreedingHubScreen } from "@/components/season/breeding-hub-screen";
import { chooseSheetAction } from "@/test/choose-sheet-action";
import { buildAnimal, buildPairing, buildPairWithClutch, preloadRecords } from "@/test/factories/records";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

const { animals, pairings } = buildPairWithClutch();

it.each([
  ["Start with a pair", {}],
  ["Now add a male", { animals: [buildAnimal({ sex: "female" })] }],
  ["Pair them up", { animals }],
  ["Waiting for eggs", { animals, pairings }],
])("shows a new breeder the step %j", async (expectedTitle, records) => {
  preloadRecords(records);

  await renderWithProviders(<BreedingHubScreen />);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

describe("after a season without clutches is selected", () => {
  beforeEach(async () => {
    const earlierPairing = buildPairing({ id: "pairing-2", season: 2024 });
    preloadRecords({ ...buildPairWithClutch(), pairings: [...pairings, earlierPairing] });
    await renderWithProviders(<BreedingHubScreen />);
    await pressButton(/^Season/);
    await chooseSheetAction(/^Season 2024, 1 pairing/);
  });

  it("counts no clutches", () => {
    expect(screen.getByRole("button", { name: /^Clutches, 0,/ })).toBeOnTheScreen();
  });

  it("still counts the incubating eggs", () => {
    expect(screen.getByRole("button", { name: /^Egg tray, 2,/ })).toBeOnTheScreen();
  });
});
