import { Notice } from "@/components/ui/notice";
import { useAccount } from "@/hooks/accounts/use-account";
import { t } from "@/i18n";
import { openMembership } from "@/utils/membership/open-membership";
import { getQuota, type QuotaKind } from "@/utils/membership/tier-limits";

/** Says why records are read-only after a downgrade. It renders nothing within the limit. */
export function OverLimitBanner({ kind }: { kind: QuotaKind }) {
  const account = useAccount();
  const { count, limit } = getQuota(account, kind);
  if (limit === null || count <= limit) return null;
  return (
    <Notice
      icon="lock-closed-outline"
      title={t(`membership.overLimit.${kind}.title`)}
      text={t(`membership.overLimit.${kind}.message`, {
        tier: t(`membership.tiers.${account.tier}`),
        limit,
        count: count - limit,
      })}
      action={{ label: t("membership.upgrade"), onPress: () => openMembership(kind, 0) }}
    />
  );
}
