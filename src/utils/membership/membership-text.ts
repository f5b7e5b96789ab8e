import type { Account, Tier } from "@/api/schema";
import { t } from "@/i18n";
import { formatIsoDate } from "@/utils/calendar-date";
import { formatDate } from "@/utils/date-text";
import { getQuota, isQuotaKind, type MembershipReason } from "@/utils/membership/tier-limits";

export function describeMembershipReason(reason: MembershipReason, account: Account): { title: string; text: string } {
  const limit = isQuotaKind(reason) ? getQuota(account, reason).limit : null;
  return {
    title: t(`membership.reasons.${reason}.title`),
    text: t(`membership.reasons.${reason}.message`, { tier: t(`membership.tiers.${account.tier}`), limit }),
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
