import { router } from "expo-router";

import type { ListingStatus, ListingSummary } from "@/api/schema";
import type { SheetAction } from "@/components/ui/action-sheet";
import type { ButtonAction } from "@/components/ui/button";
import type { ChangeListingStatus } from "@/hooks/listings/use-listing-status-change";
import { t } from "@/i18n";

const transitions = {
  reserve: { status: "reserved", icon: "bookmark-outline" },
  unreserve: { status: "available", icon: "pricetag-outline" },
  relist: { status: "available", icon: "pricetag-outline" },
  sell: { status: "sold", icon: "checkmark-circle-outline" },
  withdraw: { status: "withdrawn", icon: "eye-off-outline" },
} as const;

const transitionsByStatus: Record<ListingStatus, (keyof typeof transitions)[]> = {
  available: ["reserve", "sell", "withdraw"],
  reserved: ["unreserve", "sell", "withdraw"],
  sold: ["relist", "withdraw"],
  withdrawn: ["relist"],
};

export function buildStatusActions(listing: ListingSummary, changeStatus: ChangeListingStatus): SheetAction[] {
  return transitionsByStatus[listing.status].map((name) => ({
    label: t(`listings.manage.${name}.label`),
    description: t(`listings.manage.${name}.description`),
    icon: transitions[name].icon,
    isDestructive: name === "withdraw",
    onPress: () => changeStatus(listing, transitions[name].status),
  }));
}

export function buildEditAction(listing: ListingSummary): ButtonAction {
  return {
    label: t("listings.manage.edit"),
    icon: "create-outline",
    onPress: () => router.navigate(`/listings/${listing.id}/edit`),
  };
}
