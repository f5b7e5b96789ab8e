import type { Account } from "@/api/schema";
import { t } from "@/i18n";
import { getQuota, isQuotaKind, type MembershipReason } from "@/utils/membership/tier-limits";

export function describeMembershipReason(reason: MembershipReason, account: Account): { title: string; text: string } {
  const limit = isQuotaKind(reason) ? getQuota(account, reason).limit : null;
  return {
    title: t(`membership.reasons.${reason}.title`),
    text: t(`membership.reasons.${reason}.message`, { tier: t(`membership.tiers.${account.tier}`), limit }),
  };
}
