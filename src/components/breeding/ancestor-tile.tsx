import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { PhotoImage } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Scrim } from "@/components/ui/scrim";
import { HStack, VStack } from "@/components/ui/stack";
import { MIN_TOUCH_SIZE, radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import type { PedigreeAncestor } from "@/utils/breeding/pedigree";
import { joinWithCommas } from "@/utils/join-text";

export function AncestorTile({ ancestor: { role, generation, name, animal } }: { ancestor: PedigreeAncestor }) {
  const styles = useStyles();
  const photo = animal?.photos[0];
  const displayName = name ?? t("breeding.unknown");
  const roleName = t(`breeding.pedigree.${generation}.${role.name}`);
  const isParent = generation === "parent";
  const morphText = isParent ? animal?.morphs.join(", ") : undefined;
  const plainColor = animal ? "foreground" : "mutedForeground";
  const color = photo ? "photoForeground" : plainColor;
  const roleColor = photo ? "photoForeground" : role.sex;

  return (
    <Card
      accessibilityLabel={joinWithCommas(roleName, displayName, morphText)}
      onPress={animal && (() => router.navigate(`/animals/${animal.id}`))}
      style={[styles.tile, animal && styles.linkedTile, name === null && styles.unknownTile]}
    >
      {photo && <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />}
      {photo && <Scrim height={isParent ? 120 : 52} />}
      <VStack style={styles.text}>
        {isParent && (
          <AppText variant="overline" color={roleColor}>
            {roleName}
          </AppText>
        )}
        <HStack gap="xs">
          {!isParent && <Icon name={role.sex} size={13} color={roleColor} />}
          <AppText
            variant={generation === "greatGrandparent" ? "badge" : "control"}
            color={color}
            numberOfLines={2}
            style={styles.name}
          >
            {displayName}
          </AppText>
        </HStack>
        {morphText ? (
          <AppText variant="caption" color={color} numberOfLines={1}>
            {morphText}
          </AppText>
        ) : null}
      </VStack>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    justifyContent: "flex-end",
    overflow: "hidden",
    minHeight: MIN_TOUCH_SIZE + spacingScale.sm,
    padding: 0,
    borderRadius: radiusScale.thumbnail,
  },
  linkedTile: { borderWidth: 0, backgroundColor: colors.brandTint },
  unknownTile: { borderStyle: "dashed", backgroundColor: colors.background },
  text: { paddingHorizontal: spacingScale.sm, paddingVertical: 6 },
  name: { flex: 1 },
}));
