import { View } from "react-native";

import { getErrorText } from "@/api/error-text";
import type { LocalPhoto } from "@/api/upload-photo";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { spacingScale } from "@/constants/layout";
import { usePhotoUpload } from "@/hooks/media/use-photo-upload";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import { joinWithCommas } from "@/utils/join-text";

/** Uploads `photo`, and covers its tile with the progress or with Retry until that has succeeded. */
export function UploadOverlay({ photo }: { photo: LocalPhoto }) {
  const styles = useStyles();
  const { isUploaded, error, fraction, retryUpload } = usePhotoUpload(photo);
  if (isUploaded) return null;
  return (
    <View style={[styles.overlay, error && styles.failedOverlay]}>
      {error ? (
        <IconButton
          icon="refresh"
          color="destructive"
          label={joinWithCommas(t("media.retryUpload"), getErrorText(error))}
          onPress={retryUpload}
        />
      ) : (
        <ProgressBar label={t("media.uploading")} fraction={fraction} color="accent" />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    position: "absolute",
    inset: 0,
    justifyContent: "center",
    padding: spacingScale.md,
    backgroundColor: colors.backdrop,
    pointerEvents: "box-none",
  },
  failedOverlay: { alignItems: "center" },
}));
