import { useMutation } from "@tanstack/react-query";

import { hasErrorCode } from "@/api/api-error";
import type { ListingStatus, ListingSummary } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { storeListing } from "@/state/listings/listing-cache";
import { showErrorToast, showToast } from "@/state/toast";
import { openMembership } from "@/utils/membership/open-membership";

export type ChangeListingStatus = (listing: ListingSummary, status: ListingStatus) => void;

/** Every status change is reversible, so it offers Undo instead of asking first. */
export function useListingStatusChange(): { changeStatus: ChangeListingStatus; isPending: boolean } {
  const api = useApi();
  const { playHaptic } = useServices();

  const { mutate, isPending } = useMutation({
    mutationFn: ({ id, status }: Pick<ListingSummary, "id" | "status">) =>
      unwrapResponse(api.PATCH("/listings/{id}", { params: { path: { id } }, body: { status } })),
    onSuccess: storeListing,
    onError: (error) => {
      if (hasErrorCode(error, "listing_limit_exceeded")) openMembership("listings");
      else if (hasErrorCode(error, "animal_limit_exceeded")) openMembership("animals");
      else showErrorToast(error);
    },
  });

  function announceChange(previousListing: ListingSummary, status: ListingStatus): void {
    playHaptic("success");
    showToast({
      text: t(`listings.manage.done.${status}`, { name: previousListing.name }),
      action: { label: t("common.undo"), onPress: () => mutate(previousListing) },
    });
  }

  return {
    changeStatus: (listing, status) =>
      mutate({ id: listing.id, status }, { onSuccess: () => announceChange(listing, status) }),
    isPending,
  };
}
