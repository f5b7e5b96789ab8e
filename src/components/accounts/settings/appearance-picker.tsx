import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { SelectionMark } from "@/components/ui/selection-mark";
import { HStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { colorTokens, type ColorSchemeName } from "@/constants/colors";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import type { AppearancePreference } from "@/services/types";
import { usePreferencesStore } from "@/state/preferences-store";

const OPTIONS: { appearance: AppearancePreference; schemes: ColorSchemeName[] }[] = [
  { appearance: "system", schemes: ["light", "dark"] },
  { appearance: "light", schemes: ["light"] },
  { appearance: "dark", schemes: ["dark"] },
];

export function AppearancePicker() {
  const styles = useStyles();
  const selectedAppearance = usePreferencesStore((state) => state.appearance);
  return (
    <HStack role="radiogroup" aria-label={t("accounts.display.appearance")} gap="md" align="flex-start">
      {OPTIONS.map(({ appearance, schemes }) => {
        const isSelected = appearance === selectedAppearance;
        return (
          <Touchable
            key={appearance}
            role="radio"
            aria-checked={isSelected}
            onPress={() => usePreferencesStore.setState({ appearance })}
            style={styles.option}
          >
            <View style={[styles.frame, isSelected && styles.selectedFrame]}>
              {schemes.map((scheme) => (
                <SchemePreview key={scheme} scheme={scheme} />
              ))}
            </View>
            <AppText variant="control" align="center">
              {t(`accounts.display.appearances.${appearance}`)}
            </AppText>
            <SelectionMark isSelected={isSelected} />
          </Touchable>
        );
      })}
    </HStack>
  );
}

function SchemePreview({ scheme }: { scheme: ColorSchemeName }) {
  const styles = useStyles();
  const colors = colorTokens[scheme];
  return (
    <View style={[styles.preview, { backgroundColor: colors.background }]}>
      <View style={[styles.previewTitle, { backgroundColor: colors.foreground }]} />
      <View style={[styles.previewCard, { backgroundColor: colors.brandTint }]} />
      <View style={[styles.previewCard, { backgroundColor: colors.accentTint }]} />
      <View style={[styles.previewButton, { backgroundColor: colors.brand }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: { flex: 1, alignItems: "center", gap: spacingScale.sm },
  frame: {
    alignSelf: "stretch",
    flexDirection: "row",
    height: 132,
    overflow: "hidden",
    borderRadius: radiusScale.thumbnail,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  selectedFrame: { borderColor: colors.brand },
  preview: { flex: 1, gap: 6, padding: spacingScale.sm },
  previewTitle: { width: "60%", height: 7, marginVertical: 2, borderRadius: radiusScale.full },
  previewCard: { flex: 1, borderRadius: 7 },
  previewButton: { height: 12, borderRadius: radiusScale.full },
}));
