import { useController, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";

import { CityPickerSheet } from "@/components/cities/city-picker-sheet";
import { FieldFrame } from "@/components/forms/field-frame";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import type { ProfileValues } from "@/hooks/accounts/use-profile-form";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";

export function AreaField({ control, hint }: { control: Control<ProfileValues>; hint: string }) {
  const {
    field: { value: area, onChange },
  } = useController({ control, name: "area" });
  const citySheet = useDisclosure();
  const rowContent = area
    ? { title: area.city ?? t("accounts.profile.unnamedArea"), trailing: null }
    : { title: t("accounts.profile.chooseArea"), subtitle: t("accounts.profile.chooseAreaHint") };

  return (
    <FieldFrame label={t("accounts.profile.area")} hint={hint}>
      <Card style={[styles.card, area && styles.clearableCard]}>
        <VStack isFlexible>
          <ListRow icon="location-outline" onPress={citySheet.onOpen} {...rowContent} />
        </VStack>
        {area && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t("accounts.profile.removeArea")}
            onPress={() => onChange(null)}
          />
        )}
      </Card>
      <CityPickerSheet {...citySheet} onSelect={onChange} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: 0 },
  clearableCard: { paddingRight: spacingScale.xs },
});
