import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/ui/notice";
import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { useApi } from "@/hooks/use-api";
import { probeServer } from "@/hooks/use-connection-recovery";
import { t } from "@/i18n";
import { useConnectionStore } from "@/state/connection-store";

export function ConnectionBanner({ text = t("common.offline") }: { text?: string }) {
  const api = useApi();
  const isOnline = useConnectionStore((state) => state.isOnline);
  if (isOnline) return null;
  return (
    <View style={styles.banner}>
      <Notice
        icon="cloud-offline-outline"
        text={text}
        action={{ label: t("common.retry"), onPress: () => void probeServer(api) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacingScale.sm },
});
