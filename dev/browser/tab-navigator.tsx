import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { radiusScale, SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import type { TabNavigatorProps } from "@/services/platform-components";
import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

/** As on iOS, the safe area of a tab ends above the floating bar. */
const TAB_INSETS = { top: 0, right: 0, bottom: 80, left: 0 };

const tabIcons = {
  index: "compass",
  today: "newspaper",
  lounge: "people",
  breeding: "egg",
  me: "person-circle",
} as const;

export function BrowserTabNavigator({ tabs }: TabNavigatorProps) {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <SafeAreaInsetsContext value={TAB_INSETS}>{children}</SafeAreaInsetsContext>}
      tabBar={(barProps) => <FloatingTabBar {...barProps} tabs={tabs} />}
    >
      {tabs.map(({ name, isHidden }) => (
        <Tabs.Protected key={name} guard={!isHidden} redirectTo="index">
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}

function FloatingTabBar({ tabs, state, navigateToTab }: TabNavigatorProps & BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(({ name, label, isHidden }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        if (isHidden || !route) return null;
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? "brand" : "mutedForeground";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigateToTab(route.key)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={isSelected ? tabIcons[name] : `${tabIcons[name]}-outline`} size={23} color={color} />
            <AppText variant="control" color={color} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    flexDirection: "row",
    padding: spacingScale.xs,
    borderRadius: radiusScale.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: "0 6px 24px rgba(0, 0, 0, 0.16)",
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", height: 54, borderRadius: radiusScale.full },
  selectedTab: { backgroundColor: colors.brandTint },
  label: { fontSize: 11, lineHeight: 15 },
}));
