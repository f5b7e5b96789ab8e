import { View } from "react-native";

import { isLocalPhoto, type PhotoDraft } from "@/api/upload-photo";
import { PhotoImage } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { radiusScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import type { ThreadMessage } from "@/utils/chat/thread-messages";

const PHOTO_WIDTH = 208;
const MIN_PHOTO_ASPECT_RATIO = 3 / 4;
const MAX_PHOTO_ASPECT_RATIO = 16 / 9;
const TAIL_RADIUS = 6;

function getAspectRatio(photo: PhotoDraft): number {
  if (isLocalPhoto(photo)) return 1;
  return Math.min(Math.max(photo.width / photo.height, MIN_PHOTO_ASPECT_RATIO), MAX_PHOTO_ASPECT_RATIO);
}

export function MessageBubble({ message: { text, photo, status }, isOwn }: { message: ThreadMessage; isOwn: boolean }) {
  const styles = useStyles();
  const deliveryStyle = status !== "delivered" && styles.undelivered;
  return (
    <>
      {photo && (
        <PhotoImage photo={photo} style={[styles.photo, { aspectRatio: getAspectRatio(photo) }, deliveryStyle]} />
      )}
      {text ? (
        <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.peerBubble, deliveryStyle]}>
          <AppText color={isOwn ? "brandForeground" : "foreground"}>{text}</AppText>
        </View>
      ) : null}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  photo: { width: PHOTO_WIDTH, borderRadius: radiusScale.card },
  bubble: {
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radiusScale.card,
    borderWidth: 1,
  },
  ownBubble: { borderBottomRightRadius: TAIL_RADIUS, borderColor: colors.brand, backgroundColor: colors.brand },
  peerBubble: { borderBottomLeftRadius: TAIL_RADIUS, borderColor: colors.outline, backgroundColor: colors.card },
  undelivered: { opacity: 0.78 },
}));
