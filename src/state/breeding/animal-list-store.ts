import { defineUserStore } from "@/state/user-store";
import type { AnimalOrder } from "@/utils/breeding/animal-search";

export interface AnimalListPreferences {
  order: AnimalOrder;
  layout: "grid" | "rows";
}

export const getAnimalListStore = defineUserStore<AnimalListPreferences>("animal-list", {
  order: "name",
  layout: "grid",
});
