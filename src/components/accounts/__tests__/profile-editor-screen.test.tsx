import { fireEvent, screen } from "@testing-library/react-native";

import { ProfileEditorScreen } from "@/components/accounts/profile/profile-editor-screen";
import { buildAccount } from "@/test/factories/accounts";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";
import { setToggle } from "@/test/toggles";

it("explains what turning the breeder role off hides", async () => {
  await renderWithProviders(<ProfileEditorScreen />);

  await setToggle("I am a breeder", false);

  expect(screen.getByText("Your shop will be hidden")).toBeOnTheScreen();
});

it("sends only the changed fields, and a blank shop name as null", async () => {
  const { requests } = await renderWithProviders(<ProfileEditorScreen />, {
    routes: { "PATCH /me": buildAccount() },
  });

  await fireEvent.changeText(screen.getByLabelText("Shop name"), " ");
  await pressButton("Save");
  await screen.findByText("Your profile is saved.");

  expect(requests.find(({ route }) => route === "PATCH /me")?.body).toEqual({ shopName: null });
});
