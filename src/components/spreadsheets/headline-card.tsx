import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { FootprintTrail } from "@/components/ui/footprint-trail";
import { VStack } from "@/components/ui/stack";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";

interface HeadlineCardProps {
  overline?: string;
  title: string;
  message: string;
  children?: ReactNode;
}

export function HeadlineCard({ overline, title, message, children }: HeadlineCardProps) {
  const styles = useStyles();
  return (
    <VStack gap="lg" style={styles.card}>
      <FootprintTrail color="bannerForeground" />
      <VStack gap="xs">
        {overline ? (
          <AppText variant="overline" color="bannerForeground">
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant="headline" color="bannerForeground">
          {title}
        </AppText>
        <AppText color="bannerForeground">{message}</AppText>
      </VStack>
      {children}
    </VStack>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: spacingScale.lg,
    borderRadius: radiusScale.card,
    backgroundColor: colors.banner,
    overflow: "hidden",
  },
}));
