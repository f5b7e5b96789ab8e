import { StyleSheet } from "react-native";

import { TextField } from "@/components/forms/text-field";
import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { ChipScroller } from "@/components/ui/chip-group";
import { HStack, VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import type { FilterForm } from "@/hooks/search/use-filter-form";
import { useListingCurrencies } from "@/hooks/search/use-listing-currencies";
import { t } from "@/i18n";

const PRICE_FIELDS = [
  { name: "minPriceText", label: t("search.price.minimum") },
  { name: "maxPriceText", label: t("search.price.maximum") },
] as const;

export function PriceFilter({ form: { control, filters, updateDraft } }: { form: FilterForm }) {
  const { currencies, defaultCurrency } = useListingCurrencies();
  const selectedCurrency = filters.currency ?? defaultCurrency;
  const currencyUnit = (
    <AppText variant="control" color="mutedForeground" style={styles.unit}>
      {selectedCurrency}
    </AppText>
  );

  return (
    <VStack gap="sm">
      <HStack gap="md" align="flex-start">
        {PRICE_FIELDS.map((field) => (
          <VStack key={field.name} isFlexible>
            <TextField
              {...field}
              control={control}
              inputMode="decimal"
              placeholder={t("search.price.any")}
              trailing={currencyUnit}
            />
          </VStack>
        ))}
      </HStack>
      {currencies.some((currency) => currency !== selectedCurrency) && (
        <ChipScroller>
          {currencies.map((currency) => (
            <Chip
              key={currency}
              role="radio"
              label={currency}
              isSelected={currency === selectedCurrency}
              onPress={() => updateDraft({ currency })}
            />
          ))}
        </ChipScroller>
      )}
      <AppText variant="caption" color="mutedForeground">
        {t("search.price.hint", { currency: selectedCurrency })}
      </AppText>
    </VStack>
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: spacingScale.sm },
});
