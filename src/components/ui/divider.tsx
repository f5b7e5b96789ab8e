import { View } from "react-native";

import { createStylesHook } from "@/hooks/use-color-tokens";

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStylesHook((colors) => ({
  divider: { height: 1, backgroundColor: colors.outline },
}));
