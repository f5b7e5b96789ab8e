import { screen } from "@testing-library/react-native";

import { AnimalRecordScreen } from "@/components/breeding/animal-record-screen";
import { chooseSheetAction } from "@/test/choose-sheet-action";
import { buildAnimal, buildListedAnimal, listQueuedMutations, preloadRecords } from "@/test/factories/records";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

it("continues the pedigree through a deleted sire", async () => {
  preloadRecords({
    animals: [
      buildAnimal({ id: "flint", name: "Flint", sex: "male", externalDam: "Luna" }),
      buildAnimal({ id: "atlas", name: "", sex: "male", sireId: "flint", isDeleted: true }),
      buildAnimal({ sireId: "atlas" }),
    ],
  });

  await renderWithProviders(<AnimalRecordScreen animalId="animal-1" />);

  expect(screen.getByLabelText("Sire, Deleted animal")).toBeOnTheScreen();
  expect(screen.getByLabelText("Great-granddam, Luna")).toBeOnTheScreen();
});

it("does not offer a deceased animal for sale", async () => {
  preloadRecords({ animals: [buildAnimal({ status: "deceased" })] });

  await renderWithProviders(<AnimalRecordScreen animalId="animal-1" />);

  expect(screen.queryByRole("button", { name: "List for sale" })).not.toBeOnTheScreen();
});

it("opens Membership instead of making an animal active at the limit", async () => {
  const activeAnimals = Array.from({ length: 30 }, (_, index) => buildAnimal({ id: `active-${index}` }));
  preloadRecords({ animals: [...activeAnimals, buildAnimal({ status: "sold" })] });
  const { view } = await renderWithProviders(<AnimalRecordScreen animalId="animal-1" />);

  await pressButton("More options");
  await chooseSheetAction("Mark as active");

  expect(view.getPathname()).toBe("/membership");
  expect(listQueuedMutations()).toEqual([]);
});

describe("with an active listing", () => {
  beforeEach(() => preloadRecords({ animals: [buildListedAnimal()] }));

  it("keeps the status if the user declines to end the listing", async () => {
    const services = { confirmAction: async () => false };
    await renderWithProviders(<AnimalRecordScreen animalId="animal-1" />, { services });

    await pressButton("More options");
    await chooseSheetAction("Mark as sold");

    expect(listQueuedMutations()).toEqual([]);
  });

  it("offers no Undo after a sale", async () => {
    await renderWithProviders(<AnimalRecordScreen animalId="animal-1" />);

    await pressButton("More options");
    await chooseSheetAction("Mark as sold");
    await screen.findByText(/^Juniper .*sold/);

    expect(screen.queryByRole("button", { name: "Undo" })).not.toBeOnTheScreen();
  });

  it("says that a deletion withdraws the listing", async () => {
    const { services } = await renderWithProviders(<AnimalRecordScreen animalId="animal-1" />);

    await pressButton("More options");
    await chooseSheetAction("Delete");

    expect(services.confirmAction).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringMatching(/listing .*withdrawn/) }),
    );
  });
});
