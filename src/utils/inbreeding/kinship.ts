import type { Tone } from "@/constants/colors";
import type { LocalAnimal } from "@/utils/breeding/record-types";

export interface AnimalPair {
  first: LocalAnimal;
  second: LocalAnimal;
}

export const KINSHIP_SCALE = ["unrelated", "cousins", "halfSiblings", "fullSiblings"] as const;
export type KinshipSegment = (typeof KINSHIP_SCALE)[number];

interface Kinship {
  level: "none" | "distant" | "cousins" | "halfSiblings" | "fullSiblings";
  segment: KinshipSegment;
  tone: Tone;
}

/** Returns the closest relationship whose offspring have at most `coefficient`. */
export function classifyKinship(coefficient: number): Kinship {
  if (coefficient >= 1 / 4) return { level: "fullSiblings", segment: "fullSiblings", tone: "destructive" };
  if (coefficient >= 1 / 8) return { level: "halfSiblings", segment: "halfSiblings", tone: "accent" };
  if (coefficient >= 1 / 16) return { level: "cousins", segment: "cousins", tone: "accent" };
  if (coefficient > 0) return { level: "distant", segment: "cousins", tone: "neutral" };
  return { level: "none", segment: "unrelated", tone: "neutral" };
}
