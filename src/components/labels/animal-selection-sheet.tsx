import { useState } from "react";

import { AnimalPickerSheet } from "@/components/breeding/animal-picker-sheet";
import { SelectionBar } from "@/components/labels/selection-bar";
import { Chip } from "@/components/ui/chip";
import { ChipGroup } from "@/components/ui/chip-group";
import type { SheetState } from "@/components/ui/sheet";
import type { LabelSelection } from "@/hooks/labels/use-label-selection";
import { useSelectedSeason } from "@/hooks/season/use-selected-season";
import { t } from "@/i18n";
import { ANIMAL_GROUPS, isInAnimalGroup, type AnimalGroup } from "@/utils/labels/animal-groups";

export function AnimalSelectionSheet({ selection, isOpen, onClose }: SheetState & { selection: LabelSelection }) {
  const { season } = useSelectedSeason();
  const [selectedGroup, setSelectedGroup] = useState<AnimalGroup>("active");

  return (
    <AnimalPickerSheet
      isMultiple
      title={t("labels.animals.choose")}
      isOpen={isOpen}
      onClose={onClose}
      isEligible={(animal) => isInAnimalGroup(animal, selectedGroup, season)}
      selectedIds={selection.selectedIds}
      onSelect={(animal) => selection.toggleId(animal.id)}
      renderHeader={(_query, matches) => (
        <>
          <ChipGroup role="radiogroup">
            {ANIMAL_GROUPS.map((group) => (
              <Chip
                key={group}
                role="radio"
                label={t(`labels.animals.groups.${group}`, { season })}
                isSelected={group === selectedGroup}
                onPress={() => setSelectedGroup(group)}
              />
            ))}
          </ChipGroup>
          <SelectionBar selection={selection} matches={matches} />
        </>
      )}
    />
  );
}
