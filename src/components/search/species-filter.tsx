import { Chip } from "@/components/ui/chip";
import { ChipScroller } from "@/components/ui/chip-group";
import { ContentSection } from "@/components/ui/content-section";
import { useSpeciesList } from "@/hooks/catalog/use-catalog";
import { useDiscoverSearch } from "@/hooks/search/use-discover-search";
import type { FilterForm } from "@/hooks/search/use-filter-form";
import { t } from "@/i18n";
import { filterSpeciesMorphs } from "@/utils/search/filters";

export function SpeciesFilter({ form: { filters, updateDraft } }: { form: FilterForm }) {
  const speciesList = useSpeciesList();
  const appliedSpeciesId = useDiscoverSearch().filters.species;
  // The applied species comes first, so that the sheet opens with it in view.
  const orderedSpecies = [
    ...speciesList.filter((species) => species.id === appliedSpeciesId),
    ...speciesList.filter((species) => species.id !== appliedSpeciesId),
  ];
  return (
    <ContentSection title={t("search.filters.species")}>
      <ChipScroller>
        <Chip
          role="radio"
          label={t("search.filters.allSpecies")}
          isSelected={filters.species === null}
          onPress={() => updateDraft({ species: null })}
        />
        {orderedSpecies.map((species) => (
          <Chip
            key={species.id}
            role="radio"
            label={species.shortName}
            isSelected={filters.species === species.id}
            onPress={() => updateDraft({ species: species.id, morph: filterSpeciesMorphs(filters.morph, species) })}
          />
        ))}
      </ChipScroller>
    </ContentSection>
  );
}
