import type { Account, Tier, TierDescription, TierLimits, TierUsage } from "@/api/schema";

const MEMBERSHIP_REASONS = ["animals", "listings", "inbreeding", "export"] as const;

/** The limit or feature that led the user to Membership. */
export type MembershipReason = (typeof MEMBERSHIP_REASONS)[number];
export type QuotaKind = Extract<MembershipReason, "animals" | "listings">;

export interface Quota {
  count: number;
  /** Null means unlimited. */
  limit: number | null;
}

/** What a blocked action needs of a tier. */
export interface MembershipNeed {
  reason: MembershipReason;
  /** For a quota, the number of records that the action adds. The default is 1. */
  addedCount?: number;
}

export function parseMembershipNeed(params: { reason?: string; addedCount?: string }): MembershipNeed | undefined {
  const reason = MEMBERSHIP_REASONS.find((candidate) => candidate === params.reason);
  const addedCount = /^\d+$/.test(params.addedCount ?? "") ? Number(params.addedCount) : undefined;
  return reason && { reason, addedCount };
}

export function isQuotaKind(reason: MembershipReason): reason is QuotaKind {
  return reason === "animals" || reason === "listings";
}

export function getQuota({ usage, limits }: Pick<Account, "usage" | "limits">, kind: QuotaKind): Quota {
  return kind === "animals"
    ? { count: usage.animalCount, limit: limits.maxAnimals }
    : { count: usage.activeListingCount, limit: limits.maxActiveListings };
}

export function getRequiredCount({ count }: Quota, addedCount = 1): number {
  return count + addedCount;
}

/** Returns whether `limits` include the feature of `reason`, or leave room for `addedCount` more records. */
export function isActionAllowed({ reason, addedCount }: MembershipNeed, limits: TierLimits, usage: TierUsage): boolean {
  if (reason === "inbreeding") return limits.hasInbreedingCheck;
  if (reason === "export") return limits.hasCsvExport;
  const quota = getQuota({ usage, limits }, reason);
  return quota.limit === null || getRequiredCount(quota, addedCount) <= quota.limit;
}

/** Returns the cheapest upgrade that covers `need`. */
export function recommendTier(
  tiers: TierDescription[],
  account: Account,
  need?: MembershipNeed,
): Exclude<Tier, "free"> {
  const isPlusSufficient = tiers.some(
    ({ tier, limits }) => tier === "plus" && (!need || isActionAllowed(need, limits, account.usage)),
  );
  return account.tier === "free" && isPlusSufficient ? "plus" : "pro";
}
