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

export function parseMembershipReason(text: string | undefined): MembershipReason | undefined {
  return MEMBERSHIP_REASONS.find((reason) => reason === text);
}

export function isQuotaKind(reason: MembershipReason): reason is QuotaKind {
  return reason === "animals" || reason === "listings";
}

export function getQuota({ usage, limits }: Pick<Account, "usage" | "limits">, kind: QuotaKind): Quota {
  return kind === "animals"
    ? { count: usage.animalCount, limit: limits.maxAnimals }
    : { count: usage.activeListingCount, limit: limits.maxActiveListings };
}

/** Returns whether `limits` include the feature of `reason`, or leave room for one more record. */
export function isActionAllowed(reason: MembershipReason, limits: TierLimits, usage: TierUsage): boolean {
  if (reason === "inbreeding") return limits.hasInbreedingCheck;
  if (reason === "export") return limits.hasCsvExport;
  const { count, limit } = getQuota({ usage, limits }, reason);
  return limit === null || count < limit;
}

/** Returns the cheapest upgrade that allows the action of `reason`. */
export function recommendTier(
  tiers: TierDescription[],
  account: Account,
  reason?: MembershipReason,
): Exclude<Tier, "free"> {
  const isPlusSufficient = tiers.some(
    ({ tier, limits }) => tier === "plus" && (!reason || isActionAllowed(reason, limits, account.usage)),
  );
  return account.tier === "free" && isPlusSufficient ? "plus" : "pro";
}
