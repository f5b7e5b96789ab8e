import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { CityResults } from "@/components/cities/city-results";
import { DeviceAreaNotice } from "@/components/cities/device-area-notice";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SearchField } from "@/components/ui/search-field";
import { Sheet, type SheetState } from "@/components/ui/sheet";
import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { useDeviceArea } from "@/hooks/cities/use-device-area";
import { t } from "@/i18n";
import type { Area } from "@/utils/cities/area";

interface AreaSelectionProps {
  onSelect: (area: Area) => void;
}

/** Takes an area from a typed city or from the device's position, and closes. */
export function CityPickerSheet({ isOpen, onClose, onSelect }: SheetState & AreaSelectionProps) {
  function selectArea(area: Area): void {
    Keyboard.dismiss();
    onSelect(area);
    onClose();
  }

  return (
    <Sheet isFullHeight title={t("accounts.city.title")} isOpen={isOpen} onClose={onClose}>
      <CitySearch onSelect={selectArea} />
    </Sheet>
  );
}

function CitySearch({ onSelect }: AreaSelectionProps) {
  const [text, setText] = useState("");
  const query = text.trim();
  return (
    <>
      <View style={styles.search}>
        <SearchField autoFocus placeholder={t("accounts.city.search")} value={text} onChangeText={setText} />
      </View>
      <ScrollContent>
        {query === "" ? <DeviceAreaOption onSelect={onSelect} /> : <CityResults query={query} onSelect={onSelect} />}
      </ScrollContent>
    </>
  );
}

function DeviceAreaOption({ onSelect }: AreaSelectionProps) {
  const deviceArea = useDeviceArea(onSelect);
  return (
    <>
      <Button
        variant="secondary"
        icon="navigate"
        label={t("accounts.city.useLocation")}
        isPending={deviceArea.isLocating}
        onPress={deviceArea.locateDevice}
      />
      <DeviceAreaNotice deviceArea={deviceArea} />
      <AppText variant="caption" color="mutedForeground" align="center">
        {t("accounts.city.privacy")}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacingScale.lg },
});
