import type { AnimalStatus } from "@/api/schema";
import { Badge } from "@/components/ui/badge";
import { t } from "@/i18n";

export function AnimalStatusBadge({ status }: { status: AnimalStatus }) {
  return status !== "active" && <Badge tone="neutral" label={t(`breeding.status.${status}`)} />;
}
