import { StyleSheet } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { VStack } from "@/components/ui/stack";
import { SCREEN_MARGIN } from "@/constants/layout";

const BUBBLE_SHAPES = [
  { align: "flex-end", width: "70%", height: 62 },
  { align: "flex-start", width: "76%", height: 84 },
  { align: "flex-start", width: "56%", height: 170 },
  { align: "flex-end", width: "34%", height: 42 },
] as const;

export function ThreadSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {BUBBLE_SHAPES.map(({ align, ...size }) => (
        <VStack key={size.width} align={align}>
          <SkeletonBlock radius="card" {...size} />
        </VStack>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: SCREEN_MARGIN },
});
