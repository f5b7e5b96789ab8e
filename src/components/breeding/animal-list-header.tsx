import { PendingEditsNotice } from "@/components/breeding/pending-edits-notice";
import { SEX_OPTIONS } from "@/components/catalog/sex-options";
import { OverLimitBanner } from "@/components/membership/over-limit-banner";
import { Chip } from "@/components/ui/chip";
import { ChipScroller } from "@/components/ui/chip-group";
import { SectionHeading } from "@/components/ui/content-section";
import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { HStack, VStack } from "@/components/ui/stack";
import { TextButton } from "@/components/ui/text-button";
import type { AnimalList } from "@/hooks/breeding/use-animal-list";
import { useSelectedSeason } from "@/hooks/season/use-selected-season";
import { t } from "@/i18n";
import { ANIMAL_STATUSES } from "@/utils/breeding/animal-schema";
import { formatNumber } from "@/utils/number-text";

export function AnimalListHeader({ list }: { list: AnimalList }) {
  const { filters, updateFilters, matchesByStatus } = list;
  const statusOptions = ANIMAL_STATUSES.map((status) => ({
    value: status,
    label: `${t(`breeding.status.${status}`)} ${formatNumber(matchesByStatus[status].length)}`,
  }));

  return (
    <VStack gap="sm">
      <OverLimitBanner kind="animals" />
      <PendingEditsNotice />
      <HStack gap="sm">
        <VStack isFlexible>
          <SearchField
            placeholder={t("breeding.searchPlaceholder")}
            value={filters.query}
            onChangeText={(query) => updateFilters({ query })}
          />
        </VStack>
        <IconButton
          variant="tinted"
          icon={list.layout === "grid" ? "list" : "grid-outline"}
          label={t(`breeding.list.leaveLayout.${list.layout}`)}
          onPress={list.toggleLayout}
        />
      </HStack>
      <SegmentedControl
        label={t("breeding.fields.status")}
        options={statusOptions}
        value={list.status}
        onChange={list.setStatus}
      />
      <FilterChips filters={filters} updateFilters={updateFilters} />
      <SectionHeading
        title={t("breeding.list.count", { count: matchesByStatus[list.status].length })}
        accessory={
          <TextButton
            icon="swap-vertical"
            label={t(`breeding.list.order.${list.order}`)}
            accessibilityLabel={t("breeding.list.changeOrder", { order: t(`breeding.list.order.${list.order}`) })}
            onPress={list.toggleOrder}
          />
        }
      />
    </VStack>
  );
}

function FilterChips({ filters, updateFilters }: Pick<AnimalList, "filters" | "updateFilters">) {
  const { season } = useSelectedSeason();
  const isHatchlingFilterOn = filters.hatchlingSeason !== null;
  return (
    <ChipScroller>
      {SEX_OPTIONS.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          role="checkbox"
          isSelected={filters.sex === value}
          onPress={() => updateFilters({ sex: filters.sex === value ? null : value })}
          {...chipProps}
        />
      ))}
      <Chip
        role="checkbox"
        icon="egg-outline"
        label={t("breeding.list.hatchlings", { season })}
        isSelected={isHatchlingFilterOn}
        onPress={() => updateFilters({ hatchlingSeason: isHatchlingFilterOn ? null : season })}
      />
    </ChipScroller>
  );
}
