import type { ListingStatus } from "@/api/schema";
import { Badge } from "@/components/ui/badge";
import type { Tone } from "@/constants/colors";
import { t } from "@/i18n";

const statusTones: Record<ListingStatus, Tone> = {
  available: "brand",
  reserved: "accent",
  sold: "destructive",
  withdrawn: "neutral",
};

export function ListingStatusBadge({ status }: { status: ListingStatus }) {
  return <Badge label={t(`listings.status.${status}`)} tone={statusTones[status]} />;
}
