import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tier, TierDescription, TierLimits } from "@/api/schema";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { RowGroup } from "@/components/ui/row-group";
import { spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import { joinWithCommas } from "@/utils/join-text";
import { formatNumber } from "@/utils/number-text";

/** A maximum, null for unlimited, or whether the feature is included. */
type Allowance = number | null | boolean;

const FEATURES = [
  { name: "animals", getAllowance: (limits) => limits.maxAnimals },
  { name: "listings", getAllowance: (limits) => limits.maxActiveListings },
  { name: "labels", getAllowance: () => true },
  { name: "inbreeding", getAllowance: (limits) => limits.hasInbreedingCheck },
  { name: "export", getAllowance: (limits) => limits.hasCsvExport },
] as const satisfies { name: string; getAllowance: (limits: TierLimits) => Allowance }[];

function describeAllowance(allowance: Allowance): string {
  if (allowance === null) return t("membership.unlimited");
  if (typeof allowance === "number") return formatNumber(allowance);
  return t(allowance ? "membership.included" : "membership.notIncluded");
}

export function TierTable({ tiers, selectedTier }: { tiers: TierDescription[]; selectedTier: Tier }) {
  const styles = useStyles();

  function renderCells(renderContent: (description: TierDescription) => ReactNode): ReactNode {
    return tiers.map((description) => (
      <View key={description.tier} style={[styles.cell, description.tier === selectedTier && styles.selectedCell]}>
        {renderContent(description)}
      </View>
    ));
  }

  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {renderCells(({ tier }) => (
          <AppText variant="cardTitle" numberOfLines={1} adjustsFontSizeToFit>
            {t(`membership.tiers.${tier}`)}
          </AppText>
        ))}
      </View>
      {FEATURES.map(({ name, getAllowance }) => {
        const label = t(`membership.features.${name}`);
        const cellTexts = tiers.map(
          ({ tier, limits }) => `${t(`membership.tiers.${tier}`)}: ${describeAllowance(getAllowance(limits))}`,
        );
        return (
          <View key={name} accessible role="group" aria-label={joinWithCommas(label, ...cellTexts)} style={styles.row}>
            <AppText variant="control" style={styles.label}>
              {label}
            </AppText>
            {renderCells(({ limits }) => (
              <AllowanceMark allowance={getAllowance(limits)} />
            ))}
          </View>
        );
      })}
    </RowGroup>
  );
}

function AllowanceMark({ allowance }: { allowance: Allowance }) {
  if (allowance === null) return <Icon name="infinite" size={22} />;
  if (typeof allowance === "number")
    return (
      <AppText variant="numeric" numberOfLines={1} adjustsFontSizeToFit>
        {formatNumber(allowance)}
      </AppText>
    );
  return allowance ? <Icon name="checkmark-circle" color="brand" /> : <Icon name="remove" color="mutedForeground" />;
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", minHeight: 44 },
  label: { flex: 1, alignSelf: "center", paddingVertical: spacingScale.xs },
  cell: { width: "19%", alignItems: "center", justifyContent: "center" },
  selectedCell: { backgroundColor: colors.brandTint },
}));
