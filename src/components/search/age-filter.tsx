import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ContentSection } from "@/components/ui/content-section";
import { RangeSlider } from "@/components/ui/range-slider";
import type { FilterForm } from "@/hooks/search/use-filter-form";
import { t } from "@/i18n";
import { formatAgeRange } from "@/utils/search/filter-text";
import { AGE_SLIDER_MAX_MONTHS } from "@/utils/search/filters";

function formatAgeBound(ageMonths: number | null): string {
  return ageMonths === null ? t("search.age.noLimit") : t("search.age.exact", { count: ageMonths });
}

export function AgeFilter({ form: { filters, updateDraft } }: { form: FilterForm }) {
  const rangeText = formatAgeRange(filters);

  function setAgeRange(lowMonths: number, highMonths: number): void {
    updateDraft({
      minAgeMonths: lowMonths === 0 ? null : lowMonths,
      maxAgeMonths: highMonths === AGE_SLIDER_MAX_MONTHS ? null : highMonths,
    });
  }

  return (
    <ContentSection
      title={t("search.filters.groups.age")}
      accessory={<AppText variant="numeric">{rangeText ?? t("search.age.any")}</AppText>}
    >
      <View>
        <RangeSlider
          lowValue={filters.minAgeMonths ?? 0}
          highValue={filters.maxAgeMonths ?? AGE_SLIDER_MAX_MONTHS}
          maxValue={AGE_SLIDER_MAX_MONTHS}
          lowThumb={{ label: t("search.age.minimum"), valueText: formatAgeBound(filters.minAgeMonths) }}
          highThumb={{ label: t("search.age.maximum"), valueText: formatAgeBound(filters.maxAgeMonths) }}
          onChange={setAgeRange}
        />
        <AppText variant="caption" color="mutedForeground">
          {t(rangeText ? "search.age.unknownExcluded" : "search.age.unknownIncluded")}
        </AppText>
      </View>
    </ContentSection>
  );
}
