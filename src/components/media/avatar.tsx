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

function getInitials(name: string): string {
  // Destructuring takes a whole code point, where `word[0]` would split a surrogate pair.
  return name
    .trim()
    .split(/\s+/, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join("")
    .toUpperCase();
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
