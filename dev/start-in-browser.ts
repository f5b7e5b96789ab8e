import "./browser/preview.css";

import { BrowserAreaMap } from "./browser/area-map";
import { BrowserDatePicker } from "./browser/date-picker";
import { confirmWithDialog } from "./browser/dialog";
import { loadBrowserFileStore } from "./browser/files";
import { subscribeToBrowserNetwork } from "./browser/network";
import { printInFrame } from "./browser/print";
import { browserSharing } from "./browser/sharing";
import { BrowserTabNavigator } from "./browser/tab-navigator";
import { BrowserToggle } from "./browser/toggle";
import { browserTokenStore } from "./browser/token-store";
import { getDevApiUrl, registerDevApp } from "./register-dev-app";

async function explainSiteSettings(): Promise<void> {
  await confirmWithDialog({
    title: "Site settings",
    message: "Change this page’s permissions with the icon beside the browser’s address.",
    confirmLabel: "OK",
  });
}

void loadBrowserFileStore().then((files) =>
  registerDevApp({
    apiUrl: getDevApiUrl(location.hostname),
    sendRequest: (request, init) => fetch(request, init),
    subscribeToNetwork: subscribeToBrowserNetwork,
    tokenStore: browserTokenStore,
    files,
    sharing: browserSharing,
    confirmAction: confirmWithDialog,
    printHtml: printInFrame,
    playHaptic: () => undefined,
    openSystemSettings: explainSiteSettings,
    applyAppearance: (appearance) => {
      document.documentElement.style.colorScheme = appearance === "system" ? "light dark" : appearance;
    },
    TabNavigator: BrowserTabNavigator,
    DatePicker: BrowserDatePicker,
    Toggle: BrowserToggle,
    AreaMap: BrowserAreaMap,
  }),
);
