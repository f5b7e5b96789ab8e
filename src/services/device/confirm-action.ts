import { Alert } from "react-native";

import { t } from "@/i18n";
import type { Confirmation } from "@/services/types";

export function confirmWithAlert({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel ?? t("common.cancel"), style: "cancel", onPress: () => resolve(false) },
        { text: confirmLabel, style: isDestructive ? "destructive" : "default", onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
