import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import geckoPicture from "@/assets/sign-in-gecko.jpg";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { LightStatusBar } from "@/components/ui/light-status-bar";
import { Scrim } from "@/components/ui/scrim";
import { radiusScale, SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";

/** The picture takes the height that the tallest step leaves. */
const PANEL_HEIGHT = 400;
const MIN_HERO_HEIGHT = 280;
const SCRIM_HEIGHT = 220;
/** Room between the caret and the keyboard for the submit button. */
const CARET_CLEARANCE = 170;

export function SignInLayout({ onBack, children }: { onBack?: () => void; children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const heroHeight = Math.max(MIN_HERO_HEIGHT, useWindowDimensions().height - insets.bottom - PANEL_HEIGHT);
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <KeyboardAwareScrollView bottomOffset={CARET_CLEARANCE} bounces={false} keyboardShouldPersistTaps="handled">
        <View style={[styles.hero, { minHeight: heroHeight, paddingTop: insets.top + spacingScale.md }]}>
          <Image alt="" source={geckoPicture} contentPosition="bottom" style={StyleSheet.absoluteFill} />
          <Scrim height={SCRIM_HEIGHT} />
          {onBack && <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />}
          <View style={styles.brand}>
            <AppText role="heading" variant="screenTitle" color="photoForeground" style={styles.wordmark}>
              {t("accounts.appName")}
            </AppText>
            <AppText color="photoForeground">{t("accounts.tagline")}</AppText>
          </View>
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacingScale.sm }]}>{children}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  hero: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: radiusScale.sheet + spacingScale.lg },
  brand: { marginTop: "auto", paddingLeft: spacingScale.sm },
  wordmark: { fontSize: 44, lineHeight: 52 },
  panel: {
    gap: spacingScale.md,
    marginTop: -radiusScale.sheet,
    padding: spacingScale.xl,
    borderTopLeftRadius: radiusScale.sheet,
    borderTopRightRadius: radiusScale.sheet,
    backgroundColor: colors.background,
  },
}));
