import { useState } from "react";

import type { Magazine, ReviewEntry } from "@/api/schema";
import { MagazineLoader } from "@/components/breeders/magazine-loader";
import { RatingSummary } from "@/components/reviews/rating-summary";
import { ReviewCard, ReviewCardsSkeleton } from "@/components/reviews/review-card";
import { ReviewMenu } from "@/components/reviews/review-menu";
import { StarFilter } from "@/components/reviews/star-filter";
import { Button } from "@/components/ui/button";
import { ContentSection } from "@/components/ui/content-section";
import { EmptyMessage } from "@/components/ui/empty-message";
import { FooterBar } from "@/components/ui/footer-bar";
import { PagedList } from "@/components/ui/paged-list";
import { StackScreen } from "@/components/ui/screen";
import { refreshMagazine } from "@/hooks/breeders/use-magazine";
import { useMagazineViewer } from "@/hooks/breeders/use-magazine-viewer";
import { useReviews } from "@/hooks/reviews/use-reviews";
import { useItemDisclosure } from "@/hooks/use-item-disclosure";
import { t } from "@/i18n";

export function ReviewListScreen({ slug }: { slug: string }) {
  return <MagazineLoader slug={slug}>{(magazine) => <ReviewList magazine={magazine} />}</MagazineLoader>;
}

function ReviewList({ magazine }: { magazine: Magazine }) {
  const { slug, name, starCounts } = magazine;
  const { isOwner, reviewAction } = useMagazineViewer(magazine);
  const [chosenStars, setChosenStars] = useState<number>();
  // The filter ends when the last review that it matches is deleted.
  const selectedStars = chosenStars && starCounts[chosenStars - 1] ? chosenStars : undefined;
  const reviewsQuery = useReviews(slug, selectedStars);
  const menu = useItemDisclosure<ReviewEntry>();

  const header = (
    <ContentSection title={name}>
      <RatingSummary magazine={magazine} />
      <StarFilter starCounts={starCounts} selectedStars={selectedStars} onChange={setChosenStars} />
    </ContentSection>
  );
  const emptyMessage = t(isOwner ? "reviews.empty.owner" : "reviews.empty.visitor", { name });
  return (
    <StackScreen title={t("reviews.title")}>
      <PagedList
        layout="cards"
        query={reviewsQuery}
        onRefresh={() => Promise.all([refreshMagazine(slug), reviewsQuery.reloadFirstPage()])}
        header={header}
        renderItem={(review) => <ReviewCard review={review} onOpenMenu={menu.openItem} />}
        skeleton={<ReviewCardsSkeleton />}
        empty={<EmptyMessage icon="star-outline" title={t("reviews.none")} message={emptyMessage} />}
      />
      {!isOwner && (
        <FooterBar>
          <Button {...reviewAction} />
        </FooterBar>
      )}
      {menu.item && <ReviewMenu magazine={magazine} review={menu.item} {...menu.sheetState} />}
    </StackScreen>
  );
}
