import { useState } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/accounts/use-account";
import { useDiscoverSearch } from "@/hooks/search/use-discover-search";
import { useAndroidBackButton } from "@/hooks/use-android-back-button";
import { getRecentQueriesStore } from "@/state/search/discover-store";
import type { SearchFilters } from "@/utils/search/filters";
import { foldSearchText } from "@/utils/search-text";

const MAX_RECENT_QUERY_COUNT = 5;

export interface SearchInput {
  text: string;
  /** True while suggestions cover the results. */
  isEditing: boolean;
  recentQueries: string[];
  changeText: (text: string) => void;
  startEditing: () => void;
  stopEditing: () => void;
  submitQuery: (query: string) => void;
  /** Replaces the typed text by `changes`, and adds `label` to the recent queries. */
  applySuggestion: (label: string, changes: Partial<SearchFilters>) => void;
  clearRecentQueries: () => void;
}

export function useSearchInput(): SearchInput {
  const { filters, updateFilters } = useDiscoverSearch();
  const recentStore = getRecentQueriesStore(useAccount().id);
  const recentQueries = useStore(recentStore, (state) => state.queries);
  const [draftText, setDraftText] = useState<string | null>(null);
  const isEditing = draftText !== null;
  const text = draftText ?? filters.query ?? "";

  function stopEditing(): void {
    Keyboard.dismiss();
    setDraftText(null);
  }

  function applySuggestion(label: string, changes: Partial<SearchFilters>): void {
    const otherQueries = recentQueries.filter((query) => foldSearchText(query) !== foldSearchText(label));
    if (label) recentStore.setState({ queries: [label, ...otherQueries].slice(0, MAX_RECENT_QUERY_COUNT) });
    updateFilters({ query: null, ...changes });
    stopEditing();
  }

  function changeText(nextText: string): void {
    // The field's clear button also works without focus, and then removes the applied query.
    if (!isEditing && nextText === "") updateFilters({ query: null });
    else setDraftText(nextText);
  }

  useAndroidBackButton(isEditing, stopEditing);

  return {
    text,
    isEditing,
    recentQueries,
    changeText,
    startEditing: () => setDraftText(text),
    stopEditing,
    submitQuery: (query) => applySuggestion(query.trim(), { query: query.trim() || null }),
    applySuggestion,
    clearRecentQueries: () => recentStore.setState({ queries: [] }),
  };
}
