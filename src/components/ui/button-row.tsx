import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacingScale } from "@/constants/layout";

/** Buttons that share a row's width, and wrap on a narrow screen or at a large font size. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacingScale.sm },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
