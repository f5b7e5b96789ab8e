import { router } from "expo-router";

import { TierLimitMessage } from "@/components/membership/tier-limit-message";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { VStack } from "@/components/ui/stack";
import { useAnimalLimit } from "@/hooks/breeding/use-animal-limit";
import { useEggActions } from "@/hooks/season/use-egg-actions";
import { t } from "@/i18n";
import { openMembership } from "@/utils/membership/open-membership";
import type { LinkedEgg } from "@/utils/season/season-index";

const UNHATCHED_STATUSES = ["incubating", "infertile", "failed"] as const;

interface EggStatusButtonsProps {
  egg: LinkedEgg;
  closeAndRun: (callback: () => void) => void;
}

export function EggStatusButtons(props: EggStatusButtonsProps) {
  return props.egg.status === "hatched" ? <HatchedEggButtons {...props} /> : <UnhatchedEggButtons {...props} />;
}

function UnhatchedEggButtons({ egg, closeAndRun }: EggStatusButtonsProps) {
  const { isAtLimit, isOverLimit } = useAnimalLimit();
  const { hatchEgg, markEgg } = useEggActions(egg);
  return (
    <VStack gap="sm">
      {!isAtLimit ? (
        <Button label={t("season.egg.mark.hatched")} icon="sparkles" onPress={() => closeAndRun(hatchEgg)} />
      ) : (
        <>
          <TierLimitMessage reason="animals" onOpenMembership={() => closeAndRun(() => openMembership("animals"))} />
          <AppText variant="caption" color="mutedForeground" align="center">
            {t("season.egg.hatchLater")}
          </AppText>
        </>
      )}
      <ButtonRow>
        {UNHATCHED_STATUSES.filter((status) => status !== egg.status).map((status) => (
          <Button
            key={status}
            label={t(`season.egg.mark.${status}`)}
            variant="secondary"
            isDisabled={isOverLimit}
            onPress={() => closeAndRun(() => markEgg(status))}
          />
        ))}
      </ButtonRow>
    </VStack>
  );
}

function HatchedEggButtons({ egg, closeAndRun }: EggStatusButtonsProps) {
  const { confirmUndoHatch } = useEggActions(egg);
  const { hatchling } = egg;
  return (
    <VStack gap="sm">
      {hatchling && (
        <Button
          label={t("season.egg.openHatchling")}
          onPress={() => closeAndRun(() => router.navigate(`/animals/${hatchling.id}`))}
        />
      )}
      <ButtonRow>
        {hatchling && (
          <Button
            label={t("season.egg.editHatch")}
            variant="secondary"
            onPress={() => closeAndRun(() => router.navigate(`/eggs/${egg.id}`))}
          />
        )}
        <Button label={t("season.egg.undoHatch")} variant="destructive" onPress={() => closeAndRun(confirmUndoHatch)} />
      </ButtonRow>
    </VStack>
  );
}
