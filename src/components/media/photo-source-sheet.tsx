import { ActionSheet } from "@/components/ui/action-sheet";
import type { SheetState } from "@/components/ui/sheet";
import type { PhotoPicker } from "@/hooks/media/use-photo-picker";
import { t } from "@/i18n";

export function PhotoSourceSheet({ picker, ...sheetState }: SheetState & { picker: PhotoPicker }) {
  return (
    <ActionSheet
      {...sheetState}
      title={t("media.addPhoto")}
      actions={[
        { label: t("media.takePhoto"), icon: "camera-outline", onPress: () => picker.pickPhotos("camera") },
        { label: t("media.chooseFromLibrary"), icon: "images-outline", onPress: () => picker.pickPhotos("library") },
      ]}
    />
  );
}
