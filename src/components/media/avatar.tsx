import { View } from "react-native";

import type { PhotoDraft } from "@/api/upload-photo";
import { PhotoImage } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { radiusScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";

interface AvatarProps {
  name: string;
  photo: PhotoDraft | null | undefined;
  size?: number;
}

/** Skips punctuation and emoji, unless `name` has no letter or digit. */
function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  const [firstCodePoint = ""] = name.trim();
  return initials.slice(0, 2).join("").toUpperCase() || firstCodePoint;
}

export function Avatar({ name, photo, size = 40 }: AvatarProps) {
  const styles = useStyles();
  const circle = [styles.circle, { width: size, height: size }];
  if (photo) return <PhotoImage photo={photo} style={circle} />;
  return (
    <View aria-hidden style={circle}>
      <AppText
        variant="emphasis"
        color="brand"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radiusScale.full,
    backgroundColor: colors.brandTint,
  },
}));
