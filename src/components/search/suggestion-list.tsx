import { router } from "expo-router";

import type { MorphSuggestion, ShopSuggestion } from "@/api/schema";
import { Avatar } from "@/components/media/avatar";
import { ContentSection } from "@/components/ui/content-section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { useSpecies, useSpeciesName } from "@/hooks/catalog/use-catalog";
import type { SearchInput } from "@/hooks/search/use-search-input";
import { useSearchSuggestions } from "@/hooks/search/use-search-suggestions";
import { t } from "@/i18n";

export function SuggestionList({ input }: { input: SearchInput }) {
  const query = input.text.trim();
  const { species, morphs, shops } = useSearchSuggestions(query);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="search"
          title={t("search.suggestions.searchFor", { query })}
          onPress={() => input.submitQuery(query)}
        />
      </RowGroup>
      {species.length + morphs.length > 0 && (
        <ContentSection title={t("search.suggestions.geckos")}>
          <RowGroup>
            {species.map((speciesId) => (
              <SpeciesRow key={speciesId} speciesId={speciesId} input={input} />
            ))}
            {morphs.map((morph) => (
              <MorphRow key={`${morph.species}/${morph.name}`} morph={morph} input={input} />
            ))}
          </RowGroup>
        </ContentSection>
      )}
      {shops.length > 0 && (
        <ContentSection title={t("search.suggestions.breeders")}>
          <RowGroup>
            {shops.map((shop) => (
              <ShopRow key={shop.slug} shop={shop} input={input} />
            ))}
          </RowGroup>
        </ContentSection>
      )}
    </>
  );
}

function SpeciesRow({ speciesId, input }: { speciesId: string; input: SearchInput }) {
  const species = useSpecies(speciesId);
  if (!species) return null;
  return (
    <ListRow
      icon="leaf-outline"
      title={species.name}
      subtitle={species.scientificName}
      onPress={() => input.applySuggestion(species.name, { species: speciesId, morph: [] })}
    />
  );
}

function MorphRow({ morph: { name, species }, input }: { morph: MorphSuggestion; input: SearchInput }) {
  const speciesName = useSpeciesName(species ?? "");
  return (
    <ListRow
      icon="color-palette-outline"
      title={name}
      subtitle={speciesName}
      onPress={() => input.applySuggestion(name, { species, morph: [name] })}
    />
  );
}

function ShopRow({ shop, input }: { shop: ShopSuggestion; input: SearchInput }) {
  function openShop(): void {
    input.stopEditing();
    router.navigate(`/b/${shop.slug}`);
  }

  return (
    <ListRow
      leading={<Avatar name={shop.name} photo={shop.avatar} size={34} />}
      title={shop.name}
      subtitle={shop.city ?? undefined}
      onPress={openShop}
    />
  );
}
