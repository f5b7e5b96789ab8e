import type { Account, Tier } from "@/api/schema";
import { t } from "@/i18n";
import { formatIsoDate } from "@/utils/calendar-date";
import { formatDate } from "@/utils/date-text";
import { getQuota, getRequiredCount, isQuotaKind, type MembershipNeed } from "@/utils/membership/tier-limits";

export function describeMembershipNeed(
  { reason, addedCount }: MembershipNeed,
  account: Account,
): { title: string; text: string } {
  const tier = t(`membership.tiers.${account.tier}`);
  const quota = isQuotaKind(reason) ? getQuota(account, reason) : undefined;
  const limit = quota?.limit;
  if (reason === "animals" && quota && addedCount !== undefined) {
    return {
      title: t("membership.animalNeed.title", { requiredCount: getRequiredCount(quota, addedCount) }),
      text: t("membership.animalNeed.message", { tier, limit }),
    };
  }
  return {
    title: t(`membership.reasons.${reason}.title`),
    text: t(`membership.reasons.${reason}.message`, { tier, limit }),
  };
}

export function describeTierTerm({ tier, tierExpiresAt }: Account, renewsAt: string | null): string {
  if (tierExpiresAt === null) return t("membership.freeForever");
  const date = formatDate(formatIsoDate(new Date(tierExpiresAt)), "long");
  if (tier === "free") return t("membership.endedOn", { date });
  return t(renewsAt === null ? "membership.activeUntil" : "membership.renewsOn", { date });
}

export function getPurchaseLabel(currentTier: Tier, selectedTier: Tier): string {
  const tier = t(`membership.tiers.${selectedTier}`);
  if (selectedTier === currentTier) return t("membership.currentPlan", { tier });
  return t(currentTier === "free" ? "membership.subscribe" : "membership.switchPlan", { tier });
}
