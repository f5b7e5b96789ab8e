import { router } from "expo-router";
import { useState } from "react";

import type { ListingStatus, ListingSummary } from "@/api/schema";
import { OwnListingRow } from "@/components/listings/own-listing-row";
import { OwnListingsHeader } from "@/components/listings/own-listings-header";
import { buildEditAction, buildStatusActions } from "@/components/listings/owner-actions";
import { ActionSheet } from "@/components/ui/action-sheet";
import { EmptyMessage } from "@/components/ui/empty-message";
import { IconButton } from "@/components/ui/icon-button";
import { PagedList } from "@/components/ui/paged-list";
import { StackScreen } from "@/components/ui/screen";
import { useListingStatusChange } from "@/hooks/listings/use-listing-status-change";
import { useOwnListings } from "@/hooks/listings/use-own-listings";
import { useItemDisclosure } from "@/hooks/use-item-disclosure";
import { t } from "@/i18n";

function openNewListing(): void {
  router.navigate("/listings/new");
}

export function OwnListingsScreen() {
  const [status, setStatus] = useState<ListingStatus>();
  const menu = useItemDisclosure<ListingSummary>();
  const query = useOwnListings({ status });
  const { changeStatus } = useListingStatusChange();
  const hasNoListings = status === undefined && query.data?.length === 0;

  return (
    <StackScreen
      title={t("listings.mine.title")}
      actions={<IconButton variant="primary" icon="add" label={t("listings.mine.add")} onPress={openNewListing} />}
    >
      <PagedList
        layout="cards"
        query={query}
        header={!hasNoListings && <OwnListingsHeader status={status} onStatusChange={setStatus} />}
        renderItem={(listing) => <OwnListingRow listing={listing} onOpenMenu={() => menu.openItem(listing)} />}
        empty={<NoListingsMessage status={status} onShowAll={() => setStatus(undefined)} />}
      />
      {menu.item && (
        <ActionSheet
          {...menu.sheetState}
          title={menu.item.name}
          actions={[buildEditAction(menu.item), ...buildStatusActions(menu.item, changeStatus)]}
        />
      )}
    </StackScreen>
  );
}

function NoListingsMessage({ status, onShowAll }: { status: ListingStatus | undefined; onShowAll: () => void }) {
  return status === undefined ? (
    <EmptyMessage
      icon="pricetag-outline"
      title={t("listings.mine.emptyTitle")}
      message={t("listings.mine.emptyMessage")}
      action={{ label: t("listings.form.newTitle"), onPress: openNewListing }}
    />
  ) : (
    <EmptyMessage
      icon="pricetag-outline"
      title={t(`listings.mine.emptyStatusTitle.${status}`)}
      message={t("listings.mine.emptyStatusMessage")}
      secondaryAction={{ label: t("listings.mine.showAll"), onPress: onShowAll }}
    />
  );
}
