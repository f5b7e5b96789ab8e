import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SlidingPanel } from "@/components/nearby/sliding-panel";
import { AppText } from "@/components/ui/app-text";
import { ConnectionBanner } from "@/components/ui/connection-banner";
import { BackButton, StackScreen } from "@/components/ui/screen";
import { HStack } from "@/components/ui/stack";
import { MIN_TOUCH_SIZE, radiusScale, RAISED_SHADOW, SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { useServices } from "@/hooks/use-services";
import type { AreaMapProps } from "@/services/platform-components";

const MAP_HEIGHT_FRACTION = 0.48;
const MIN_PANEL_HEIGHT = 320;

interface MapPanelScreenProps {
  title: string;
  action: ReactNode;
  map: Omit<AreaMapProps, "insets">;
  /** Stays above `children` while they scroll. */
  panelHeader: ReactNode;
  children: ReactNode;
}

/** A map behind a panel that slides over it. In a build without a map, the panel's content fills the screen. */
export function MapPanelScreen({ title, action, map, panelHeader, children }: MapPanelScreenProps) {
  const styles = useStyles();
  const { AreaMap } = useServices();
  const { height } = useWindowDimensions();
  const headerTop = useSafeAreaInsets().top + spacingScale.md;
  const headerBottom = headerTop + MIN_TOUCH_SIZE;
  const panelTop = Math.min(height * MAP_HEIGHT_FRACTION, height - MIN_PANEL_HEIGHT);
  const paddedHeader = <View style={styles.panelHeader}>{panelHeader}</View>;

  if (!AreaMap) {
    return (
      <StackScreen title={title} actions={action}>
        {paddedHeader}
        {children}
      </StackScreen>
    );
  }
  return (
    <View style={styles.screen}>
      <HStack gap="sm" justify="space-between" style={[styles.header, { top: headerTop }]}>
        <BackButton />
        <AppText role="heading" variant="sectionTitle" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {action}
      </HStack>
      <View style={{ height: panelTop + radiusScale.sheet }}>
        <AreaMap {...map} insets={{ top: headerBottom, bottom: radiusScale.sheet }} />
      </View>
      <SlidingPanel expandedTop={headerBottom + spacingScale.md} collapsedTop={panelTop} header={paddedHeader}>
        <ConnectionBanner />
        {children}
      </SlidingPanel>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: "absolute", left: SCREEN_MARGIN, right: SCREEN_MARGIN, zIndex: 1, pointerEvents: "box-none" },
  // The pill keeps the title legible over the map's labels.
  title: {
    flexShrink: 1,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: 9,
    borderRadius: radiusScale.full,
    backgroundColor: colors.card,
    boxShadow: RAISED_SHADOW,
    fontSize: 18,
  },
  panelHeader: { gap: spacingScale.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacingScale.md },
}));
