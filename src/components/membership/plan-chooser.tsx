import { useState } from "react";

import { CurrentPlanCard } from "@/components/membership/current-plan-card";
import { PlanOptions } from "@/components/membership/plan-options";
import { TierTable } from "@/components/membership/tier-table";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ContentSection } from "@/components/ui/content-section";
import { FooterBar } from "@/components/ui/footer-bar";
import { Notice } from "@/components/ui/notice";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useAccount } from "@/hooks/accounts/use-account";
import { useCheckout } from "@/hooks/membership/use-checkout";
import type { MembershipOffer } from "@/hooks/membership/use-membership-offer";
import { t } from "@/i18n";
import { describeMembershipNeed, getPurchaseLabel } from "@/utils/membership/membership-text";
import { isActionAllowed, recommendTier, type MembershipNeed } from "@/utils/membership/tier-limits";

export function PlanChooser({ offer, need }: { offer: MembershipOffer; need?: MembershipNeed }) {
  const account = useAccount();
  const checkout = useCheckout(need);
  const [selectedTier, setSelectedTier] = useState(() => recommendTier(offer.tiers, account, need));
  const isRestorable = account.tier === "free" && offer.storeTier !== "free";

  return (
    <>
      <ScrollContent>
        {need && !isActionAllowed(need, account.limits, account.usage) && (
          <Notice icon="lock-closed-outline" {...describeMembershipNeed(need, account)} />
        )}
        {isRestorable && (
          <Notice
            tone="brand"
            icon="ribbon-outline"
            text={t("membership.restorable", { tier: t(`membership.tiers.${offer.storeTier}`) })}
            action={{ label: t("membership.restoreShort"), onPress: checkout.restorePurchases }}
          />
        )}
        <CurrentPlanCard renewsAt={offer.renewsAt} />
        <ContentSection title={t("membership.choosePlan")}>
          <PlanOptions plans={offer.plans} selectedTier={selectedTier} onSelect={setSelectedTier} />
        </ContentSection>
        <ContentSection title={t("membership.comparePlans")}>
          <TierTable tiers={offer.tiers} selectedTier={selectedTier} />
        </ContentSection>
        <Button
          variant="secondary"
          label={t("membership.restore")}
          isPending={checkout.isRestoring}
          isDisabled={checkout.isPurchasing}
          onPress={checkout.restorePurchases}
        />
        <AppText variant="caption" color="mutedForeground" align="center">
          {t("membership.terms")}
        </AppText>
      </ScrollContent>
      <FooterBar>
        {checkout.notice && <Notice {...checkout.notice} />}
        <Button
          label={getPurchaseLabel(account.tier, selectedTier)}
          isPending={checkout.isPurchasing}
          isDisabled={selectedTier === account.tier || checkout.isRestoring}
          onPress={() => checkout.purchaseTier(selectedTier)}
        />
      </FooterBar>
    </>
  );
}
