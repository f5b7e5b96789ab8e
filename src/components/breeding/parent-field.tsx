import { useController, useWatch } from "react-hook-form";

import { AnimalPickerSheet } from "@/components/breeding/animal-picker-sheet";
import { FieldFrame } from "@/components/forms/field-frame";
import { Thumbnail } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { HStack, VStack } from "@/components/ui/stack";
import type { AnimalForm } from "@/hooks/breeding/use-animal-form";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";
import type { ParentRole } from "@/utils/breeding/pedigree";
import { getAnimalName } from "@/utils/breeding/record-text";
import { joinWithDots } from "@/utils/join-text";

interface ParentFieldProps {
  form: AnimalForm;
  parentRole: ParentRole;
  /** The edited animal, which is not offered as its own parent. */
  animalId: string | undefined;
}

/** A row for a RowGroup: one of the breeder's animals, or the name of an external one. */
export function ParentField({ form: { control, setValue }, parentRole: role, animalId }: ParentFieldProps) {
  const records = useBreedingRecords();
  const pickerSheet = useDisclosure();
  const externalName = useWatch({ control, name: role.externalField });
  const {
    field: { ref, value: parentId },
    fieldState,
  } = useController({ control, name: role.idField });
  const parent = parentId === null ? undefined : records.animals.get(parentId);
  const parentName = parentId === null ? externalName : getAnimalName(records, parentId);
  const detail = externalName === null ? parent?.morphs.join(", ") : t("breeding.parent.external");

  function setParent(id: string | null, name: string | null): void {
    setValue(role.externalField, name);
    setValue(role.idField, id, { shouldValidate: true });
    pickerSheet.onClose();
  }

  return (
    <FieldFrame ref={ref} errorText={fieldState.error?.message}>
      <HStack>
        <VStack isFlexible>
          <ListRow
            leading={<Thumbnail photo={parent?.photos[0]} size={46} />}
            title={parentName ?? t(`breeding.parent.choose.${role.name}`)}
            subtitle={parentName ? joinWithDots(t(`breeding.pedigree.parent.${role.name}`), detail) : undefined}
            trailing={parentName ? null : undefined}
            onPress={pickerSheet.onOpen}
          />
        </VStack>
        {parentName !== null && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t(`breeding.parent.remove.${role.name}`)}
            onPress={() => setParent(null, null)}
          />
        )}
      </HStack>
      <AnimalPickerSheet
        {...pickerSheet}
        title={t(`breeding.parent.choose.${role.name}`)}
        isEligible={(animal) => animal.sex === role.sex && animal.id !== animalId}
        selectedIds={[parentId]}
        onSelect={(animal) => setParent(animal.id, null)}
        emptyMessage={t(`breeding.parent.empty.${role.name}`)}
        renderHeader={(query) => <ExternalParentChoice name={query} onPress={() => setParent(null, query)} />}
      />
    </FieldFrame>
  );
}

function ExternalParentChoice({ name, onPress }: { name: string; onPress: () => void }) {
  if (name === "") {
    return (
      <AppText variant="caption" color="mutedForeground">
        {t("breeding.parent.externalHint")}
      </AppText>
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="create-outline"
        title={t("breeding.parent.useExternal", { name })}
        subtitle={t("breeding.parent.external")}
        onPress={onPress}
      />
    </RowGroup>
  );
}
