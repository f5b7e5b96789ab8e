import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { AnimalEditorScreen, ExistingAnimalEditorScreen } from "@/components/breeding/animal-editor-screen";
import {
  buildAnimal,
  buildListedAnimal,
  buildPairWithClutch,
  listQueuedMutations,
  preloadRecords,
} from "@/test/factories/records";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

function pressControl(role: "radio" | "checkbox", name: string | RegExp): Promise<unknown> {
  return fireEvent.press(screen.getByRole(role, { name }));
}

async function expectSavedValues(values: object): Promise<void> {
  await waitFor(() => expect(listQueuedMutations()).toEqual([expect.objectContaining({ values })]));
}

it("requires a name", async () => {
  await renderWithProviders(<AnimalEditorScreen />);

  await pressButton("Add to collection");

  expect(await screen.findByText("Give this animal a name or an ID.")).toBeOnTheScreen();
});

it("saves a possible het in breeders' notation, and no unchanged field", async () => {
  preloadRecords({ animals: [buildAnimal()] });
  await renderWithProviders(<ExistingAnimalEditorScreen animalId="animal-1" />);

  await pressButton("Add morph");
  await pressControl("checkbox", /^Axanthic/);
  await pressControl("radio", "66% het");
  await pressButton("Done");
  await pressButton("Save");

  await expectSavedValues({ morphs: ["66% het Axanthic"] });
});

it("saves a trait that the catalogue lacks", async () => {
  preloadRecords({ animals: [buildAnimal()] });
  await renderWithProviders(<ExistingAnimalEditorScreen animalId="animal-1" />);

  await pressButton("Add morph");
  await fireEvent.changeText(screen.getByLabelText("Search or type your own"), "Moon Dust");
  await pressButton(/^Add “Moon Dust”/);
  await pressButton("Done");
  await pressButton("Save");

  await expectSavedValues({ morphs: ["Moon Dust"] });
});

it("replaces a linked dam with an external one", async () => {
  preloadRecords({ animals: [buildAnimal({ id: "pearl", name: "Pearl" }), buildAnimal({ damId: "pearl" })] });
  await renderWithProviders(<ExistingAnimalEditorScreen animalId="animal-1" />);

  await pressButton("Pearl, Dam");
  await fireEvent.changeText(screen.getByLabelText("Name, morph or species"), "Luna");
  await pressButton(/^Use “Luna”/);
  await pressButton("Save");

  await expectSavedValues({ damId: null, externalDam: "Luna" });
});

it("rejects a daughter as the dam", async () => {
  preloadRecords({ animals: [buildAnimal({ id: "pearl", name: "Pearl" }), buildAnimal({ damId: "pearl" })] });
  await renderWithProviders(<ExistingAnimalEditorScreen animalId="pearl" />);

  await pressButton("Choose dam");
  await pressControl("radio", /^Juniper/);

  expect(await screen.findByText(/can’t be its own ancestor/)).toBeOnTheScreen();
});

it("names the pairing that a sex change contradicts", async () => {
  preloadRecords(buildPairWithClutch());
  await renderWithProviders(<ExistingAnimalEditorScreen animalId="atlas" />);

  await pressControl("radio", "Female");
  await pressButton("Save");

  expect(await screen.findByText(/paired with Pearl in 2026/)).toBeOnTheScreen();
});

it("asks before a status change ends a listing", async () => {
  preloadRecords({ animals: [buildListedAnimal()] });
  const { services } = await renderWithProviders(<ExistingAnimalEditorScreen animalId="animal-1" />);

  await pressControl("radio", "Deceased");
  await pressButton("Save");

  await expectSavedValues({ status: "deceased" });
  expect(services.confirmAction).toHaveBeenCalledWith(
    expect.objectContaining({ message: "The listing will be withdrawn." }),
  );
});
