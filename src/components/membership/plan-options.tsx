import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { SelectionMark } from "@/components/ui/selection-mark";
import { HStack } from "@/components/ui/stack";
import { TileGrid } from "@/components/ui/tile-grid";
import { Touchable } from "@/components/ui/touchable";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import type { PaidTier, Plan } from "@/services/billing";
import { joinWithCommas } from "@/utils/join-text";
import { formatPrice } from "@/utils/number-text";

interface PlanOptionsProps {
  plans: Plan[];
  selectedTier: PaidTier;
  onSelect: (tier: PaidTier) => void;
}

export function PlanOptions({ plans, selectedTier, onSelect }: PlanOptionsProps) {
  return (
    <View role="radiogroup" aria-label={t("membership.choosePlan")}>
      <TileGrid>
        {plans.map((plan) => (
          <PlanOption
            key={plan.tier}
            plan={plan}
            isSelected={plan.tier === selectedTier}
            onPress={() => onSelect(plan.tier)}
          />
        ))}
      </TileGrid>
    </View>
  );
}

function PlanOption({ plan, isSelected, onPress }: { plan: Plan; isSelected: boolean; onPress: () => void }) {
  const styles = useStyles();
  const name = t(`membership.tiers.${plan.tier}`);
  const price = formatPrice(plan.monthlyPrice, plan.currency);
  const audience = t(`membership.audiences.${plan.tier}`);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinWithCommas(name, `${price} ${t("membership.perMonth")}`, audience)}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <HStack justify="space-between">
        <AppText variant="sectionTitle">{name}</AppText>
        <SelectionMark isSelected={isSelected} />
      </HStack>
      <HStack align="baseline" style={styles.price}>
        <AppText variant="numericLarge">{price}</AppText>
        <AppText variant="caption" color="mutedForeground">
          {t("membership.perMonth")}
        </AppText>
      </HStack>
      <AppText variant="caption" color="mutedForeground">
        {audience}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexGrow: 1,
    gap: spacingScale.xs,
    padding: spacingScale.md,
    borderRadius: radiusScale.card,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.brand },
  price: { flexWrap: "wrap", columnGap: 6 },
}));
