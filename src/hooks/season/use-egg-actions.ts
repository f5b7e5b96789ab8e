import { router } from "expo-router";

import type { EggStatus } from "@/api/schema";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { useRecordActions } from "@/hooks/breeding/use-record-actions";
import { useCurrentDate } from "@/hooks/use-current-date";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { showToast } from "@/state/toast";
import type { LinkedEgg } from "@/utils/season/season-index";
import { formatHatchlingName } from "@/utils/season/season-text";

interface EggActions {
  /** Saves the hatch, then opens the hatchling's optional details. */
  hatchEgg: () => void;
  markEgg: (status: Exclude<EggStatus, "hatched">) => void;
  /** Resolves to whether the user confirmed. */
  confirmUndoHatch: () => Promise<boolean>;
}

export function useEggActions(egg: LinkedEgg): EggActions {
  const currentDate = useCurrentDate();
  const { deletedAnimals } = useBreedingRecords();
  const { updateEgg } = useRecordActions();
  const { confirmAction, playHaptic } = useServices();

  function hatchEgg(): void {
    const { laidOn } = egg.clutch;
    updateEgg(egg.id, {
      status: "hatched",
      hatchedOn: currentDate < laidOn ? laidOn : currentDate,
      // Hatching again after an undo restores the hatchling with the name that it had.
      hatchlingName: deletedAnimals.get(egg.id)?.name || formatHatchlingName(egg),
    });
    playHaptic("success");
    router.navigate(`/eggs/${egg.id}`);
  }

  function markEgg(status: Exclude<EggStatus, "hatched">): void {
    updateEgg(egg.id, { status });
    const restoreStatus = () => updateEgg(egg.id, { status: egg.status, hatchedOn: egg.hatchedOn });
    showToast({
      text: t(`season.egg.marked.${status}`, { index: egg.index }),
      action: { label: t("common.undo"), onPress: restoreStatus },
    });
  }

  async function confirmUndoHatch(): Promise<boolean> {
    const isConfirmed =
      !egg.hatchling ||
      (await confirmAction({
        title: t("season.egg.undoConfirmation.title"),
        message: t("season.egg.undoConfirmation.message", { name: egg.hatchling.name }),
        confirmLabel: t("season.egg.undoHatch"),
        isDestructive: true,
      }));
    if (isConfirmed) markEgg("incubating");
    return isConfirmed;
  }

  return { hatchEgg, markEgg, confirmUndoHatch };
}
