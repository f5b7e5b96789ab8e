import { StyleSheet } from "react-native";

import type { ListingCount } from "@/api/schema";
import { SortButton } from "@/components/search/sort-button";
import { AppText } from "@/components/ui/app-text";
import { HStack } from "@/components/ui/stack";
import { TextButton } from "@/components/ui/text-button";
import { GRID_GAP, spacingScale } from "@/constants/layout";
import { useAlertAction } from "@/hooks/search/use-alert-action";
import { useDiscoverSearch } from "@/hooks/search/use-discover-search";
import { t } from "@/i18n";
import { getCountTextValues } from "@/utils/search/filter-text";

export function ResultsHeader({ listingCount }: { listingCount: ListingCount | undefined }) {
  const { filters, isFiltered } = useDiscoverSearch();
  const alertAction = useAlertAction(filters);
  const countTextKey = isFiltered ? "search.results.matching" : "search.results.available";
  return (
    <HStack justify="flex-end" style={styles.row}>
      <AppText variant="overline" color="mutedForeground" aria-live="polite" style={styles.count}>
        {listingCount && t(countTextKey, getCountTextValues(listingCount))}
      </AppText>
      {isFiltered && <TextButton {...alertAction} />}
      <SortButton />
    </HStack>
  );
}

const styles = StyleSheet.create({
  // The buttons' 44-point targets already leave a gap above the grid.
  row: { flexWrap: "wrap", columnGap: spacingScale.lg, marginBottom: -GRID_GAP, paddingHorizontal: 2 },
  count: { flexGrow: 1 },
});
