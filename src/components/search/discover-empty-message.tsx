import { router } from "expo-router";

import { EmptyMessage } from "@/components/ui/empty-message";
import { useAccount } from "@/hooks/accounts/use-account";
import { useAlertAction } from "@/hooks/search/use-alert-action";
import { useDiscoverSearch } from "@/hooks/search/use-discover-search";
import { useListingCurrencies } from "@/hooks/search/use-listing-currencies";
import { t } from "@/i18n";
import { NO_FILTERS } from "@/utils/search/filters";

export function DiscoverEmptyMessage() {
  const { isBreeder } = useAccount();
  const { filters, isFiltered, updateFilters } = useDiscoverSearch();
  const alertAction = useAlertAction(filters);
  const hasListings = useListingCurrencies().currencies.length > 0;
  const { query, currency } = filters;

  // A price sort alone also hides listings: those in other currencies.
  if (isFiltered || (currency !== null && hasListings)) {
    return (
      <EmptyMessage
        icon="leaf-outline"
        title={t("search.noMatches.title")}
        message={query ? t("search.noMatches.queryMessage", { query }) : t("search.noMatches.message")}
        action={{ label: t("common.clear"), onPress: () => updateFilters(NO_FILTERS) }}
        secondaryAction={alertAction}
      />
    );
  }

  const listAction = { label: t("search.noListings.breederAction"), onPress: () => router.navigate("/listings/new") };
  return (
    <EmptyMessage
      icon="storefront-outline"
      title={t("search.noListings.title")}
      message={t(isBreeder ? "search.noListings.breederMessage" : "search.noListings.keeperMessage")}
      action={isBreeder ? listAction : alertAction}
    />
  );
}
