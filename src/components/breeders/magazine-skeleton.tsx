import { View } from "react-native";

import { COVER_HEIGHT } from "@/components/breeders/magazine-cover";
import { ListingGridSkeleton } from "@/components/listings/listing-grid-skeleton";
import { HeroScreen } from "@/components/ui/hero-screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";

export function MagazineSkeleton() {
  const styles = useStyles();
  return (
    <HeroScreen title="" hero={<View style={styles.cover} />}>
      <Skeleton>
        <SkeletonBlock height={MIN_TOUCH_SIZE} radius="full" />
        <SkeletonBlock width="25%" height={12} />
        <SkeletonBlock height={14} />
        <SkeletonBlock width="80%" height={14} />
        <SkeletonBlock width="45%" height={24} />
      </Skeleton>
      <ListingGridSkeleton cardCount={2} />
    </HeroScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: { height: COVER_HEIGHT, backgroundColor: colors.muted },
}));
