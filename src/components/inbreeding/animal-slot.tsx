import { AnimalPickerSheet } from "@/components/breeding/animal-picker-sheet";
import { AnimalPortrait, PortraitChangeMark, PortraitPlaceholder } from "@/components/breeding/animal-portrait";
import { VStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";
import type { LocalAnimal } from "@/utils/breeding/record-types";
import { joinWithCommas } from "@/utils/join-text";

interface AnimalSlotProps {
  prompt: string;
  animal: LocalAnimal | undefined;
  /** The animal in the other slot. */
  excludedId: string | undefined;
  onSelect: (animalId: string) => void;
}

export function AnimalSlot({ prompt, animal, excludedId, onSelect }: AnimalSlotProps) {
  const sheet = useDisclosure();
  return (
    <VStack isFlexible>
      <Touchable aria-label={joinWithCommas(prompt, animal?.name)} onPress={sheet.onOpen}>
        {animal ? (
          <>
            <AnimalPortrait name={animal.name} sex={animal.sex} photo={animal.photos[0]} />
            <PortraitChangeMark />
          </>
        ) : (
          <PortraitPlaceholder icon="add" prompt={prompt} />
        )}
      </Touchable>
      <AnimalPickerSheet
        {...sheet}
        title={prompt}
        emptyMessage={t("inbreeding.noneEligible")}
        isEligible={({ id }) => id !== excludedId}
        selectedIds={[animal?.id]}
        onSelect={({ id }) => onSelect(id)}
      />
    </VStack>
  );
}
