import { View } from "react-native";

import { EggIllustration } from "@/components/season/egg-illustration";
import { AppText } from "@/components/ui/app-text";
import { VStack } from "@/components/ui/stack";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import type { IsoDate } from "@/utils/calendar-date";
import { formatDate } from "@/utils/date-text";

export function ExpectedHatchBanner({ expectedHatch }: { expectedHatch: IsoDate | null }) {
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" style={styles.banner}>
      <EggIllustration width={46} />
      <VStack gap="xs" isFlexible>
        <AppText variant="overline" color="mutedForeground">
          {t("season.clutch.expectedHatch")}
        </AppText>
        <AppText variant="sectionTitle">
          {expectedHatch ? formatDate(expectedHatch, "long") : t("season.noValue")}
        </AppText>
      </VStack>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
    borderRadius: radiusScale.card,
    backgroundColor: colors.brandTint,
  },
}));
