import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Divider } from "@/components/ui/divider";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { GRID_GAP, SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { useColumnCount } from "@/hooks/use-column-count";

export interface RecyclingListProps<Item> extends Pick<FlashListProps<Item>, "getItemType" | "onEndReached"> {
  ref?: Ref<FlashListRef<Item>>;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** `rows` have dividers, `cards` have gaps, and `grid` is cards in two columns. */
  layout?: "rows" | "cards" | "grid";
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A FlashList with the screen's margins and insets. Items are recycled, so they must not keep state of their own. */
export function RecyclingList<Item>({
  items,
  getKey,
  renderItem,
  layout = "rows",
  header,
  footer,
  empty,
  onRefresh,
  ...listProps
}: RecyclingListProps<Item>) {
  const insets = useSafeAreaInsets();
  const columnCount = useColumnCount();
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={layout === "rows" ? styles.row : styles.card}>{renderItem(item, index)}</View>
      )}
      numColumns={layout === "grid" ? columnCount : 1}
      ItemSeparatorComponent={layout === "rows" ? RowSeparator : undefined}
      ListHeaderComponent={header ? <View style={styles.card}>{header}</View> : null}
      ListFooterComponent={<View style={styles.row}>{footer}</View>}
      ListEmptyComponent={<View style={[styles.row, styles.empty]}>{empty}</View>}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      onEndReachedThreshold={2}
      // Otherwise an item that is added at the top stays out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacingScale.lg }]}
      {...listProps}
    />
  );
}

function RowSeparator() {
  return (
    <View style={styles.row}>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN - GRID_GAP / 2 },
  row: { paddingHorizontal: GRID_GAP / 2 },
  card: { paddingHorizontal: GRID_GAP / 2, paddingBottom: GRID_GAP },
});
