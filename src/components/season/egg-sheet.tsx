import { router } from "expo-router";

import { EggIllustration } from "@/components/season/egg-illustration";
import { EggStatusButtons } from "@/components/season/egg-status-buttons";
import { AppText } from "@/components/ui/app-text";
import { Sheet, type SheetState } from "@/components/ui/sheet";
import { HStack, VStack } from "@/components/ui/stack";
import { TextButton } from "@/components/ui/text-button";
import { useClutchCaption } from "@/hooks/season/use-clutch-caption";
import { useAfterDismiss } from "@/hooks/use-after-dismiss";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import type { LinkedEgg } from "@/utils/season/season-index";
import { formatEggName, formatEggStatus, formatPairName } from "@/utils/season/season-text";

interface EggSheetProps extends SheetState {
  /** As it was when the sheet opened, so that the buttons do not change while the sheet closes. */
  egg: LinkedEgg;
}

export function EggSheet({ egg, isOpen, onClose }: EggSheetProps) {
  const currentDate = useCurrentDate();
  const clutchCaption = useClutchCaption(egg.clutch);
  const { closeAndRun, onDismiss } = useAfterDismiss(onClose);

  // The buttons stay pressable while the sheet fades out.
  function closeAndRunOnce(callback: () => void): void {
    if (isOpen) closeAndRun(callback);
  }

  function openLabel(): void {
    router.navigate({
      pathname: "/labels",
      params: egg.hatchling ? { animalIds: egg.hatchling.id } : { eggIds: egg.id },
    });
  }

  return (
    <Sheet
      title={egg.hatchling?.name ?? formatEggName(egg)}
      accessory={
        <TextButton label={t("season.egg.printLabel")} icon="qr-code" onPress={() => closeAndRunOnce(openLabel)} />
      }
      isOpen={isOpen}
      onClose={onClose}
      onDismiss={onDismiss}
    >
      <HStack gap="lg">
        <EggIllustration status={egg.status} width={64} />
        <VStack isFlexible>
          <AppText variant="emphasis" numberOfLines={2}>
            {formatPairName(egg.clutch.pairing)}
          </AppText>
          <AppText>{formatEggStatus(egg, currentDate)}</AppText>
          <AppText variant="caption" color="mutedForeground">
            {clutchCaption}
          </AppText>
        </VStack>
      </HStack>
      <EggStatusButtons egg={egg} closeAndRun={closeAndRunOnce} />
    </Sheet>
  );
}
