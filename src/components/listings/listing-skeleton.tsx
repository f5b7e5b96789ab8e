import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { HStack, VStack } from "@/components/ui/stack";
import { TileGrid } from "@/components/ui/tile-grid";

/** The shape of the lineage and the breeder. `hasOverview` adds the part that a card's data would fill. */
export function ListingSkeleton({ hasOverview }: { hasOverview?: boolean }) {
  return (
    <Skeleton>
      {hasOverview && (
        <VStack gap="md">
          <SkeletonBlock width="55%" height={28} />
          <SkeletonBlock width="70%" height={16} />
          <SkeletonBlock width="45%" height={36} radius="full" />
        </VStack>
      )}
      <TileGrid>
        {Array.from({ length: hasOverview ? 4 : 2 }, (_, index) => (
          <SkeletonBlock key={index} height={74} radius="card" />
        ))}
      </TileGrid>
      <HStack gap="md">
        <SkeletonBlock width={46} height={46} radius="full" />
        <VStack gap="sm" isFlexible>
          <SkeletonBlock width="50%" height={16} />
          <SkeletonBlock width="70%" height={12} />
        </VStack>
      </HStack>
    </Skeleton>
  );
}
