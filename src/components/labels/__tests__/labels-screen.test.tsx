import { fireEvent, screen } from "@testing-library/react-native";

import { LabelsScreen } from "@/components/labels/labels-screen";
import type { LabelIdsByKind } from "@/hooks/labels/use-label-selection";
import { getLabelPaperStore } from "@/state/labels/label-paper-store";
import { buildAccount } from "@/test/factories/accounts";
import { buildPairWithClutch, preloadRecords } from "@/test/factories/records";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

function renderLabels(initialIds: Partial<LabelIdsByKind>) {
  preloadRecords(buildPairWithClutch());
  return renderWithProviders(<LabelsScreen initialIds={{ animals: [], eggs: [], ...initialIds }} />);
}

async function pressOption(role: "radio" | "checkbox", name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

it("adds only the search results with Select all", async () => {
  await renderLabels({});
  await pressButton("Choose animals");
  await fireEvent.changeText(screen.getByRole("searchbox"), "pearl");

  await pressButton("Select all 1");
  await pressButton("Done");

  expect(await screen.findByRole("img")).toHaveAccessibleName(/^Pearl/);
});

it("removes the label of a deselected egg", async () => {
  await renderLabels({ eggs: ["egg-1", "egg-2"] });
  await pressButton("Selected, 2 eggs");

  await pressOption("checkbox", /^26-AP-1-1/);
  await pressButton("Done");

  expect(await screen.findByRole("img")).toHaveAccessibleName(/^26-AP-1-2/);
});

it("remembers the paper", async () => {
  await renderLabels({});

  await pressButton(/^Paper/);
  await pressButton(/^DYMO 30252/);

  expect(getLabelPaperStore(buildAccount().id).getState()).toEqual({ paperId: "dymo_30252" });
});

it("resets the start position when the paper changes", async () => {
  await renderLabels({});
  await pressButton(/^Start at/);
  await pressOption("radio", /^Label 30,/);
  await pressButton("Done");

  await pressButton(/^Paper/);
  await pressButton(/^Avery L7160/);

  expect(screen.getByRole("button", { name: "Start at, Label 1" })).toBeOnTheScreen();
});

it("reports a failed print job", async () => {
  const { services } = await renderLabels({ animals: ["atlas"] });
  services.printHtml.mockRejectedValue(new Error("Printer is offline"));

  await pressButton("Print 1 label");

  expect(await screen.findByText(/couldn’t be printed/)).toBeOnTheScreen();
  expect(services.printHtml).toHaveBeenCalledTimes(1);
});
