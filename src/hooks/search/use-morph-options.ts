import { useState } from "react";

import type { ListingCount } from "@/api/schema";
import type { FilterForm } from "@/hooks/search/use-filter-form";
import { useMorphCounts } from "@/hooks/search/use-listing-counts";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

const EXPANDED_MORPH_LIMIT = 50;

interface MorphOptions {
  options: { name: string; listingCount?: ListingCount }[];
  isLoading: boolean;
  error: Error | null;
  canExpand: boolean;
  expandOptions: () => void;
  retryLoading: () => void;
}

/** The morphs to choose from: the matches of `morphQuery`, or else the commonest. Selected morphs are always included. */
export function useMorphOptions({ filters, debouncedFilters }: FilterForm, morphQuery: string): MorphOptions {
  const [isExpanded, setIsExpanded] = useState(false);
  const countsQuery = useMorphCounts(debouncedFilters, {
    morphQuery: useDebouncedValue(morphQuery),
    limit: isExpanded ? EXPANDED_MORPH_LIMIT : undefined,
  });
  const morphCounts = countsQuery.data?.items ?? [];
  const uncountedNames = filters.morph.filter((name) => !morphCounts.some((morph) => morph.name === name));

  return {
    options: [
      ...morphCounts.map(({ name, ...listingCount }) => ({ name, listingCount })),
      ...uncountedNames.map((name) => ({ name })),
    ],
    isLoading: countsQuery.isPending,
    error: countsQuery.error,
    canExpand: !isExpanded && countsQuery.data?.hasMore === true,
    expandOptions: () => setIsExpanded(true),
    retryLoading: () => void countsQuery.refetch(),
  };
}
