import { defineUserStore } from "@/state/user-store";

/** A null `season` follows the default season, also when a pairing from another device starts a new one. */
export const getSeasonStore = defineUserStore<{ season: number | null }>("season", { season: null });
