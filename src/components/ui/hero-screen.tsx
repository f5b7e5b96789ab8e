import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { ConnectionBanner } from "@/components/ui/connection-banner";
import { FooterBar } from "@/components/ui/footer-bar";
import { LightStatusBar } from "@/components/ui/light-status-bar";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { BackButton } from "@/components/ui/screen";
import { Scrim } from "@/components/ui/scrim";
import { HStack } from "@/components/ui/stack";
import { radiusScale, SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";

/** The header turns opaque when less than this much of the hero is left below the status bar. */
const MIN_VISIBLE_HERO_HEIGHT = 110;

interface HeroScreenProps {
  /** Shown in the header once the hero has scrolled away. */
  title: string;
  hero: ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
  /** Lays the content over the bottom of the hero, with rounded corners. */
  isOverlapping?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A screen that starts with a full-bleed picture under floating header buttons. */
export function HeroScreen({ title, hero, actions, footer, isOverlapping, onRefresh, children }: HeroScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [heroHeight, setHeroHeight] = useState(Infinity);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapseOffset = heroHeight - insets.top - MIN_VISIBLE_HERO_HEIGHT;

  return (
    <View style={styles.screen}>
      {!isCollapsed && <LightStatusBar />}
      <View style={[styles.header, isCollapsed && styles.opaqueHeader, { paddingTop: insets.top }]}>
        <HStack gap="sm" style={styles.headerRow}>
          <BackButton />
          <AppText variant="cardTitle" numberOfLines={1} style={styles.title}>
            {isCollapsed && title}
          </AppText>
          {actions}
        </HStack>
        <ConnectionBanner />
      </View>
      <ScrollView
        // Also governs a sheet in `children`, whose first tap would otherwise only close the keyboard.
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset)}
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} progressViewOffset={insets.top} />}
        contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
      >
        <View onLayout={(event) => setHeroHeight(event.nativeEvent.layout.height)}>
          {hero}
          <Scrim edge="top" height={insets.top * 2} />
        </View>
        <View style={[styles.content, isOverlapping && styles.overlappingContent]}>{children}</View>
      </ScrollView>
      {footer && <FooterBar>{footer}</FooterBar>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: "box-none" },
  opaqueHeader: { backgroundColor: colors.background, borderBottomWidth: 1, borderColor: colors.outline },
  headerRow: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacingScale.md },
  title: { flex: 1, marginLeft: spacingScale.xs },
  content: {
    gap: spacingScale.lg,
    padding: SCREEN_MARGIN,
    paddingBottom: spacingScale.xl,
    backgroundColor: colors.background,
  },
  overlappingContent: {
    marginTop: -radiusScale.sheet,
    paddingTop: 20,
    borderTopLeftRadius: radiusScale.sheet,
    borderTopRightRadius: radiusScale.sheet,
  },
}));
