import { useMemo, useState } from "react";
import { useStore } from "zustand";

import type { AnimalStatus } from "@/api/schema";
import { useAccount } from "@/hooks/accounts/use-account";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { useValueWhileFocused } from "@/hooks/use-value-while-focused";
import { getAnimalListStore, type AnimalListPreferences } from "@/state/breeding/animal-list-store";
import { groupMatchingAnimals, NO_ANIMAL_FILTERS, type AnimalFilters } from "@/utils/breeding/animal-filters";
import { orderAnimals } from "@/utils/breeding/animal-search";
import type { LocalAnimal } from "@/utils/breeding/record-types";

export interface AnimalList extends AnimalListPreferences {
  isCollectionEmpty: boolean;
  matchesByStatus: Record<AnimalStatus, LocalAnimal[]>;
  status: AnimalStatus;
  setStatus: (status: AnimalStatus) => void;
  filters: AnimalFilters;
  hasFilters: boolean;
  updateFilters: (changes: Partial<AnimalFilters>) => void;
  clearFilters: () => void;
  toggleOrder: () => void;
  toggleLayout: () => void;
}

export function useAnimalList(): AnimalList {
  const { animals } = useValueWhileFocused(useBreedingRecords());
  const preferencesStore = getAnimalListStore(useAccount().id);
  const { order, layout } = useStore(preferencesStore);
  const [status, setStatus] = useState<AnimalStatus>("active");
  const [filters, setFilters] = useState(NO_ANIMAL_FILTERS);
  // Memoized apart from the filters, so that a keystroke does not sort the collection again.
  const orderedAnimals = useMemo(() => orderAnimals(animals.values(), order), [animals, order]);

  return {
    isCollectionEmpty: animals.size === 0,
    matchesByStatus: groupMatchingAnimals(orderedAnimals, filters),
    status,
    setStatus,
    filters,
    hasFilters: Object.values(filters).some(Boolean),
    updateFilters: (changes) => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters(NO_ANIMAL_FILTERS),
    order,
    layout,
    toggleOrder: () => preferencesStore.setState({ order: order === "name" ? "youngest" : "name" }),
    toggleLayout: () => preferencesStore.setState({ layout: layout === "grid" ? "rows" : "grid" }),
  };
}
