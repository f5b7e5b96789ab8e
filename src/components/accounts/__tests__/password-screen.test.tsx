import { fireEvent, screen } from "@testing-library/react-native";

import { PasswordScreen } from "@/components/accounts/settings/password-screen";
import { createErrorResponse } from "@/test/fake-api";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

it("shows a wrong current password under its field", async () => {
  const response = createErrorResponse(422, "wrong_password", { currentPassword: "wrong_password" });
  await renderWithProviders(<PasswordScreen />, { routes: { "PUT /me/password": response } });

  await fireEvent.changeText(screen.getByLabelText("Current password"), "wrong");
  await fireEvent.changeText(screen.getByLabelText("New password"), "lilly white axanthic");
  await pressButton("Save password");

  expect(await screen.findByRole("alert")).toHaveTextContent("That isn’t your current password.");
});
