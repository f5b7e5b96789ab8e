import { router } from "expo-router";

import { EggIllustration } from "@/components/season/egg-illustration";
import { HeroCard } from "@/components/season/hero-card";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { HStack, VStack } from "@/components/ui/stack";
import { t } from "@/i18n";
import type { FirstStep } from "@/utils/season/first-step";

const STEP_COUNT = 3;
const stepTargets = {
  animals: { position: 1, href: "/animals/new" },
  missingMale: { position: 1, href: "/animals/new?sex=male" },
  missingFemale: { position: 1, href: "/animals/new?sex=female" },
  pairing: { position: 2, href: "/pairings/new" },
  clutch: { position: 3, href: "/clutches/new" },
} as const;

export function FirstStepCard({ step }: { step: FirstStep }) {
  const { position, href } = stepTargets[step];
  return (
    <HeroCard>
      <AppText variant="overline" color="brand">
        {t("season.start.step", { position, stepCount: STEP_COUNT })}
      </AppText>
      <HStack gap="md">
        <VStack gap="xs" isFlexible>
          <AppText role="heading" variant="headline">
            {t(`season.start.${step}.title`)}
          </AppText>
          <AppText>{t(`season.start.${step}.message`)}</AppText>
        </VStack>
        <EggIllustration status="hatched" width={64} />
      </HStack>
      <Button label={t(`season.start.${step}.action`)} icon="add" onPress={() => router.navigate(href)} />
    </HeroCard>
  );
}
