import { Image } from "expo-image";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { isLocalPhoto, type PhotoDraft } from "@/api/upload-photo";
import footMark from "@/assets/foot-mark.png";
import { radiusScale } from "@/constants/layout";
import { createStylesHook, useColorTokens } from "@/hooks/use-color-tokens";
import { useServices } from "@/hooks/use-services";

const FADE_DURATION_MS = 180;

interface PhotoImageProps {
  /** Without a photo, the gecko foot shows on a tint. */
  photo: PhotoDraft | null | undefined;
  /** Loads the full-size file over the thumbnail, which a card has usually cached. */
  isFullSize?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fills the box that `style` sizes. Decorative: the card or button around it has the label. */
export function PhotoImage({ photo, isFullSize, style }: PhotoImageProps) {
  const styles = useStyles();
  const colors = useColorTokens();
  const { files } = useServices();

  function renderImage() {
    if (!photo)
      return <Image alt="" source={footMark} tintColor={colors.brand} contentFit="contain" style={styles.mark} />;
    if (isLocalPhoto(photo))
      return <Image alt="" source={files.getFileUri(photo.localPath)} style={StyleSheet.absoluteFill} />;
    return (
      <>
        <Image
          alt=""
          source={photo.thumbnailUrl}
          placeholder={{ thumbhash: photo.thumbhash }}
          placeholderContentFit="cover"
          recyclingKey={photo.url}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
        {isFullSize && (
          <Image
            alt=""
            source={photo.url}
            recyclingKey={photo.url}
            transition={FADE_DURATION_MS}
            style={StyleSheet.absoluteFill}
          />
        )}
      </>
    );
  }

  return (
    <View aria-hidden style={[styles.box, style]}>
      {renderImage()}
    </View>
  );
}

export function Thumbnail({ photo, size = 56 }: Pick<PhotoImageProps, "photo"> & { size?: number }) {
  return (
    <PhotoImage
      photo={photo}
      style={{ width: size, height: size, borderRadius: Math.min(radiusScale.thumbnail, size / 3.5) }}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  box: { alignItems: "center", justifyContent: "center", overflow: "hidden", backgroundColor: colors.brandTint },
  mark: { width: "42%", height: "42%", opacity: 0.35 },
}));
