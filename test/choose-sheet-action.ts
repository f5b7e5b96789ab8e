import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses an action of the open ActionSheet, then reports the end of its closing animation as iOS does. */
export async function chooseSheetAction(name: string | RegExp): Promise<void> {
  const modal = screen.container.queryAll((instance) => instance.type === "Modal").at(-1);
  const onDismiss = modal?.props.onDismiss;
  await fireEvent.press(screen.getByRole("button", { name }));
  await act(() => onDismiss?.());
}
