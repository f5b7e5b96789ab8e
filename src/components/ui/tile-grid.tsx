import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GRID_GAP } from "@/constants/layout";
import { useColumnCount } from "@/hooks/use-column-count";

/** Two columns for a handful of tiles. A list of unknown length uses RecyclingList. */
export function TileGrid({ children }: { children: ReactNode }) {
  const width = useColumnCount() === 2 ? "50%" : "100%";
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={[styles.cell, { width }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -GRID_GAP / 2 },
  cell: { padding: GRID_GAP / 2 },
});
