import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { ConnectionBanner } from "@/components/ui/connection-banner";
import { IconButton } from "@/components/ui/icon-button";
import { HStack, VStack } from "@/components/ui/stack";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import { navigateBack } from "@/utils/navigation";

interface ScreenFrameProps {
  /** The content of the header row. */
  header: ReactNode;
  /** Replaces the text of the offline banner. */
  offlineText?: string;
  children: ReactNode;
}

/** The background, the header row below the status bar, and the offline banner. */
export function ScreenFrame({ header, offlineText, children }: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <HStack gap="sm" style={styles.header}>
        {header}
      </HStack>
      <ConnectionBanner text={offlineText} />
      {children}
    </View>
  );
}

interface TitledScreenProps extends Omit<ScreenFrameProps, "header"> {
  title: string;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
}

/** The root screen of a tab, with a large title. */
export function TabScreen({ title, overline, actions, ...frameProps }: TitledScreenProps & { overline?: string }) {
  const header = (
    <>
      <VStack isFlexible>
        {overline ? (
          <AppText variant="overline" color="mutedForeground">
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant="screenTitle" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </VStack>
      {actions}
    </>
  );
  return <ScreenFrame header={header} {...frameProps} />;
}

/** A pushed screen, with a centered title. An editor has Close in place of Back. */
export function StackScreen({ title, actions, isEditor, ...frameProps }: TitledScreenProps & { isEditor?: boolean }) {
  const styles = useStyles();
  const header = (
    <>
      {isEditor ? <IconButton icon="close" label={t("common.close")} onPress={navigateBack} /> : <BackButton />}
      <AppText role="heading" variant="sectionTitle" align="center" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <HStack gap="sm" justify="flex-end" style={styles.actions}>
        {actions}
      </HStack>
    </>
  );
  return <ScreenFrame header={header} {...frameProps} />;
}

export function BackButton() {
  return <IconButton icon="chevron-back" label={t("common.back")} onPress={navigateBack} />;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacingScale.md },
  title: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE },
}));
