import { zodResolver } from "@hookform/resolvers/zod";
import { keepPreviousData } from "@tanstack/react-query";
import { useMemo } from "react";
import { useForm, useWatch, type Control } from "react-hook-form";
import { Keyboard } from "react-native";

import type { ListingCount } from "@/api/schema";
import { useDiscoverSearch } from "@/hooks/search/use-discover-search";
import { useListingCount } from "@/hooks/search/use-listing-counts";
import { useListingCurrencies } from "@/hooks/search/use-listing-currencies";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import {
  buildFilterFormValues,
  clearFilterGroups,
  filterFormSchema,
  parseFilterFormValues,
  type FilterFormValues,
} from "@/utils/search/filter-form";
import { applyCurrencyRule, type FilterGroup, type SearchFilters } from "@/utils/search/filters";

export interface FilterForm {
  control: Control<FilterFormValues>;
  filters: SearchFilters;
  /** `filters` with the typed prices, once dragging and typing have paused. Counts are requested for these. */
  debouncedFilters: SearchFilters;
  listingCount: ListingCount | undefined;
  updateDraft: (changes: Partial<SearchFilters>) => void;
  clearGroups: (groups: readonly FilterGroup[]) => void;
  applyDraft: () => void;
}

/** A draft of Discover's filters with its live result count. Discover changes only on `applyDraft`. */
export function useFilterForm(onApplied: () => void): FilterForm {
  const { filters: appliedFilters, sort, updateFilters } = useDiscoverSearch();
  const { defaultCurrency } = useListingCurrencies();
  const { control, getValues, setValue, reset, handleSubmit } = useForm({
    resolver: zodResolver(filterFormSchema),
    defaultValues: buildFilterFormValues(appliedFilters),
  });
  const [filters, minPriceText, maxPriceText] = useWatch({
    control,
    name: ["filters", "minPriceText", "maxPriceText"],
  });
  // The debounce restarts on each new object, so the identity must be stable.
  const draftFilters = useMemo(
    () => applyCurrencyRule(parseFilterFormValues({ filters, minPriceText, maxPriceText }), sort, defaultCurrency),
    [filters, minPriceText, maxPriceText, sort, defaultCurrency],
  );
  const debouncedFilters = useDebouncedValue(draftFilters);
  const countQuery = useListingCount(debouncedFilters, { placeholderData: keepPreviousData });

  const applyDraft = handleSubmit((values) => {
    Keyboard.dismiss();
    updateFilters(parseFilterFormValues(values));
    onApplied();
  });

  return {
    control,
    filters,
    debouncedFilters,
    listingCount: countQuery.data,
    updateDraft: (changes) => setValue("filters", { ...getValues("filters"), ...changes }),
    clearGroups: (groups) => reset(buildFilterFormValues(clearFilterGroups(draftFilters, groups))),
    applyDraft: () => void applyDraft(),
  };
}
