import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";
import { HStack, VStack } from "@/components/ui/stack";
import { TextButton } from "@/components/ui/text-button";
import { useDiscoverSearch } from "@/hooks/search/use-discover-search";
import type { SearchInput } from "@/hooks/search/use-search-input";
import { t } from "@/i18n";

export function DiscoverSearchBar({ input, onOpenFilters }: { input: SearchInput; onOpenFilters: () => void }) {
  const { activeFilters } = useDiscoverSearch();
  return (
    <HStack gap="sm">
      <VStack isFlexible>
        <SearchField
          placeholder={t("search.placeholder")}
          value={input.text}
          onChangeText={input.changeText}
          onFocus={input.startEditing}
          onSubmitEditing={() => input.submitQuery(input.text)}
        />
      </VStack>
      {input.isEditing ? (
        <TextButton label={t("common.cancel")} onPress={input.stopEditing} />
      ) : (
        <IconButton
          icon="options-outline"
          variant="primary"
          label={t("search.filters.button", { count: activeFilters.length })}
          onPress={onOpenFilters}
        />
      )}
    </HStack>
  );
}
