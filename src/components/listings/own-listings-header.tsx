import type { ListingStatus } from "@/api/schema";
import { OverLimitBanner } from "@/components/membership/over-limit-banner";
import { UsageMeter } from "@/components/membership/usage-meter";
import { Chip } from "@/components/ui/chip";
import { ChipScroller } from "@/components/ui/chip-group";
import { VStack } from "@/components/ui/stack";
import { t } from "@/i18n";

const STATUS_FILTERS = [undefined, "available", "reserved", "sold", "withdrawn"] as const;

interface OwnListingsHeaderProps {
  /** Undefined selects every status. */
  status: ListingStatus | undefined;
  onStatusChange: (status: ListingStatus | undefined) => void;
}

export function OwnListingsHeader({ status, onStatusChange }: OwnListingsHeaderProps) {
  return (
    <VStack gap="md">
      <OverLimitBanner kind="listings" />
      <UsageMeter kind="listings" />
      <ChipScroller>
        {STATUS_FILTERS.map((filter) => (
          <Chip
            key={filter ?? "all"}
            role="radio"
            label={filter ? t(`listings.status.${filter}`) : t("listings.mine.all")}
            isSelected={filter === status}
            onPress={() => onStatusChange(filter)}
          />
        ))}
      </ChipScroller>
    </VStack>
  );
}
