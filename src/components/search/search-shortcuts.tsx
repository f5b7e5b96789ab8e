import { Chip } from "@/components/ui/chip";
import { ChipGroup } from "@/components/ui/chip-group";
import { ContentSection } from "@/components/ui/content-section";
import { TextButton } from "@/components/ui/text-button";
import { useSpeciesList } from "@/hooks/catalog/use-catalog";
import { useMorphCounts } from "@/hooks/search/use-listing-counts";
import type { SearchInput } from "@/hooks/search/use-search-input";
import { t } from "@/i18n";
import { formatListingCount } from "@/utils/search/filter-text";
import { NO_FILTERS } from "@/utils/search/filters";

/** What the empty search field offers. */
export function SearchShortcuts({ input }: { input: SearchInput }) {
  return (
    <>
      <RecentQueries input={input} />
      <PopularMorphs input={input} />
      <SpeciesShortcuts input={input} />
    </>
  );
}

function RecentQueries({ input }: { input: SearchInput }) {
  if (input.recentQueries.length === 0) return null;
  const clearButton = (
    <TextButton
      label={t("common.clear")}
      accessibilityLabel={t("search.suggestions.clearRecent")}
      onPress={input.clearRecentQueries}
    />
  );
  return (
    <ContentSection title={t("search.suggestions.recent")} accessory={clearButton}>
      <ChipGroup>
        {input.recentQueries.map((query) => (
          <Chip
            key={query}
            label={query}
            variant="tinted"
            icon="time-outline"
            onPress={() => input.submitQuery(query)}
          />
        ))}
      </ChipGroup>
    </ContentSection>
  );
}

function PopularMorphs({ input }: { input: SearchInput }) {
  const morphCounts = useMorphCounts(NO_FILTERS).data?.items ?? [];
  if (morphCounts.length === 0) return null;
  return (
    <ContentSection title={t("search.suggestions.popularMorphs")}>
      <ChipGroup>
        {morphCounts.map(({ name, ...listingCount }) => (
          <Chip
            key={name}
            label={name}
            detail={formatListingCount(listingCount)}
            onPress={() => input.applySuggestion(name, { species: null, morph: [name] })}
          />
        ))}
      </ChipGroup>
    </ContentSection>
  );
}

function SpeciesShortcuts({ input }: { input: SearchInput }) {
  const speciesList = useSpeciesList();
  if (speciesList.length === 0) return null;
  return (
    <ContentSection title={t("search.suggestions.browseSpecies")}>
      <ChipGroup>
        {speciesList.map(({ id, name, shortName }) => (
          <Chip key={id} label={shortName} onPress={() => input.applySuggestion(name, { species: id, morph: [] })} />
        ))}
      </ChipGroup>
    </ContentSection>
  );
}
