import type { ListingSort } from "@/api/schema";
import { ActionSheet } from "@/components/ui/action-sheet";
import type { IconName } from "@/components/ui/icon";
import { TextButton } from "@/components/ui/text-button";
import { useDiscoverSearch } from "@/hooks/search/use-discover-search";
import { useListingCurrencies } from "@/hooks/search/use-listing-currencies";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";
import { joinWithDots } from "@/utils/join-text";
import { isPriceSort } from "@/utils/search/filters";

const SORT_OPTIONS: { value: ListingSort; icon: IconName }[] = [
  { value: "newest", icon: "sparkles-outline" },
  { value: "price_asc", icon: "arrow-down-outline" },
  { value: "price_desc", icon: "arrow-up-outline" },
  { value: "age_asc", icon: "egg-outline" },
  { value: "age_desc", icon: "hourglass-outline" },
];

export function SortButton() {
  const { filters, sort, setSort } = useDiscoverSearch();
  const { defaultCurrency } = useListingCurrencies();
  const sortSheet = useDisclosure();
  const currency = filters.currency ?? defaultCurrency;
  const label = joinWithDots(t(`search.sort.${sort}`), isPriceSort(sort) && currency);
  return (
    <>
      <TextButton
        label={label}
        icon="swap-vertical"
        accessibilityLabel={t("search.sort.button", { sort: label })}
        onPress={sortSheet.onOpen}
      />
      <ActionSheet
        {...sortSheet}
        title={t("search.sort.title")}
        actions={SORT_OPTIONS.map(({ value, icon }) => ({
          label: t(`search.sort.${value}`),
          description: isPriceSort(value) ? t("search.sort.withinCurrency", { currency }) : undefined,
          icon,
          isSelected: value === sort,
          onPress: () => setSort(value),
        }))}
      />
    </>
  );
}
