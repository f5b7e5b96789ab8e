import { View } from "react-native";

import type { Sex } from "@/api/schema";
import type { PhotoDraft } from "@/api/upload-photo";
import { PhotoImage } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { Scrim } from "@/components/ui/scrim";
import { HStack } from "@/components/ui/stack";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";

interface AnimalPortraitProps {
  name: string;
  sex: Sex;
  photo: PhotoDraft | undefined;
  aspectRatio?: number;
}

export function AnimalPortrait({ name, sex, photo, aspectRatio = 1 }: AnimalPortraitProps) {
  const styles = useStyles();
  const textColor = photo ? "photoForeground" : "foreground";
  return (
    <View style={styles.frame}>
      <PhotoImage photo={photo} style={{ aspectRatio }} />
      {photo && <Scrim height="45%" />}
      <HStack gap="xs" style={styles.nameLine}>
        <AppText variant="cardTitle" color={textColor} numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        {sex !== "unsexed" && <Icon name={sex} size={15} color={textColor} />}
      </HStack>
    </View>
  );
}

interface PortraitPlaceholderProps {
  icon: IconName;
  prompt: string;
  isInvalid?: boolean;
}

/** Takes the place of a portrait until an animal is chosen. */
export function PortraitPlaceholder({ icon, prompt, isInvalid }: PortraitPlaceholderProps) {
  const styles = useStyles();
  return (
    <View style={[styles.placeholder, isInvalid && styles.invalidPlaceholder]}>
      <IconCircle icon={icon} size={56} />
      <AppText variant="control" color="brand" align="center">
        {prompt}
      </AppText>
    </View>
  );
}

/** Shows in a portrait's corner that a tap chooses another animal. */
export function PortraitChangeMark() {
  const styles = useStyles();
  return (
    <View style={styles.changeMark}>
      <IconCircle icon="swap-horizontal" size={30} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { overflow: "hidden", borderRadius: radiusScale.input },
  nameLine: { position: "absolute", left: spacingScale.md, right: spacingScale.md, bottom: spacingScale.sm },
  name: { flexShrink: 1, fontSize: 18, lineHeight: 24 },
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacingScale.sm,
    aspectRatio: 1,
    padding: spacingScale.sm,
    borderRadius: radiusScale.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalidPlaceholder: { borderColor: colors.destructive },
  changeMark: { position: "absolute", top: spacingScale.sm, right: spacingScale.sm },
}));
