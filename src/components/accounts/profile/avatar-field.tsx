import { useController, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { isLocalPhoto } from "@/api/upload-photo";
import { PhotoImage } from "@/components/media/photo-image";
import { PhotoPickerNotice } from "@/components/media/photo-picker-notice";
import { PhotoSourceSheet } from "@/components/media/photo-source-sheet";
import { UploadOverlay } from "@/components/media/upload-overlay";
import { Button } from "@/components/ui/button";
import { HStack, VStack } from "@/components/ui/stack";
import { TextButton } from "@/components/ui/text-button";
import { radiusScale, spacingScale } from "@/constants/layout";
import type { ProfileValues } from "@/hooks/accounts/use-profile-form";
import { usePhotoPicker } from "@/hooks/media/use-photo-picker";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";

export function AvatarField({ control }: { control: Control<ProfileValues> }) {
  const {
    field: { value: photo, onChange },
  } = useController({ control, name: "avatar" });
  const sourceSheet = useDisclosure();
  const picker = usePhotoPicker(1, ([pickedPhoto]) => onChange(pickedPhoto));

  return (
    <VStack gap="md">
      <HStack gap="lg">
        <View style={styles.circle}>
          <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
          {photo && isLocalPhoto(photo) && <UploadOverlay key={photo.localPath} photo={photo} />}
        </View>
        <VStack style={styles.actions}>
          <Button
            isCompact
            variant="secondary"
            icon="camera-outline"
            label={t(photo ? "accounts.profile.changePhoto" : "media.addPhoto")}
            isPending={picker.isPicking}
            onPress={sourceSheet.onOpen}
            style={styles.button}
          />
          {photo && (
            <TextButton
              color="mutedForeground"
              label={t("accounts.profile.removePhoto")}
              onPress={() => onChange(null)}
            />
          )}
        </VStack>
      </HStack>
      <PhotoPickerNotice picker={picker} />
      <PhotoSourceSheet {...sourceSheet} picker={picker} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  circle: { width: 96, height: 96, overflow: "hidden", borderRadius: radiusScale.full },
  actions: { flexShrink: 1 },
  button: { paddingHorizontal: spacingScale.lg },
});
