import { StyleSheet, View } from "react-native";

import { InboxButtons } from "@/components/notifications/inbox-buttons";
import { DiscoverGrid } from "@/components/search/discover-grid";
import { DiscoverSearchBar } from "@/components/search/discover-search-bar";
import { FilterChips } from "@/components/search/filter-chips";
import { FilterSheet } from "@/components/search/filter-sheet";
import { SuggestionPanel } from "@/components/search/suggestion-panel";
import { TabScreen } from "@/components/ui/screen";
import { VStack } from "@/components/ui/stack";
import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { useFilterSheet } from "@/hooks/search/use-filter-sheet";
import { useSearchInput } from "@/hooks/search/use-search-input";
import { t } from "@/i18n";

export function DiscoverScreen() {
  const searchInput = useSearchInput();
  const { isOpen, group, openCount, openSheet, closeSheet } = useFilterSheet();
  return (
    <TabScreen title={t("common.tabs.discover")} actions={<InboxButtons />}>
      <View style={styles.controls}>
        <DiscoverSearchBar input={searchInput} onOpenFilters={() => openSheet()} />
      </View>
      <VStack isFlexible>
        {/* The grid stays mounted under the suggestions, so it keeps its scroll position. */}
        <VStack isFlexible aria-hidden={searchInput.isEditing}>
          <View style={[styles.controls, styles.chips]}>
            <FilterChips onOpenGroup={openSheet} />
          </View>
          <DiscoverGrid />
        </VStack>
        {searchInput.isEditing && <SuggestionPanel input={searchInput} />}
      </VStack>
      <FilterSheet key={openCount} isOpen={isOpen} group={group} onClose={closeSheet} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN },
  chips: { paddingTop: spacingScale.sm, paddingBottom: spacingScale.xs },
});
