import { useQuery } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import { deviceCurrency } from "@/utils/locale";

/** Returns the currencies of the listings. The default is the viewer's if a listing has it, else the commonest. */
export function useListingCurrencies(): { currencies: string[]; defaultCurrency: string } {
  const api = useApi();
  const currenciesQuery = useQuery({
    queryKey: [...queryKeyRoots.listings, "currencies"],
    queryFn: () => unwrapResponse(api.GET("/listings/currencies")),
  });
  const currencies = currenciesQuery.data?.currencies ?? [];
  const [commonestCurrency = deviceCurrency] = currencies;
  return { currencies, defaultCurrency: currencies.includes(deviceCurrency) ? deviceCurrency : commonestCurrency };
}
