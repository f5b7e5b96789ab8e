import type { PhotoDraft } from "@/api/upload-photo";
import { ActionSheet } from "@/components/ui/action-sheet";
import type { SheetState } from "@/components/ui/sheet";
import { t } from "@/i18n";

interface PhotoActionsSheetProps extends SheetState {
  photos: PhotoDraft[];
  index: number;
  onChange: (photos: PhotoDraft[]) => void;
}

export function PhotoActionsSheet({ photos, index, onChange, ...sheetState }: PhotoActionsSheetProps) {
  const otherPhotos = photos.filter((_, otherIndex) => otherIndex !== index);

  function movePhoto(targetIndex: number): void {
    onChange([
      ...otherPhotos.slice(0, targetIndex),
      ...photos.slice(index, index + 1),
      ...otherPhotos.slice(targetIndex),
    ]);
  }

  return (
    <ActionSheet
      {...sheetState}
      title={t("media.photo", { position: index + 1 })}
      actions={[
        index > 1 && { label: t("media.makeFirst"), icon: "star-outline", onPress: () => movePhoto(0) },
        index > 0 && { label: t("media.moveEarlier"), icon: "arrow-back", onPress: () => movePhoto(index - 1) },
        index < photos.length - 1 && {
          label: t("media.moveLater"),
          icon: "arrow-forward",
          onPress: () => movePhoto(index + 1),
        },
        { label: t("media.remove"), icon: "trash-outline", isDestructive: true, onPress: () => onChange(otherPhotos) },
      ]}
    />
  );
}
