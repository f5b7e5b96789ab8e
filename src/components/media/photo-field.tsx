import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { ActivityIndicator, View } from "react-native";

import { getPhotoKey, isLocalPhoto, type PhotoDraft } from "@/api/upload-photo";
import { FieldFrame, type FieldBinding } from "@/components/forms/field-frame";
import { PhotoActionsSheet } from "@/components/media/photo-actions-sheet";
import { PhotoImage } from "@/components/media/photo-image";
import { PhotoPickerNotice } from "@/components/media/photo-picker-notice";
import { PhotoSourceSheet } from "@/components/media/photo-source-sheet";
import { UploadOverlay } from "@/components/media/upload-overlay";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { VStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { LARGE_FONT_SCALE, radiusScale, spacingScale } from "@/constants/layout";
import { usePhotoPicker } from "@/hooks/media/use-photo-picker";
import { createStylesHook, useColorTokens } from "@/hooks/use-color-tokens";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";
import { useConnectionStore } from "@/state/connection-store";

interface PhotoFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output, PhotoDraft[]> {
  label?: string;
  hint?: string;
  maxCount: number;
  shape?: "square" | "wide";
  /** The form saves to a queue that uploads later, so an upload that fails offline is no error. */
  isSavedOffline?: boolean;
}

/** The photo picker of every form. A save passes each photo of the value to `useResolvePhoto`. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  maxCount,
  shape = "square",
  isSavedOffline,
}: PhotoFieldProps<Values, Output>) {
  const styles = useStyles();
  const colors = useColorTokens();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const photos: PhotoDraft[] = value;
  const picker = usePhotoPicker(maxCount - photos.length, (pickedPhotos) => onChange([...photos, ...pickedPhotos]));
  const sourceSheet = useDisclosure();
  const actionsSheet = useDisclosure();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const isUploadDeferred = useConnectionStore((state) => isSavedOffline && !state.isOnline);

  function openActions(index: number): void {
    setSelectedIndex(index);
    actionsSheet.onOpen();
  }

  return (
    <FieldFrame ref={ref} label={label} hint={hint} errorText={fieldState.error?.message}>
      <VStack gap="sm">
        <View style={styles.tiles}>
          {photos.map((photo, index) => (
            <View key={getPhotoKey(photo)} style={[styles.tile, styles[shape]]}>
              <Touchable
                aria-label={t("media.photo", { position: index + 1 })}
                onPress={() => openActions(index)}
                style={styles.fill}
              >
                <PhotoImage photo={photo} isFullSize={shape === "wide"} style={styles.fill} />
              </Touchable>
              {index === 0 && photos.length > 1 && (
                <View style={styles.coverBadge}>
                  <Badge label={t("media.cover")} />
                </View>
              )}
              {isLocalPhoto(photo) && !isUploadDeferred && <UploadOverlay photo={photo} />}
            </View>
          ))}
          {photos.length < maxCount && (
            <Touchable
              aria-label={t("media.addPhoto")}
              onPress={sourceSheet.onOpen}
              style={[styles.tile, styles[shape], styles.addTile]}
            >
              {picker.isPicking ? (
                <ActivityIndicator color={colors.brand} />
              ) : (
                <Icon name="camera-outline" size={24} color="brand" />
              )}
              <AppText variant="badge" color="brand" align="center" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
                {t("media.addPhoto")}
              </AppText>
            </Touchable>
          )}
        </View>
        <PhotoPickerNotice picker={picker} />
      </VStack>
      <PhotoSourceSheet {...sourceSheet} picker={picker} />
      <PhotoActionsSheet {...actionsSheet} photos={photos} index={selectedIndex} onChange={onChange} />
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacingScale.sm },
  tile: { overflow: "hidden" },
  square: { width: 83, height: 83, borderRadius: radiusScale.thumbnail },
  wide: { width: "100%", aspectRatio: 16 / 9, borderRadius: radiusScale.card },
  fill: { flex: 1 },
  addTile: { alignItems: "center", justifyContent: "center", gap: spacingScale.xs, backgroundColor: colors.brandTint },
  coverBadge: { position: "absolute", top: spacingScale.xs, left: spacingScale.xs, pointerEvents: "none" },
}));
