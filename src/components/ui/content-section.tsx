import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { HStack, VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";

interface SectionHeadingProps {
  title: string;
  /** A serif title instead of the tracked capitals. */
  isProminent?: boolean;
  /** A TextButton or a short text at the end of the line. */
  accessory?: ReactNode;
}

export function SectionHeading({ title, isProminent, accessory }: SectionHeadingProps) {
  return (
    <HStack gap="md" justify="space-between">
      <AppText
        role="heading"
        variant={isProminent ? "sectionTitle" : "overline"}
        color={isProminent ? "foreground" : "mutedForeground"}
        style={styles.title}
      >
        {title}
      </AppText>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </HStack>
  );
}

export function ContentSection({ children, ...headingProps }: SectionHeadingProps & { children: ReactNode }) {
  return (
    <VStack gap="sm">
      <SectionHeading {...headingProps} />
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  // A button's 44-point target overlaps the space around the heading instead of adding to it.
  accessory: { marginVertical: -spacingScale.sm },
});
