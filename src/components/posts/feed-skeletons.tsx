import { StyleSheet } from "react-native";

import { AUTHOR_AVATAR_SIZE } from "@/components/posts/author-row";
import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { HStack, VStack } from "@/components/ui/stack";
import { GRID_GAP, spacingScale } from "@/constants/layout";

const PARAGRAPH_LINE_WIDTHS = ["100%", "94%", "98%", "62%", "100%", "90%", "96%", "45%"] as const;

export function PostsSkeleton({ postCount }: { postCount: number }) {
  return (
    <Skeleton style={styles.cards}>
      {Array.from({ length: postCount }, (_, index) => (
        <Card key={index} style={styles.post}>
          <HStack gap="md">
            <SkeletonBlock width={AUTHOR_AVATAR_SIZE} height={AUTHOR_AVATAR_SIZE} radius="full" />
            <VStack gap="sm" isFlexible>
              <SkeletonBlock width="40%" height={14} />
              <SkeletonBlock width="22%" height={10} />
            </VStack>
          </HStack>
          <SkeletonBlock height={14} />
          <SkeletonBlock width="70%" height={14} />
          <SkeletonBlock aspectRatio={3 / 2} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function StoriesSkeleton() {
  return (
    <Skeleton style={styles.cards}>
      <SkeletonBlock aspectRatio={1.08} radius="sheet" />
      <SkeletonBlock height={110} radius="card" />
      <SkeletonBlock height={110} radius="card" />
    </Skeleton>
  );
}

export function ParagraphsSkeleton() {
  return (
    <Skeleton>
      {PARAGRAPH_LINE_WIDTHS.map((width, index) => (
        <SkeletonBlock key={index} width={width} height={14} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { gap: GRID_GAP },
  post: { gap: spacingScale.md },
});
