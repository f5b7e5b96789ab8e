import { router } from "expo-router";
import { useController } from "react-hook-form";

import { AnimalPickerSheet } from "@/components/breeding/animal-picker-sheet";
import { PortraitChangeMark, PortraitPlaceholder } from "@/components/breeding/animal-portrait";
import { FieldFrame } from "@/components/forms/field-frame";
import { ParentPortrait, type ParentPortraitProps } from "@/components/season/parent-portrait";
import { VStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import type { PairingFormControl } from "@/hooks/season/use-pairing-form";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";
import { joinWithCommas } from "@/utils/join-text";
import { isEligiblePartner } from "@/utils/season/pairing-schema";

export function PartnerField({ control, sex, animal }: ParentPortraitProps & { control: PairingFormControl }) {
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
            <PortraitPlaceholder icon={sex} prompt={prompt} isInvalid={error !== undefined} />
          )}
          {animal && <PortraitChangeMark />}
        </Touchable>
      </FieldFrame>
      <AnimalPickerSheet
        {...sheet}
        title={prompt}
        emptyMessage={t(`season.pairing.noneEligible.${sex}`)}
        emptyAction={{
          label: t(`season.pairing.addPartner.${sex}`),
          onPress: () => router.navigate(`/animals/new?sex=${sex}`),
        }}
        isEligible={(candidate) => isEligiblePartner(candidate, sex)}
        selectedIds={[animalId]}
        onSelect={({ id }) => onChange(id)}
      />
    </VStack>
  );
}
