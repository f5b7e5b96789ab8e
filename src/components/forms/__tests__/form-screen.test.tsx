import { fireEvent, screen } from "@testing-library/react-native";
import { z } from "zod";

import { ApiError } from "@/api/api-error";
import { FormScreen } from "@/components/forms/form-screen";
import { TextField } from "@/components/forms/text-field";
import { useEditorForm } from "@/hooks/forms/use-editor-form";
import { buildAccount } from "@/test/factories/accounts";
import { renderWithProviders, type RenderOptions } from "@/test/render";

const schema = z.object({ name: z.string().min(1, "Enter a name.") });

function NameEditor({ saveValues }: { saveValues: () => Promise<void> }) {
  const editor = useEditorForm({ draftName: "name", schema, defaultValues: { name: "" }, saveValues });
  return (
    <FormScreen title="Rename" submitLabel="Save" editor={editor}>
      <TextField control={editor.form.control} name="name" label="Name" />
    </FormScreen>
  );
}

function renderEditor(saveValues = jest.fn(), options?: RenderOptions) {
  return renderWithProviders(<NameEditor saveValues={saveValues} />, options);
}

async function submitName(name: string) {
  await fireEvent.changeText(screen.getByLabelText("Name"), name);
  await fireEvent.press(screen.getByRole("button", { name: "Save" }));
}

function createFailingSave(code: string, fields?: Record<string, string>) {
  return jest.fn().mockRejectedValue(new ApiError(422, { code, message: code, fields }));
}

it("shows a validation error", async () => {
  await renderEditor();

  await submitName("");

  expect(await screen.findByRole("alert")).toHaveTextContent("Enter a name.");
});

it("ignores a second press while saving", async () => {
  const saveValues = jest.fn().mockReturnValue(new Promise(() => undefined));
  await renderEditor(saveValues);

  await submitName("Pearl");
  await submitName("Pearl");

  expect(saveValues).toHaveBeenCalledTimes(1);
});

it("translates the error code of a failed save", async () => {
  await renderEditor(createFailingSave("network_error"));

  await submitName("Pearl");

  expect(await screen.findByText(/We can’t reach Lamella/)).toBeOnTheScreen();
});

it("restores the draft of a failed save after a restart", async () => {
  const { view } = await renderEditor(createFailingSave("network_error"));
  await submitName("Pearl");
  await view.unmount();

  await renderEditor();

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Pearl");
});

it("does not show a draft to another user", async () => {
  const { view } = await renderEditor();
  await fireEvent.changeText(screen.getByLabelText("Name"), "Pearl");
  await view.unmount();

  await renderEditor(jest.fn(), { account: buildAccount({ id: "user-2" }) });

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
});

it("deletes the draft after a successful save", async () => {
  const { view } = await renderEditor();
  await submitName("Pearl");
  await view.unmount();

  await renderEditor();

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
});
