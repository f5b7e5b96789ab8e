import type { Sex } from "@/api/schema";
import { Chip } from "@/components/ui/chip";
import { ChipGroup } from "@/components/ui/chip-group";
import { ContentSection } from "@/components/ui/content-section";
import type { FilterForm } from "@/hooks/search/use-filter-form";
import { t } from "@/i18n";
import { toggleItem } from "@/utils/search/filters";

const SEXES: Sex[] = ["male", "female", "unsexed"];

export function SexFilter({ form: { filters, updateDraft } }: { form: FilterForm }) {
  return (
    <ContentSection title={t("search.filters.groups.sex")}>
      <ChipGroup>
        {SEXES.map((sex) => (
          <Chip
            key={sex}
            role="checkbox"
            label={t(`catalog.sex.${sex}`)}
            {...(sex !== "unsexed" && { icon: sex, iconColor: sex })}
            isSelected={filters.sex.includes(sex)}
            onPress={() => updateDraft({ sex: toggleItem(filters.sex, sex) })}
          />
        ))}
      </ChipGroup>
    </ContentSection>
  );
}
