import { ClutchScreen } from "@/components/season/clutch-screen";
import { chooseSheetAction } from "@/test/choose-sheet-action";
import {
  buildAnimal,
  buildEgg,
  buildPairWithClutch,
  listQueuedMutations,
  preloadRecords,
} from "@/test/factories/records";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

function preloadHatchedEgg(): void {
  const records = buildPairWithClutch();
  preloadRecords({
    ...records,
    animals: [...records.animals, buildAnimal({ id: "egg-1", name: "Sprout" })],
    eggs: [buildEgg({ status: "hatched", hatchedOn: "2026-07-01", hatchedAnimalId: "egg-1" })],
  });
}

async function chooseEggAction(eggName: RegExp, actionName: string): Promise<void> {
  await pressButton(eggName);
  await chooseSheetAction(actionName);
}

it("opens the hatchling after two taps", async () => {
  preloadRecords(buildPairWithClutch());
  const { view } = await renderWithProviders(<ClutchScreen clutchId="clutch-1" />);

  await chooseEggAction(/^Egg 2/, "Mark hatched");

  expect(view.getPathname()).toBe("/eggs/egg-2");
});

it("keeps a hatch whose undo is not confirmed", async () => {
  preloadHatchedEgg();
  await renderWithProviders(<ClutchScreen clutchId="clutch-1" />, { services: { confirmAction: async () => false } });

  await chooseEggAction(/^Sprout/, "Undo hatch");

  expect(listQueuedMutations()).toEqual([]);
});

it("keeps the hatchling's name when an undone hatch is repeated", async () => {
  preloadHatchedEgg();
  await renderWithProviders(<ClutchScreen clutchId="clutch-1" />);
  await chooseEggAction(/^Sprout/, "Undo hatch");

  await chooseEggAction(/^Egg 1/, "Mark hatched");

  expect(listQueuedMutations().at(-1)).toMatchObject({ values: { status: "hatched", hatchlingName: "Sprout" } });
});

it("says that the hatchling stays before its clutch is deleted", async () => {
  preloadHatchedEgg();
  const { services } = await renderWithProviders(<ClutchScreen clutchId="clutch-1" />);

  await pressButton("More options");
  await chooseSheetAction("Delete clutch");

  expect(services.confirmAction).toHaveBeenCalledWith(
    expect.objectContaining({ message: "This also deletes its 1 egg. The hatchling stays in your animals." }),
  );
});
