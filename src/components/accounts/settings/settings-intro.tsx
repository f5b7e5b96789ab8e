import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import type { IconName } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { VStack } from "@/components/ui/stack";
import type { Tone } from "@/constants/colors";
import { spacingScale } from "@/constants/layout";

interface SettingsIntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function SettingsIntro({ icon, tone, title, message }: SettingsIntroProps) {
  return (
    <VStack gap="sm" align="center" style={styles.intro}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <AppText role="heading" variant="sectionTitle" align="center">
        {title}
      </AppText>
      <AppText color="mutedForeground" align="center">
        {message}
      </AppText>
    </VStack>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacingScale.lg, paddingVertical: spacingScale.sm },
});
