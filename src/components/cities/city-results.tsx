import { EmptyMessage } from "@/components/ui/empty-message";
import { ListRow } from "@/components/ui/list-row";
import { QueryError } from "@/components/ui/query-error";
import { RowGroup } from "@/components/ui/row-group";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { useCitySearch } from "@/hooks/cities/use-city-search";
import { t } from "@/i18n";
import type { Area } from "@/utils/cities/area";
import { joinWithCommas } from "@/utils/join-text";

export function CityResults({ query, onSelect }: { query: string; onSelect: (area: Area) => void }) {
  const { data, error, refetch } = useCitySearch(query);

  if (!data) return error ? <QueryError error={error} onRetry={refetch} /> : <RowsSkeleton rowCount={4} />;
  if (data.items.length === 0) {
    return (
      <EmptyMessage icon="map-outline" title={t("accounts.city.noMatch")} message={t("accounts.city.noMatchHint")} />
    );
  }
  return (
    <RowGroup>
      {data.items.map(({ id, name, region, country, label, lat, lng }) => (
        <ListRow
          key={id}
          icon="location-outline"
          title={name}
          subtitle={joinWithCommas(region, country)}
          trailing={null}
          onPress={() => onSelect({ city: label, lat, lng })}
        />
      ))}
    </RowGroup>
  );
}
