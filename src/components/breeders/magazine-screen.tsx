import { router } from "expo-router";

import type { Magazine } from "@/api/schema";
import { AvailableListingsSection } from "@/components/breeders/available-listings-section";
import { MagazineCover } from "@/components/breeders/magazine-cover";
import { MagazineLoader } from "@/components/breeders/magazine-loader";
import { MagazineMenu } from "@/components/breeders/magazine-menu";
import { MagazineShareSheet } from "@/components/breeders/magazine-share-sheet";
import { MagazineSkeleton } from "@/components/breeders/magazine-skeleton";
import { SetupChecklist } from "@/components/breeders/setup-checklist";
import { ShopInfoSection } from "@/components/breeders/shop-info-section";
import { StorySection } from "@/components/breeders/story-section";
import { ReviewsSection } from "@/components/reviews/reviews-section";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { HeroScreen } from "@/components/ui/hero-screen";
import { VStack } from "@/components/ui/stack";
import { refreshMagazine } from "@/hooks/breeders/use-magazine";
import { useMagazineViewer } from "@/hooks/breeders/use-magazine-viewer";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";

export function MagazineScreen({ slug }: { slug: string }) {
  return (
    <MagazineLoader slug={slug} skeleton={<MagazineSkeleton />}>
      {(magazine) => <MagazinePage magazine={magazine} />}
    </MagazineLoader>
  );
}

function MagazinePage({ magazine }: { magazine: Magazine }) {
  const { isOwner, openChat, reviewAction } = useMagazineViewer(magazine);
  const shareSheet = useDisclosure();

  return (
    <HeroScreen
      title={magazine.name}
      hero={<MagazineCover magazine={magazine} cover={magazine.cover} />}
      actions={!isOwner && <MagazineMenu magazine={magazine} onShare={shareSheet.onOpen} />}
      onRefresh={() => refreshMagazine(magazine.slug)}
    >
      <ButtonRow>
        {isOwner ? (
          <Button
            isCompact
            icon="create-outline"
            label={t("breeders.editPage")}
            onPress={() => router.navigate("/magazine/edit")}
          />
        ) : (
          <Button isCompact icon="chatbubble" label={t("breeders.chat")} onPress={openChat} />
        )}
        <Button
          isCompact
          variant="secondary"
          icon="share-outline"
          label={t("breeders.share.action")}
          onPress={shareSheet.onOpen}
        />
        {!isOwner && <Button isCompact variant="secondary" {...reviewAction} />}
      </ButtonRow>
      <VStack gap="xl">
        {isOwner && <SetupChecklist magazine={magazine} />}
        <StorySection story={magazine.story} />
        <AvailableListingsSection magazine={magazine} isOwner={isOwner} />
        <ShopInfoSection shop={magazine} />
        <ReviewsSection magazine={magazine} isOwner={isOwner} />
      </VStack>
      <MagazineShareSheet {...shareSheet} magazine={magazine} />
    </HeroScreen>
  );
}
