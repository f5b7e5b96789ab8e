import { NativeTabs } from "expo-router/native-tabs";
import type { ComponentProps } from "react";
import { Platform } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { fontFamilies } from "@/constants/text-variants";
import { useColorTokens } from "@/hooks/use-color-tokens";
import type { TabName, TabNavigatorProps } from "@/services/platform-components";

const tabIcons: Record<TabName, ComponentProps<typeof NativeTabs.Trigger.Icon>> = {
  index: { sf: { default: "safari", selected: "safari.fill" }, md: "explore" },
  today: { sf: { default: "newspaper", selected: "newspaper.fill" }, md: "newspaper" },
  lounge: { sf: { default: "person.2", selected: "person.2.fill" }, md: "group" },
  breeding: { sf: { default: "oval.portrait", selected: "oval.portrait.fill" }, md: "egg" },
  me: { sf: { default: "person.crop.circle", selected: "person.crop.circle.fill" }, md: "account_circle" },
};

export function NativeTabNavigator({ tabs }: TabNavigatorProps) {
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  // On Android a tab ends above the bar, which takes the bottom inset. On iOS each tab measures its own insets.
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <NativeTabs
        backgroundColor={colors.card}
        indicatorColor={colors.brandTint}
        iconColor={{ default: colors.mutedForeground, selected: colors.brand }}
        labelStyle={{
          default: { color: colors.mutedForeground, fontFamily: fontFamilies.semibold },
          selected: { color: colors.brand, fontFamily: fontFamilies.semibold },
        }}
        labelVisibilityMode="labeled"
        disableTransparentOnScrollEdge
      >
        {tabs.map(({ name, label, isHidden }) => (
          // Lists pad themselves by the safe area, which on iOS includes the tab bar.
          <NativeTabs.Trigger
            key={name}
            name={name}
            hidden={isHidden}
            disableAutomaticContentInsets={Platform.OS === "ios"}
          >
            <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
            <NativeTabs.Trigger.Icon {...tabIcons[name]} />
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </SafeAreaInsetsContext>
  );
}
