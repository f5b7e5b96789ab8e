import { useIsMutating, useMutation } from "@tanstack/react-query";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from "expo-image-picker";

import type { LocalPhoto } from "@/api/upload-photo";
import { useAccount } from "@/hooks/accounts/use-account";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { storeLocalPhoto } from "@/state/media/local-photos";
import { showErrorToast } from "@/state/toast";

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const PICK_MUTATION_KEY = ["pickPhotos"];

type PhotoSource = "camera" | "library";

interface PickResult {
  photos: LocalPhoto[];
  /** One message for each file that was left out. */
  problems: string[];
  isCameraDenied: boolean;
}

const EMPTY_RESULT: PickResult = { photos: [], problems: [], isCameraDenied: false };

export interface PhotoPicker extends Omit<PickResult, "photos"> {
  pickPhotos: (source: PhotoSource) => void;
  isPicking: boolean;
}

/** Picks up to `maxCount` photos, and passes the usable ones to `onPicked`. */
export function usePhotoPicker(maxCount: number, onPicked: (photos: LocalPhoto[]) => void): PhotoPicker {
  const { files } = useServices();
  const account = useAccount();

  /** Resolves to the stored photo, or to the text of its problem. */
  async function storeAsset(asset: ImagePickerAsset, source: PhotoSource): Promise<LocalPhoto | string> {
    // The user cannot make the camera's file smaller, and only its downscaled copy is uploaded.
    if (source === "library" && (asset.fileSize ?? 0) > MAX_PHOTO_BYTES) return t("media.tooLarge");
    return storeLocalPhoto(files, account.id, asset.uri).catch(() => t("media.unreadable"));
  }

  async function pickFromSource(source: PhotoSource): Promise<PickResult> {
    // The system's library picker runs outside the app and needs no permission.
    if (source === "camera" && !(await requestCameraPermissionsAsync()).granted)
      return { ...EMPTY_RESULT, isCameraDenied: true };
    const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });

    const photos: LocalPhoto[] = [];
    const problems: string[] = [];
    // One at a time, because a decoded photo can take 200 MB.
    for (const asset of assets ?? []) {
      const outcome = photos.length < maxCount ? await storeAsset(asset, source) : t("media.overLimit");
      if (typeof outcome !== "string") photos.push(outcome);
      else
        problems.push(asset.fileName ? t("media.namedProblem", { name: asset.fileName, problem: outcome }) : outcome);
    }
    return { photos, problems, isCameraDenied: false };
  }

  const mutation = useMutation({
    mutationKey: PICK_MUTATION_KEY,
    mutationFn: pickFromSource,
    onSuccess: ({ photos }) => {
      if (photos.length > 0) onPicked(photos);
    },
    onError: showErrorToast,
  });
  const { problems, isCameraDenied } = mutation.data ?? EMPTY_RESULT;
  return { pickPhotos: mutation.mutate, isPicking: mutation.isPending, problems, isCameraDenied };
}

/** Returns whether picked photos are still being downscaled. A save during that time would leave them out. */
export function useIsPickingPhotos(): boolean {
  return useIsMutating({ mutationKey: PICK_MUTATION_KEY }) > 0;
}
