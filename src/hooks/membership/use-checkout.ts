import { useMutation } from "@tanstack/react-query";

import { ApiError, isTransientError } from "@/api/api-error";
import { getErrorText } from "@/api/error-text";
import type { Account } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import type { Tone } from "@/constants/colors";
import { useAccount, useStoreAccount } from "@/hooks/accounts/use-account";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import type { BillingResult, PaidTier } from "@/services/billing";
import { showToast } from "@/state/toast";
import { isActionAllowed, type MembershipNeed } from "@/utils/membership/tier-limits";
import { navigateBack } from "@/utils/navigation";

type CheckoutResult = Exclude<BillingResult, { receipt: string }> | { status: "succeeded"; account: Account };

interface Checkout {
  purchaseTier: (tier: PaidTier) => Promise<void>;
  restorePurchases: () => void;
  isPurchasing: boolean;
  isRestoring: boolean;
  /** Why the last attempt did not change the tier. */
  notice: { tone: Tone; text: string } | null;
}

function describeOutcome(result: CheckoutResult | undefined, error: Error | null): Checkout["notice"] {
  // The server is only called after the store has succeeded.
  if (isTransientError(error)) return { tone: "accent", text: t("membership.outcomes.unconfirmed") };
  if (error instanceof ApiError) return { tone: "destructive", text: getErrorText(error) };
  const status = error ? "failed" : result?.status;
  if (status === undefined || status === "succeeded") return null;
  return { tone: status === "failed" ? "destructive" : "neutral", text: t(`membership.outcomes.${status}`) };
}

/** A purchase or restore that covers `need` returns to the screen of the blocked action. */
export function useCheckout(need?: MembershipNeed): Checkout {
  const api = useApi();
  const currentTier = useAccount().tier;
  const storeAccount = useStoreAccount();
  const { billing, confirmAction, playHaptic } = useServices();

  const { mutate, isPending, variables, data, error } = useMutation({
    mutationFn: async (request: PaidTier | "restore"): Promise<CheckoutResult> => {
      const result = await (request === "restore" ? billing.restore() : billing.purchase(request));
      if (result.status !== "succeeded") return result;
      const account = await unwrapResponse(api.POST("/membership/receipts", { body: { receipt: result.receipt } }));
      await storeAccount(account);
      return { status: "succeeded", account };
    },
  });

  function announceTier(result: CheckoutResult): void {
    if (result.status !== "succeeded") return;
    const { tier, limits, usage } = result.account;
    playHaptic("success");
    showToast({ text: t("membership.welcome", { tier: t(`membership.tiers.${tier}`) }) });
    if (need && isActionAllowed(need, limits, usage)) navigateBack();
  }

  function confirmDowngrade(tier: PaidTier): Promise<boolean> {
    const tierName = t(`membership.tiers.${tier}`);
    return confirmAction({
      title: t("membership.downgrade.title", { tier: tierName }),
      message: t("membership.downgrade.message"),
      confirmLabel: t("membership.switchPlan", { tier: tierName }),
    });
  }

  return {
    async purchaseTier(tier) {
      if (currentTier !== "pro" || (await confirmDowngrade(tier))) mutate(tier, { onSuccess: announceTier });
    },
    restorePurchases: () => mutate("restore", { onSuccess: announceTier }),
    isPurchasing: isPending && variables !== "restore",
    isRestoring: isPending && variables === "restore",
    notice: describeOutcome(data, error),
  };
}
