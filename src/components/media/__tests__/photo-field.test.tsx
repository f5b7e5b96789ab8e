import { fireEvent, screen } from "@testing-library/react-native";
import { requestCameraPermissionsAsync } from "expo-image-picker";
import { useForm } from "react-hook-form";

import type { PhotoDraft } from "@/api/upload-photo";
import { PhotoField } from "@/components/media/photo-field";
import { chooseSheetAction } from "@/test/choose-sheet-action";
import { createErrorResponse } from "@/test/fake-api";
import { renderWithProviders } from "@/test/render";

jest.mock("expo-image-picker", () => ({ requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })) }));

function PhotoForm({ photos = [] }: { photos?: PhotoDraft[] }) {
  const { control } = useForm<{ photos: PhotoDraft[] }>({ defaultValues: { photos } });
  return <PhotoField control={control} name="photos" maxCount={2} />;
}

it("does not ask for the camera before the user chooses it", async () => {
  await renderWithProviders(<PhotoForm />);

  await fireEvent.press(screen.getByRole("button", { name: "Add photo" }));

  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it("leads to the system settings when the camera is denied", async () => {
  const { services } = await renderWithProviders(<PhotoForm />);
  await fireEvent.press(screen.getByRole("button", { name: "Add photo" }));
  await chooseSheetAction("Take a photo");

  await fireEvent.press(await screen.findByRole("button", { name: "Open Settings" }));

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

it("uploads a photo again on Retry", async () => {
  const { requests } = await renderWithProviders(<PhotoForm photos={[{ localPath: "photos/1.jpg" }]} />, {
    routes: { "POST /media": () => createErrorResponse(503, "media_storage_unavailable") },
  });

  await fireEvent.press(await screen.findByRole("button", { name: /^Retry upload/ }));

  expect(requests.filter(({ route }) => route === "POST /media")).toHaveLength(2);
});
