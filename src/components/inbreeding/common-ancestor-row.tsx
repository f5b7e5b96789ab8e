import { router } from "expo-router";
import { StyleSheet } from "react-native";

import type { CommonAncestor } from "@/api/schema";
import { SexIcon } from "@/components/catalog/sex-icon";
import { Thumbnail } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { HStack, VStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { spacingScale } from "@/constants/layout";
import { t } from "@/i18n";
import { formatCoefficientPercentage, formatDepths } from "@/utils/inbreeding/inbreeding-text";
import type { AnimalPair } from "@/utils/inbreeding/kinship";
import { joinWithCommas } from "@/utils/join-text";

export function CommonAncestorRow({ ancestor, pair }: { ancestor: CommonAncestor; pair: AnimalPair }) {
  const name = ancestor.isDeleted ? t("breeding.deletedAnimal") : ancestor.name;
  const firstDepths = formatDepths(ancestor.firstDepths, pair.first.name);
  const secondDepths = formatDepths(ancestor.secondDepths, pair.second.name);
  const percentage = formatCoefficientPercentage(ancestor.share);

  return (
    <Touchable
      aria-label={joinWithCommas(name, firstDepths, secondDepths, t("inbreeding.share", { percentage }))}
      disabled={ancestor.isDeleted}
      onPress={() => router.navigate(`/animals/${ancestor.id}`)}
      style={styles.row}
    >
      <Thumbnail photo={ancestor.photo} size={64} />
      <VStack isFlexible>
        <HStack gap="xs">
          <AppText variant="emphasis" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <SexIcon sex={ancestor.sex} />
        </HStack>
        <AppText variant="caption" color="mutedForeground" numberOfLines={2}>
          {firstDepths}
        </AppText>
        <AppText variant="caption" color="mutedForeground" numberOfLines={2}>
          {secondDepths}
        </AppText>
      </VStack>
      <AppText variant="numeric">{percentage}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacingScale.md, paddingVertical: spacingScale.md },
  name: { flexShrink: 1 },
});
