import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Keyboard } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useDisclosure } from "@/hooks/use-disclosure";
import { renderWithProviders } from "@/test/render";

function ScreenWithSheet() {
  const sheet = useDisclosure();
  return (
    <>
      <Button label="Open" onPress={sheet.onOpen} />
      <Sheet {...sheet} title="Filters">
        <AppText>Morph</AppText>
      </Sheet>
    </>
  );
}

async function openSheet(): Promise<void> {
  await renderWithProviders(<ScreenWithSheet />);
  await fireEvent.press(screen.getByRole("button", { name: "Open" }));
  await screen.findByText("Filters");
}

it("closes when a link opens another screen", async () => {
  await openSheet();

  await act(() => router.navigate("/chats/user-2"));

  expect(screen.queryByText("Filters", { includeHiddenElements: true })).toBeNull();
});

it("dismisses the keyboard of the screen behind it", async () => {
  jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await openSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
