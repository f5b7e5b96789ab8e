import type { ReactNode } from "react";

import { isNotFoundError } from "@/api/api-error";
import type { Magazine } from "@/api/schema";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { QueryError } from "@/components/ui/query-error";
import { BackButton, ScreenFrame } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { useMagazine } from "@/hooks/breeders/use-magazine";
import { t } from "@/i18n";

interface MagazineLoaderProps {
  slug: string;
  /** A whole screen, in place of the default rows. */
  skeleton?: ReactNode;
  children: (magazine: Magazine) => ReactNode;
}

/** The loading, error and not-found states of every screen under `/b/[slug]`. */
export function MagazineLoader({ slug, skeleton, children }: MagazineLoaderProps) {
  const { data, error, refetch } = useMagazine(slug);

  if (isNotFoundError(error))
    return <NotFoundScreen title={t("breeders.notFound.title")} message={t("breeders.notFound.message")} />;
  if (data) return children(data);
  if (skeleton && !error) return skeleton;
  return (
    <ScreenFrame header={<BackButton />}>
      <ScrollContent>{error ? <QueryError error={error} onRetry={refetch} /> : <RowsSkeleton />}</ScrollContent>
    </ScreenFrame>
  );
}
