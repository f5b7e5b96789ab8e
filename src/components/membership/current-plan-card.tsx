import { UsageMeter } from "@/components/membership/usage-meter";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { FootprintTrail } from "@/components/ui/footprint-trail";
import { VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import { useAccount } from "@/hooks/accounts/use-account";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import { describeTierTerm } from "@/utils/membership/membership-text";

export function CurrentPlanCard({ renewsAt }: { renewsAt: string | null }) {
  const styles = useStyles();
  const account = useAccount();
  return (
    <Card style={styles.card}>
      <VStack gap="xs" style={styles.header}>
        <FootprintTrail color="bannerForeground" />
        <AppText variant="overline" color="bannerForeground">
          {t("membership.yourPlan")}
        </AppText>
        <AppText role="heading" variant="headline" color="bannerForeground">
          {t("membership.planName", { tier: t(`membership.tiers.${account.tier}`) })}
        </AppText>
        <AppText color="bannerForeground">{describeTierTerm(account, renewsAt)}</AppText>
      </VStack>
      <VStack gap="lg" style={styles.usage}>
        {account.isBreeder ? (
          <>
            <UsageMeter kind="animals" />
            <UsageMeter kind="listings" />
          </>
        ) : (
          <AppText color="mutedForeground">{t("membership.keeperNote")}</AppText>
        )}
      </VStack>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: 0, overflow: "hidden" },
  header: { padding: spacingScale.lg, overflow: "hidden", backgroundColor: colors.banner },
  usage: { padding: spacingScale.lg },
}));
