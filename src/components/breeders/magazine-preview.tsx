import { useWatch, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AvailableListingsSection } from "@/components/breeders/available-listings-section";
import { COVER_HEIGHT, MagazineCover } from "@/components/breeders/magazine-cover";
import { ShopInfoSection } from "@/components/breeders/shop-info-section";
import { StorySection } from "@/components/breeders/story-section";
import { QueryError } from "@/components/ui/query-error";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { VStack } from "@/components/ui/stack";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useAccount } from "@/hooks/accounts/use-account";
import { useMagazine } from "@/hooks/breeders/use-magazine";
import { collectLinkUrls, type MagazineValues } from "@/hooks/breeders/use-magazine-form";

/** The user's page as visitors will see it once the form is saved. */
export function MagazinePreview({ control }: { control: Control<MagazineValues> }) {
  const { data: magazine, error, refetch } = useMagazine(useAccount().slug);
  const [coverPhotos, story, offersPickup, offersShipping, policy, links] = useWatch({
    control,
    name: ["coverPhotos", "story", "offersPickup", "offersShipping", "policy", "links"],
  });

  if (!magazine && error) return <QueryError error={error} onRetry={refetch} />;
  if (!magazine) {
    return (
      <Skeleton>
        <SkeletonBlock height={COVER_HEIGHT} radius="card" />
      </Skeleton>
    );
  }

  const shop = { ...magazine, offersPickup, offersShipping, policy: policy.trim(), links: collectLinkUrls(links) };
  return (
    <VStack gap="xl">
      <View style={styles.cover}>
        <MagazineCover magazine={magazine} cover={coverPhotos[0] ?? null} />
      </View>
      <StorySection story={story.trim()} />
      <View aria-hidden style={styles.listings}>
        <AvailableListingsSection magazine={magazine} />
      </View>
      <ShopInfoSection shop={shop} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  cover: { marginHorizontal: -SCREEN_MARGIN },
  // A card would open its listing behind the sheet.
  listings: { pointerEvents: "none" },
});
