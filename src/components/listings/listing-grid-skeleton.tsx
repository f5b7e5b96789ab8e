import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { VStack } from "@/components/ui/stack";
import { TileGrid } from "@/components/ui/tile-grid";

export function ListingGridSkeleton({ cardCount = 6 }: { cardCount?: number }) {
  return (
    <Skeleton>
      <TileGrid>
        {Array.from({ length: cardCount }, (_, index) => (
          <VStack key={index} gap="sm">
            <SkeletonBlock aspectRatio={1} radius="card" />
            <SkeletonBlock width="60%" height={19} />
            <SkeletonBlock width="85%" height={13} />
            <SkeletonBlock width="50%" height={13} />
          </VStack>
        ))}
      </TileGrid>
    </Skeleton>
  );
}
