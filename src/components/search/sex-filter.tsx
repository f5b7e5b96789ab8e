import { SEX_OPTIONS } from "@/components/catalog/sex-options";
import { Chip } from "@/components/ui/chip";
import { ChipGroup } from "@/components/ui/chip-group";
import { ContentSection } from "@/components/ui/content-section";
import type { FilterForm } from "@/hooks/search/use-filter-form";
import { t } from "@/i18n";
import { toggleItem } from "@/utils/toggle-item";

export function SexFilter({ form: { filters, updateDraft } }: { form: FilterForm }) {
  return (
    <ContentSection title={t("search.filters.groups.sex")}>
      <ChipGroup>
        {SEX_OPTIONS.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            role="checkbox"
            isSelected={filters.sex.includes(value)}
            onPress={() => updateDraft({ sex: toggleItem(filters.sex, value) })}
            {...chipProps}
          />
        ))}
      </ChipGroup>
    </ContentSection>
  );
}
