import { AppText } from "@/components/ui/app-text";
import { ProgressBar } from "@/components/ui/progress-bar";
import { HStack, VStack } from "@/components/ui/stack";
import { useQuota } from "@/hooks/membership/use-quota";
import { t } from "@/i18n";
import type { QuotaKind } from "@/utils/membership/tier-limits";

export function UsageMeter({ kind }: { kind: QuotaKind }) {
  const { count, limit } = useQuota(kind);
  const label = t(`membership.features.${kind}`);
  const isFull = limit !== null && count >= limit;
  return (
    <VStack gap="sm">
      <HStack gap="md">
        <VStack isFlexible>
          <AppText variant="control">{label}</AppText>
        </VStack>
        <AppText variant="numeric" color={isFull ? "accentText" : "foreground"}>
          {limit === null ? t("membership.unlimitedUsage", { count }) : t("membership.usage", { count, limit })}
        </AppText>
      </HStack>
      {limit !== null && <ProgressBar label={label} fraction={count / limit} color={isFull ? "accent" : "brand"} />}
    </VStack>
  );
}
