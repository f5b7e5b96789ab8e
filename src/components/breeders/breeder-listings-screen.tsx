import { router } from "expo-router";

import type { Magazine } from "@/api/schema";
import { MagazineLoader } from "@/components/breeders/magazine-loader";
import { ListingCard } from "@/components/listings/listing-card";
import { ListingGridSkeleton } from "@/components/listings/listing-grid-skeleton";
import { SectionHeading } from "@/components/ui/content-section";
import { EmptyMessage } from "@/components/ui/empty-message";
import { PagedList } from "@/components/ui/paged-list";
import { StackScreen } from "@/components/ui/screen";
import { useBreederListings } from "@/hooks/breeders/use-breeder-listings";
import { t } from "@/i18n";
import { joinWithDots } from "@/utils/join-text";

export function BreederListingsScreen({ slug }: { slug: string }) {
  return <MagazineLoader slug={slug}>{(magazine) => <BreederListingGrid magazine={magazine} />}</MagazineLoader>;
}

function BreederListingGrid({ magazine: { slug, name, availableCount } }: { magazine: Magazine }) {
  const listingsQuery = useBreederListings(slug);
  return (
    <StackScreen title={t("breeders.listings.title")}>
      <PagedList
        layout="grid"
        query={listingsQuery}
        header={<SectionHeading title={joinWithDots(name, t("breeders.availableCount", { count: availableCount }))} />}
        renderItem={(listing) => <ListingCard isBreederHidden listing={listing} />}
        skeleton={<ListingGridSkeleton />}
        empty={
          <EmptyMessage
            icon="egg-outline"
            title={t("breeders.listings.emptyTitle")}
            message={t("breeders.listings.emptyVisitor")}
            action={{ label: t("breeders.listings.backToPage"), onPress: () => router.dismissTo(`/b/${slug}`) }}
          />
        }
      />
    </StackScreen>
  );
}
