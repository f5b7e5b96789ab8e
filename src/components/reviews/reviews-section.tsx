import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Magazine, ReviewEntry } from "@/api/schema";
import { EmptySectionCard } from "@/components/breeders/empty-section-card";
import { RatingSummary } from "@/components/reviews/rating-summary";
import { ReviewCard, ReviewCardsSkeleton } from "@/components/reviews/review-card";
import { ReviewMenu } from "@/components/reviews/review-menu";
import { ContentSection } from "@/components/ui/content-section";
import { RetryNotice } from "@/components/ui/retry-notice";
import { TextButton } from "@/components/ui/text-button";
import { useReviews } from "@/hooks/reviews/use-reviews";
import { useItemDisclosure } from "@/hooks/use-item-disclosure";
import { t } from "@/i18n";

const MAX_CARD_COUNT = 3;

/** The rating and the newest reviews, on the magazine page. */
export function ReviewsSection({ magazine, isOwner }: { magazine: Magazine; isOwner: boolean }) {
  const { slug, name, reviewCount } = magazine;
  const { data: reviews, error, refetch } = useReviews(slug);
  const menu = useItemDisclosure<ReviewEntry>();

  function renderReviews(): ReactNode {
    if (reviewCount === 0) {
      const message = t(isOwner ? "reviews.empty.owner" : "reviews.empty.visitor", { name });
      return <EmptySectionCard icon="star-outline" title={t("reviews.none")} message={message} />;
    }
    if (reviews) {
      return reviews
        .slice(0, MAX_CARD_COUNT)
        .map((review) => <ReviewCard key={review.id} review={review} onOpenMenu={menu.openItem} />);
    }
    if (error) return <RetryNotice error={error} onRetry={refetch} />;
    return <ReviewCardsSkeleton cardCount={Math.min(reviewCount, MAX_CARD_COUNT)} />;
  }

  const seeAllButton = reviewCount > MAX_CARD_COUNT && (
    <TextButton
      label={t("breeders.seeAll", { count: reviewCount })}
      accessibilityLabel={t("reviews.seeAllLabel")}
      onPress={() => router.navigate(`/b/${slug}/reviews`)}
    />
  );
  return (
    <ContentSection isProminent title={t("reviews.title")} accessory={seeAllButton}>
      <RatingSummary magazine={magazine} />
      {renderReviews()}
      {menu.item && <ReviewMenu magazine={magazine} review={menu.item} {...menu.sheetState} />}
    </ContentSection>
  );
}
