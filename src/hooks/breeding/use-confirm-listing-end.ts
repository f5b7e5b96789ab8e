import type { AnimalStatus } from "@/api/schema";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import type { LocalAnimal } from "@/utils/breeding/record-types";

/** Returns the function that asks before `status` ends the listing of `animal`. It resolves to true if none ends. */
export function useConfirmListingEnd(): (animal: LocalAnimal, status: AnimalStatus) => Promise<boolean> {
  const { confirmAction } = useServices();

  return async ({ name, activeListing }, status) => {
    if (!activeListing || status === "active") return true;
    return confirmAction({
      title: t("breeding.endListing.title", { name }),
      message: t(`breeding.endListing.${status}`),
      confirmLabel: t(`breeding.menu.markAs.${status}`),
    });
  };
}
