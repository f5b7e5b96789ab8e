import type { AnimalStatus } from "@/api/schema";
import { useAnimalLimit } from "@/hooks/breeding/use-animal-limit";
import { useRecordActions } from "@/hooks/breeding/use-record-actions";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { showToast } from "@/state/toast";
import type { LocalAnimal } from "@/utils/breeding/record-types";
import { openMembership } from "@/utils/membership/open-membership";

export function useAnimalStatusChange(
  animal: LocalAnimal,
  hasActiveListing: boolean,
): (status: AnimalStatus) => Promise<void> {
  const { confirmAction } = useServices();
  const { updateAnimal } = useRecordActions();
  const { isAtLimit, isOverLimit } = useAnimalLimit();
  const { id, name } = animal;

  function confirmListingEnd(status: "sold" | "deceased"): Promise<boolean> {
    return confirmAction({
      title: t("breeding.endListing.title", { name }),
      message: t(`breeding.endListing.${status}`),
      confirmLabel: t(`breeding.menu.markAs.${status}`),
    });
  }

  return async (status) => {
    if (status === "active" && isAtLimit) return openMembership("animals");
    if (status !== "active" && hasActiveListing && !(await confirmListingEnd(status))) return;
    updateAnimal(id, { status });
    // An undo would not reopen the listing, and over the limit the server would refuse it.
    const isUndoable = !hasActiveListing && !isOverLimit;
    const undoAction = { label: t("common.undo"), onPress: () => updateAnimal(id, { status: animal.status }) };
    showToast({ text: t(`breeding.menu.markedAs.${status}`, { name }), action: isUndoable ? undoAction : undefined });
  };
}
