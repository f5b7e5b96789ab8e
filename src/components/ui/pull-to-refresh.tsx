import { useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useColorTokens } from "@/hooks/use-color-tokens";

interface PullToRefreshProps extends Omit<RefreshControlProps, "refreshing" | "onRefresh"> {
  onRefresh: () => Promise<unknown>;
}

/** Spins only for a pull, not for a background refetch. On Android `props` includes the scroll view as children. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps) {
  const colors = useColorTokens();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
