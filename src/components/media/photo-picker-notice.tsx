import { Notice } from "@/components/ui/notice";
import type { PhotoPicker } from "@/hooks/media/use-photo-picker";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";

/** What went wrong in the last pick, if anything. */
export function PhotoPickerNotice({ picker }: { picker: PhotoPicker }) {
  const { openSystemSettings } = useServices();
  if (picker.isCameraDenied) {
    return (
      <Notice
        icon="camera-outline"
        text={t("media.cameraDenied")}
        action={{ label: t("common.openSettings"), onPress: openSystemSettings }}
      />
    );
  }
  return picker.problems.length > 0 && <Notice tone="destructive" text={picker.problems.join("\n")} />;
}
