import { act, screen } from "@testing-library/react-native";

import { queryKeyRoots } from "@/api/query-keys";
import { NewPairingScreen } from "@/components/season/pairing-editor-screens";
import { queryClient } from "@/state/query-cache";
import { chooseSheetAction } from "@/test/choose-sheet-action";
import { buildAnimal, listQueuedMutations, preloadRecords } from "@/test/factories/records";
import { serverSpeciesList } from "@/test/factories/server-catalog";
import { pressButton } from "@/test/press-button";
import { renderWithProviders, type RenderOptions } from "@/test/render";

/** Both parents have `species` and `morphs`. */
async function renderEditor(species: string, morphs: string[], options?: RenderOptions): Promise<void> {
  const male = buildAnimal({ id: "atlas", sex: "male", species, morphs });
  const female = buildAnimal({ id: "pearl", sex: "female", species, morphs });
  preloadRecords({ animals: [male, female] });
  await renderWithProviders(<NewPairingScreen maleId="atlas" femaleId="pearl" />, options);
  await act(async () => queryClient.setQueryData(queryKeyRoots.catalog, { species: serverSpeciesList }));
}

it("marks the lethal outcome", async () => {
  await renderEditor("crested_gecko", ["Lilly White"]);

  expect(screen.getByRole("progressbar", { name: "Super Lilly White, Lethal" })).toHaveAccessibilityValue({ now: 25 });
});

it("saves nothing if the user declines the welfare warning", async () => {
  await renderEditor("crested_gecko", ["Lilly White"], { services: { confirmAction: async () => false } });

  await pressButton("Save pairing");

  expect(listQueuedMutations()).toEqual([]);
});

it("renders only the eight likeliest outcomes of eight traits on each parent", async () => {
  const hetTraits = ["Tremper Albino", "Bell Albino", "Eclipse", "Blizzard", "Murphy Patternless", "Marble Eye"];

  await renderEditor("leopard_gecko", ["Mack Snow", "Enigma", ...hetTraits.map((name) => `het ${name}`)]);

  expect(screen.getAllByRole("progressbar")).toHaveLength(8);
});

it("offers to add a male when there is none to choose", async () => {
  preloadRecords({ animals: [] });
  const { view } = await renderWithProviders(<NewPairingScreen />);
  await pressButton("Choose a male");

  await chooseSheetAction("Add a male");

  expect(view.getPathnameWithParams()).toBe("/animals/new?sex=male");
});
