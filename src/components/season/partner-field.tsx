import { useController } from "react-hook-form";
import { View } from "react-native";

import { AnimalPickerSheet } from "@/components/breeding/animal-picker-sheet";
import { FieldFrame } from "@/components/forms/field-frame";
import { ParentPortrait, type ParentPortraitProps } from "@/components/season/parent-portrait";
import { AppText } from "@/components/ui/app-text";
import { IconCircle } from "@/components/ui/icon-circle";
import { VStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { radiusScale, spacingScale } from "@/constants/layout";
import type { PairingFormControl } from "@/hooks/season/use-pairing-form";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";
import { joinWithCommas } from "@/utils/join-text";
import { isEligiblePartner } from "@/utils/season/pairing-schema";

export function PartnerField({ control, sex, animal }: ParentPortraitProps & { control: PairingFormControl }) {
  const styles = useStyles();
  const sheet = useDisclosure();
  const {
    field: { ref, value: animalId, onChange },
    fieldState: { error },
  } = useController({ control, name: `${sex}Id` });
  const prompt = t(`season.pairing.choose.${sex}`);

  return (
    <VStack isFlexible>
      <FieldFrame ref={ref} label={t(`catalog.sex.${sex}`)} errorText={error?.message}>
        <Touchable aria-label={joinWithCommas(prompt, animal?.name)} onPress={sheet.onOpen}>
          {animal ? (
            <ParentPortrait animal={animal} sex={sex} />
          ) : (
            <View style={[styles.placeholder, error && styles.invalidPlaceholder]}>
              <IconCircle icon={sex} size={56} />
              <AppText variant="control" color="brand" align="center">
                {prompt}
              </AppText>
            </View>
          )}
          {animal && (
            <View style={styles.changeMark}>
              <IconCircle icon="swap-horizontal" size={30} />
            </View>
          )}
        </Touchable>
      </FieldFrame>
      <AnimalPickerSheet
        {...sheet}
        title={prompt}
        emptyMessage={t(`season.pairing.noneEligible.${sex}`)}
        isEligible={(candidate) => isEligiblePartner(candidate, sex)}
        selectedIds={[animalId]}
        onSelect={({ id }) => onChange(id)}
      />
    </VStack>
  );
}

const useStyles = createStylesHook((colors) => ({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacingScale.sm,
    aspectRatio: 1,
    padding: spacingScale.sm,
    borderRadius: radiusScale.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalidPlaceholder: { borderColor: colors.destructive },
  changeMark: { position: "absolute", top: spacingScale.sm, right: spacingScale.sm },
}));
