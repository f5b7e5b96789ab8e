import { waitFor } from "@testing-library/react-native";

import { AccountSection } from "@/components/accounts/me-sections";
import { Button } from "@/components/ui/button";
import { useOptionalAccount } from "@/hooks/accounts/use-account";
import { useRecordActions } from "@/hooks/breeding/use-record-actions";
import { createDraftStorage } from "@/state/form-drafts";
import { listUserStorageKeys } from "@/state/storage";
import { buildAnimal, preloadRecords } from "@/test/factories/records";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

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
