import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PairingRow } from "@/components/season/pairing-row";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { RecyclingList } from "@/components/ui/recycling-list";
import { SearchField } from "@/components/ui/search-field";
import { Sheet, type SheetState } from "@/components/ui/sheet";
import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { t } from "@/i18n";
import { matchesSearch } from "@/utils/search-text";
import type { LinkedPairing } from "@/utils/season/season-index";
import { formatPairName } from "@/utils/season/season-text";

interface PairingPickerSheetProps extends SheetState {
  selectedId: string;
  onSelect: (pairing: LinkedPairing) => void;
}

export function PairingPickerSheet({ isOpen, onClose, selectedId, onSelect }: PairingPickerSheetProps) {
  const { pairings } = useSeasonIndex();
  const [query, setQuery] = useState("");

  function selectPairing(pairing: LinkedPairing): void {
    onSelect(pairing);
    onClose();
  }

  return (
    <Sheet isFullHeight title={t("season.clutch.choosePairing")} isOpen={isOpen} onClose={onClose}>
      <View style={styles.search}>
        <SearchField placeholder={t("season.clutch.searchPairings")} value={query} onChangeText={setQuery} />
      </View>
      <RecyclingList
        items={pairings.filter((pairing) => matchesSearch(query, [formatPairName(pairing), String(pairing.season)]))}
        getKey={(pairing) => pairing.id}
        renderItem={(pairing) => (
          <PairingRow
            pairing={pairing}
            detail={t("season.counts.clutches", { count: pairing.clutches.length })}
            trailing={pairing.id === selectedId ? <Icon name="checkmark" color="brand" /> : null}
            onPress={() => selectPairing(pairing)}
          />
        )}
        empty={
          <AppText color="mutedForeground" align="center" style={styles.empty}>
            {t("season.clutch.noMatchingPairings")}
          </AppText>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacingScale.sm },
  empty: { padding: spacingScale.xl },
});
