import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { EmptyMessage } from "@/components/ui/empty-message";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { QueryError } from "@/components/ui/query-error";
import { RecyclingList } from "@/components/ui/recycling-list";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { useCurrencies } from "@/hooks/listings/use-currencies";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";
import { joinWithCommas } from "@/utils/join-text";
import { matchesSearch } from "@/utils/search-text";

interface CurrencyPickerProps {
  /** An ISO 4217 code. */
  value: string;
  onChange: (value: string) => void;
}

export function CurrencyPicker({ value, onChange }: CurrencyPickerProps) {
  const sheet = useDisclosure();

  function selectCurrency(code: string): void {
    onChange(code);
    sheet.onClose();
  }

  return (
    <View style={styles.picker}>
      <Chip
        variant="tinted"
        label={value}
        trailingIcon="chevron-down"
        accessibilityLabel={joinWithCommas(t("listings.form.currency"), value)}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} isFullHeight title={t("listings.form.currency")}>
        <CurrencyList value={value} onChange={selectCurrency} />
      </Sheet>
    </View>
  );
}

function CurrencyList({ value, onChange }: CurrencyPickerProps) {
  const query = useCurrencies();
  const [searchText, setSearchText] = useState("");
  const currencies = (query.data ?? [])
    .filter(({ code, name }) => matchesSearch(searchText, [code, name]))
    .sort((first, second) => Number(second.code === value) - Number(first.code === value));

  function renderPlaceholder() {
    if (query.error) return <QueryError error={query.error} onRetry={query.refetch} />;
    if (!query.data) return <RowsSkeleton />;
    return (
      <EmptyMessage
        icon="search"
        title={t("listings.form.noCurrencyTitle")}
        message={t("listings.form.noCurrencyMessage")}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder={t("listings.form.findCurrency")} value={searchText} onChangeText={setSearchText} />
      </View>
      <RecyclingList
        items={currencies}
        getKey={({ code }) => code}
        renderItem={({ code, name }) => (
          <ListRow
            title={name}
            value={code}
            accessibilityLabel={joinWithCommas(name, code === value && t("common.selected"))}
            trailing={code === value ? <Icon name="checkmark" color="brand" /> : null}
            onPress={() => onChange(code)}
          />
        )}
        empty={renderPlaceholder()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { paddingRight: spacingScale.xs },
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacingScale.sm },
});
