import type { AnimalStatus } from "@/api/schema";
import { useAnimalLimit } from "@/hooks/breeding/use-animal-limit";
import { useConfirmListingEnd } from "@/hooks/breeding/use-confirm-listing-end";
import { useRecordActions } from "@/hooks/breeding/use-record-actions";
import { t } from "@/i18n";
import { showToast } from "@/state/toast";
import type { LocalAnimal } from "@/utils/breeding/record-types";
import { openMembership } from "@/utils/membership/open-membership";

export function useAnimalStatusChange(animal: LocalAnimal): (status: AnimalStatus) => Promise<void> {
  const confirmListingEnd = useConfirmListingEnd();
  const { updateAnimal } = useRecordActions();
  const { isAtLimit, isOverLimit } = useAnimalLimit();
  const { id, name } = animal;

  return async (status) => {
    if (status === "active" && isAtLimit) return openMembership("animals");
    if (!(await confirmListingEnd(animal, status))) return;
    updateAnimal(id, { status });
    // An undo would not reopen the listing, and over the limit the server would refuse it.
    const isUndoable = !animal.activeListing && !isOverLimit;
    const undoAction = { label: t("common.undo"), onPress: () => updateAnimal(id, { status: animal.status }) };
    showToast({ text: t(`breeding.menu.markedAs.${status}`, { name }), action: isUndoable ? undoAction : undefined });
  };
}
