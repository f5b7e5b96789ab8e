import type { SavedSearchDetail } from "@/api/schema";
import { ContentSection } from "@/components/ui/content-section";
import { Notice } from "@/components/ui/notice";
import { RetryNotice } from "@/components/ui/retry-notice";
import { RowGroup } from "@/components/ui/row-group";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { TextButton } from "@/components/ui/text-button";
import { ToggleRow } from "@/components/ui/toggle-row";
import { useSpeciesName } from "@/hooks/catalog/use-catalog";
import { manageSearchesAction } from "@/hooks/search/use-alert-action";
import { useSavedSearches, useSetAlertEnabled } from "@/hooks/search/use-saved-searches";
import { t } from "@/i18n";
import { joinWithDots } from "@/utils/join-text";
import { describeSearch } from "@/utils/search/active-filters";
import { NO_FILTERS } from "@/utils/search/filters";

/** The section of the notification settings that has a switch for each saved search. */
export function SavedSearchToggles() {
  return (
    <ContentSection title={t("search.saved.title")} accessory={<TextButton {...manageSearchesAction} />}>
      <ToggleList />
    </ContentSection>
  );
}

function ToggleList() {
  const { data: savedSearches, error, refetch } = useSavedSearches();
  if (!savedSearches && error) {
    return <RetryNotice error={error} onRetry={refetch} />;
  }
  if (!savedSearches) return <RowsSkeleton rowCount={1} />;
  if (savedSearches.length === 0) return <Notice tone="neutral" icon="search" text={t("search.saved.emptyMessage")} />;
  return (
    <RowGroup>
      {savedSearches.map((savedSearch) => (
        <SavedSearchToggle key={savedSearch.id} savedSearch={savedSearch} />
      ))}
    </RowGroup>
  );
}

function SavedSearchToggle({ savedSearch: { id, filters, isEnabled } }: { savedSearch: SavedSearchDetail }) {
  const setAlertEnabled = useSetAlertEnabled();
  const { title, details } = describeSearch({ ...NO_FILTERS, ...filters }, useSpeciesName(filters.species ?? ""));
  return (
    <ToggleRow
      icon="search"
      title={title}
      subtitle={joinWithDots(...details)}
      value={isEnabled}
      onChange={(value) => setAlertEnabled(id, value)}
    />
  );
}
