import { router } from "expo-router";
import { useWindowDimensions } from "react-native";

import type { ListingSummary } from "@/api/schema";
import { buildEditAction, buildStatusActions } from "@/components/listings/owner-actions";
import { ActionSheet } from "@/components/ui/action-sheet";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { useListingStatusChange } from "@/hooks/listings/use-listing-status-change";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";

/** Below this window width, full-size buttons with icons would wrap to a second row. */
const MIN_FULL_SIZE_WIDTH = 360;

interface FooterButtonsProps {
  listing: ListingSummary;
  isCompact: boolean;
}

export function ListingFooter({ listing, isOwner }: { listing: ListingSummary; isOwner: boolean }) {
  const isCompact = useWindowDimensions().width < MIN_FULL_SIZE_WIDTH;
  if (isOwner) return <OwnerButtons listing={listing} isCompact={isCompact} />;
  return <KeeperButtons listing={listing} isCompact={isCompact} />;
}

function KeeperButtons({ listing, isCompact }: FooterButtonsProps) {
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        isCompact={isCompact}
        label={t("listings.detail.breederPage")}
        onPress={() => router.navigate(`/b/${listing.breederSlug}`)}
      />
      <Button
        isCompact={isCompact}
        icon={isCompact ? undefined : "chatbubble"}
        label={t("listings.detail.chat")}
        onPress={() => router.navigate(`/chats/${listing.breederId}?listingId=${listing.id}`)}
      />
    </ButtonRow>
  );
}

function OwnerButtons({ listing, isCompact }: FooterButtonsProps) {
  const statusMenu = useDisclosure();
  const { changeStatus, isPending } = useListingStatusChange();
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          isCompact={isCompact}
          isPending={isPending}
          label={t("listings.manage.title")}
          onPress={statusMenu.onOpen}
        />
        <Button isCompact={isCompact} {...buildEditAction(listing)} />
      </ButtonRow>
      <ActionSheet
        {...statusMenu}
        title={t("listings.manage.title")}
        actions={buildStatusActions(listing, changeStatus)}
      />
    </>
  );
}
