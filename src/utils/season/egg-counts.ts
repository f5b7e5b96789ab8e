import type { EggStatus } from "@/api/schema";

export const EGG_GROUPS = ["incubating", "hatched", "lost"] as const;

export type EggGroup = (typeof EGG_GROUPS)[number];
export type EggCounts = Record<EggGroup | "laid", number>;

export function getEggGroup({ status }: { status: EggStatus }): EggGroup {
  return status === "infertile" || status === "failed" ? "lost" : status;
}

export function countEggs(clutches: readonly { eggs: readonly { status: EggStatus }[] }[]): EggCounts {
  const counts = { laid: 0, incubating: 0, hatched: 0, lost: 0 };
  for (const { eggs } of clutches) {
    counts.laid += eggs.length;
    for (const egg of eggs) counts[getEggGroup(egg)] += 1;
  }
  return counts;
}

/** Returns the hatched share of the resolved eggs, or null if no egg is resolved. */
export function calculateHatchRate({ hatched, lost }: EggCounts): number | null {
  return hatched + lost === 0 ? null : hatched / (hatched + lost);
}
