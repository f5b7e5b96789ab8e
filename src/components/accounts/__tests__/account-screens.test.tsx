import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { AccountSection } from "@/components/accounts/me-sections";
import { ProfileEditorScreen } from "@/components/accounts/profile/profile-editor-screen";
import { PasswordScreen } from "@/components/accounts/settings/password-screen";
import { Button } from "@/components/ui/button";
import { useAccountRefresh, useOptionalAccount } from "@/hooks/accounts/use-account";
import { useRecordActions } from "@/hooks/breeding/use-record-actions";
import { createDraftStorage } from "@/state/form-drafts";
import { listUserStorageKeys } from "@/state/storage";
import { buildAccount } from "@/test/factories/accounts";
import { buildAnimal, preloadRecords } from "@/test/factories/records";
import { createErrorResponse } from "@/test/fake-api";
import { renderWithProviders } from "@/test/render";

function pressButton(name: string | RegExp): Promise<void> {
  return fireEvent.press(screen.getByRole("button", { name }));
}

describe("sign-out", () => {
  function RenameAnimalButton() {
    const { updateAnimal } = useRecordActions();
    return <Button label="Rename" onPress={() => updateAnimal(buildAnimal().id, { name: "Opal" })} />;
  }

  function SignedInControls() {
    return (
      useOptionalAccount() && (
        <>
          <RenameAnimalButton />
          <AccountSection />
        </>
      )
    );
  }

  it("revokes the token on the server", async () => {
    const { requests } = await renderWithProviders(<SignedInControls />);

    await pressButton(/^Sign out/);

    await waitFor(() => expect(requests.map(({ route }) => route)).toContain("POST /auth/sign-out"));
  });

  it("deletes the token while offline", async () => {
    const routes = { "POST /auth/sign-out": () => Promise.reject(new TypeError("Network request failed")) };
    const { services } = await renderWithProviders(<SignedInControls />, { routes });

    await pressButton(/^Sign out/);

    expect(services.tokenStore.deleteToken).toHaveBeenCalled();
  });

  it("deletes the user's drafts with their photos", async () => {
    const localPath = "photos/user-1/draft.jpg";
    createDraftStorage("user-1", "profile").writeDraft({ avatar: { localPath } });
    const { services } = await renderWithProviders(<SignedInControls />);
    services.files.listFilePaths.mockReturnValue([localPath]);

    await pressButton(/^Sign out/);

    expect(listUserStorageKeys("user-1")).toEqual([]);
    expect(services.files.deleteFile).toHaveBeenCalledWith(localPath);
  });

  it("warns about unsynced edits", async () => {
    preloadRecords({ animals: [buildAnimal()] });
    const { services } = await renderWithProviders(<SignedInControls />);
    await pressButton("Rename");

    await pressButton(/^Sign out/);

    expect(services.confirmAction).toHaveBeenCalledWith(expect.objectContaining({ title: "1 edit hasn’t synced" }));
  });
});

describe("profile editor", () => {
  it("explains what turning the breeder role off hides", async () => {
    await renderWithProviders(<ProfileEditorScreen />);

    await fireEvent(screen.getByRole("switch", { name: "I am a breeder" }), "valueChange", false);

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
});

it("shows a wrong current password under its field", async () => {
  const response = createErrorResponse(422, "wrong_password", { currentPassword: "wrong_password" });
  await renderWithProviders(<PasswordScreen />, { routes: { "PUT /me/password": response } });

  await fireEvent.changeText(screen.getByLabelText("Current password"), "wrong");
  await fireEvent.changeText(screen.getByLabelText("New password"), "lilly white axanthic");
  await pressButton("Save password");

  expect(await screen.findByRole("alert")).toHaveTextContent("That isn’t your current password.");
});

it("sends the device's time zone when the account has another", async () => {
  function AccountRefresh() {
    useAccountRefresh();
    return null;
  }

  const { requests } = await renderWithProviders(<AccountRefresh />, { account: buildAccount({ timeZone: "UTC" }) });

  const expectedRequest = { route: "PATCH /me", body: { timeZone: "America/Los_Angeles" } };
  await waitFor(() => expect(requests).toContainEqual(expect.objectContaining(expectedRequest)));
});
