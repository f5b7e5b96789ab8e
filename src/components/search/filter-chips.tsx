import { router } from "expo-router";

import { Chip } from "@/components/ui/chip";
import { ChipScroller } from "@/components/ui/chip-group";
import { useDiscoverSearch } from "@/hooks/search/use-discover-search";
import { t } from "@/i18n";
import { FILTER_GROUPS, type FilterGroup } from "@/utils/search/filters";

/** The active filters as removable chips, followed by Nearby and a shortcut to each group of filters. */
export function FilterChips({ onOpenGroup }: { onOpenGroup: (group: FilterGroup) => void }) {
  const { activeFilters, updateFilters } = useDiscoverSearch();
  return (
    // The key scrolls the row back to its start, where a new filter appears.
    <ChipScroller key={activeFilters.length}>
      {activeFilters.map(({ group, label, removal }) => (
        <Chip
          key={`${group}/${label}`}
          label={label}
          variant="filled"
          trailingIcon="close"
          accessibilityLabel={t("search.filters.remove", { label })}
          onPress={() => updateFilters(removal)}
        />
      ))}
      <Chip
        label={t("search.nearbyBreeders")}
        variant="tinted"
        icon="location"
        onPress={() => router.navigate("/nearby")}
      />
      {FILTER_GROUPS.map((group) => (
        <Chip key={group} label={t(`search.filters.groups.${group}`)} onPress={() => onOpenGroup(group)} />
      ))}
    </ChipScroller>
  );
}
