import type { UseQueryResult } from "@tanstack/react-query";

import { hasErrorCode, isNotFoundError } from "@/api/api-error";
import { ListingSkeleton } from "@/components/listings/listing-skeleton";
import { PhotoCarousel } from "@/components/media/photo-carousel";
import { HeroScreen } from "@/components/ui/hero-screen";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { QueryError } from "@/components/ui/query-error";
import { BackButton, ScreenFrame } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { t } from "@/i18n";

/** The screen of a listing that is loading, failed to load or is gone. */
export function ListingFallbackScreen({ query: { error, refetch } }: { query: UseQueryResult }) {
  if (hasErrorCode(error, "listing_withdrawn")) {
    return (
      <NotFoundScreen title={t("listings.detail.withdrawnTitle")} message={t("listings.detail.withdrawnMessage")} />
    );
  }
  // The id of a truncated link is invalid input.
  if (isNotFoundError(error) || hasErrorCode(error, "invalid_input")) {
    return <NotFoundScreen title={t("listings.detail.notFoundTitle")} />;
  }
  if (error) {
    return (
      <ScreenFrame header={<BackButton />}>
        <ScrollContent>
          <QueryError error={error} onRetry={refetch} />
        </ScrollContent>
      </ScreenFrame>
    );
  }
  return (
    <HeroScreen isOverlapping title="" hero={<PhotoCarousel photos={[]} />}>
      <ListingSkeleton hasOverview />
    </HeroScreen>
  );
}
