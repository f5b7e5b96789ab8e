import { UsageMeter } from "@/components/membership/usage-meter";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconCircle } from "@/components/ui/icon-circle";
import { VStack } from "@/components/ui/stack";
import { useAccount } from "@/hooks/accounts/use-account";
import { t } from "@/i18n";
import { describeMembershipNeed } from "@/utils/membership/membership-text";
import { openMembership } from "@/utils/membership/open-membership";
import { isQuotaKind, type MembershipNeed } from "@/utils/membership/tier-limits";

interface TierLimitMessageProps extends MembershipNeed {
  /** Replaces the words for `reason`. */
  description?: { title: string; text: string };
  /** Replaces the navigation, for a sheet that must close first. */
  onOpenMembership?: () => void;
}

/** A card with the limit that blocks an action, the current usage and the way to Membership. */
export function TierLimitMessage({ reason, addedCount, description, onOpenMembership }: TierLimitMessageProps) {
  const account = useAccount();
  const { title, text } = description ?? describeMembershipNeed({ reason, addedCount }, account);
  return (
    <Card>
      <VStack gap="lg">
        <VStack gap="sm" align="center">
          <IconCircle icon="ribbon-outline" tone="accent" size={56} />
          <AppText role="heading" variant="sectionTitle" align="center">
            {title}
          </AppText>
          <AppText color="mutedForeground" align="center">
            {text}
          </AppText>
        </VStack>
        {isQuotaKind(reason) && <UsageMeter kind={reason} />}
        <Button
          label={t("membership.seePlans")}
          onPress={onOpenMembership ?? (() => openMembership(reason, addedCount))}
        />
      </VStack>
    </Card>
  );
}
