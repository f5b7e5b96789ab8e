import { AgeFilter } from "@/components/search/age-filter";
import { MorphFilter } from "@/components/search/morph-filter";
import { PriceFilter } from "@/components/search/price-filter";
import { SexFilter } from "@/components/search/sex-filter";
import { SpeciesFilter } from "@/components/search/species-filter";
import { Button } from "@/components/ui/button";
import { Sheet, type SheetState } from "@/components/ui/sheet";
import { TextButton } from "@/components/ui/text-button";
import { useFilterForm } from "@/hooks/search/use-filter-form";
import { t } from "@/i18n";
import { getCountTextValues } from "@/utils/search/filter-text";
import { FILTER_GROUPS, type FilterGroup } from "@/utils/search/filters";

/** Edits the filters of `group`, or all filters without one. */
export function FilterSheet({ group, isOpen, onClose }: SheetState & { group?: FilterGroup }) {
  const form = useFilterForm(onClose);
  const groups = group ? [group] : FILTER_GROUPS;
  const applyLabel = form.listingCount
    ? t("search.filters.showCount", getCountTextValues(form.listingCount))
    : t("search.filters.showResults");

  return (
    <Sheet
      title={group ? t(`search.filters.groupTitles.${group}`) : t("search.filters.title")}
      isOpen={isOpen}
      onClose={onClose}
      accessory={<TextButton label={t("common.clear")} onPress={() => form.clearGroups(groups)} />}
      footer={<Button label={applyLabel} onPress={form.applyDraft} />}
    >
      {groups.includes("morph") && <SpeciesFilter form={form} />}
      {groups.includes("morph") && <MorphFilter form={form} />}
      {groups.includes("sex") && <SexFilter form={form} />}
      {groups.includes("age") && <AgeFilter form={form} />}
      {groups.includes("price") && <PriceFilter form={form} />}
    </Sheet>
  );
}
