import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";

export function PhotoCounter({ index, total }: { index: number; total: number }) {
  const styles = useStyles();
  if (total < 2) return null;
  return (
    <View style={styles.counter}>
      <AppText variant="badge" color="photoForeground">
        {t("media.counter", { position: index + 1, total })}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  counter: {
    paddingHorizontal: 10,
    paddingVertical: spacingScale.xs,
    borderRadius: radiusScale.full,
    backgroundColor: colors.backdrop,
  },
}));
