import { StyleSheet, useWindowDimensions } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button, type ButtonAction } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { VStack } from "@/components/ui/stack";
import type { Tone } from "@/constants/colors";
import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";

/** Below this window height the message is smaller, so that its action stays above the tab bar. */
const COMPACT_WINDOW_HEIGHT = 640;
const MAX_TEXT_WIDTH = 330;

interface EmptyMessageProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyMessage({ icon, title, message, tone, action, secondaryAction }: EmptyMessageProps) {
  const { width, height } = useWindowDimensions();
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  return (
    <VStack gap="lg" align="center" justify="center" style={[styles.container, isCompact && styles.compactContainer]}>
      <IconCircle icon={icon} size={isCompact ? 64 : 96} tone={tone} />
      <VStack gap="sm" style={{ maxWidth: Math.min(MAX_TEXT_WIDTH, width - 2 * SCREEN_MARGIN) }}>
        <AppText role="heading" variant="sectionTitle" align="center">
          {title}
        </AppText>
        <AppText color="mutedForeground" align="center">
          {message}
        </AppText>
      </VStack>
      <VStack gap="sm" style={styles.actions}>
        {action && <Button {...action} style={styles.button} />}
        {secondaryAction && <Button {...secondaryAction} variant="secondary" style={styles.button} />}
      </VStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacingScale.lg, paddingVertical: spacingScale.xxl },
  compactContainer: { paddingHorizontal: 0, paddingVertical: spacingScale.sm },
  actions: { minWidth: 128 },
  button: { paddingHorizontal: spacingScale.xl },
});
