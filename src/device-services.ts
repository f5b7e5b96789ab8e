import * as Haptics from "expo-haptics";
import { openSettings } from "expo-linking";
import { Appearance } from "react-native";

import { hasMapsKey, NativeAreaMap } from "@/components/platform/native-area-map";
import { NativeDatePicker } from "@/components/platform/native-date-picker";
import { NativeTabNavigator } from "@/components/platform/native-tab-navigator";
import { NativeToggle } from "@/components/platform/native-toggle";
import { vendorlessBilling } from "@/services/device/billing";
import { confirmWithAlert } from "@/services/device/confirm-action";
import { documentFileStore } from "@/services/device/files";
import { subscribeToDeviceNetwork } from "@/services/device/network";
import { printWithSystemDialog } from "@/services/device/print";
import { devicePush } from "@/services/device/push";
import { systemSharing } from "@/services/device/sharing";
import { secureTokenStore } from "@/services/device/token-store";
import type { Services } from "@/services/types";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/$/, ""),
    sendRequest: (request, init) => fetch(request, init),
    subscribeToNetwork: subscribeToDeviceNetwork,
    tokenStore: secureTokenStore,
    files: documentFileStore,
    sharing: systemSharing,
    billing: vendorlessBilling,
    push: devicePush,
    confirmAction: confirmWithAlert,
    printHtml: printWithSystemDialog,
    playHaptic: (kind) => void (kind === "success" ? Haptics.notificationAsync() : Haptics.selectionAsync()),
    openSystemSettings: openSettings,
    applyAppearance: (appearance) => Appearance.setColorScheme(appearance === "system" ? "auto" : appearance),
    TabNavigator: NativeTabNavigator,
    DatePicker: NativeDatePicker,
    Toggle: NativeToggle,
    AreaMap: hasMapsKey() ? NativeAreaMap : null,
  };
}
