import { fireEvent, screen } from "@testing-library/react-native";

// Testing Library knows the switch role only of iOS's native component, so these find a switch by its label.

export async function setToggle(label: string, value: boolean): Promise<void> {
  await fireEvent(await screen.findByLabelText(label), "valueChange", value);
}

export function getToggleValue(label: string): boolean {
  const { value: iosValue, on: androidValue } = screen.getByLabelText(label).props;
  return iosValue ?? androidValue;
}
