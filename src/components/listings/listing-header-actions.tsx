import { router } from "expo-router";

import type { ListingSummary } from "@/api/schema";
import { SaveListingButton } from "@/components/listings/save-listing-button";
import { ReportSheet } from "@/components/moderation/report-sheet";
import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { useModerationActions } from "@/hooks/moderation/use-moderation-actions";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { showErrorToast } from "@/state/toast";
import { formatMorphTitle } from "@/utils/animal-text";

interface ListingHeaderActionsProps {
  listing: ListingSummary;
  /** Undefined until the listing has loaded. */
  shareUrl: string | undefined;
  isOwner: boolean;
}

export function ListingHeaderActions({ listing, shareUrl, isOwner }: ListingHeaderActionsProps) {
  const { apiUrl, sharing } = useServices();
  const menu = useDisclosure();
  const moderation = useModerationActions({ targetType: "listing", targetId: listing.id, ownerId: listing.breederId });
  const title = formatMorphTitle(listing.morphs);
  const link = {
    title: t("listings.detail.shareTitle", { title, breederName: listing.breederName }),
    url: shareUrl ?? `${apiUrl}/l/${listing.id}`,
  };
  const recordAction: SheetAction = {
    label: t("listings.manage.openRecord"),
    icon: "document-text-outline",
    onPress: () => router.navigate(`/animals/${listing.animalId}`),
  };

  return (
    <>
      {!isOwner && <SaveListingButton listingId={listing.id} />}
      {listing.status !== "withdrawn" && (
        <IconButton
          icon="share-outline"
          label={t("listings.detail.share")}
          onPress={() => void sharing.shareLink(link).catch(showErrorToast)}
        />
      )}
      <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={menu.onOpen} />
      <ActionSheet {...menu} title={title} actions={[isOwner && recordAction, ...moderation.actions]} />
      <ReportSheet {...moderation.reportSheet} />
    </>
  );
}
