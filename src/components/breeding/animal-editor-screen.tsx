import { useWatch } from "react-hook-form";

import type { Sex } from "@/api/schema";
import { HatchFields } from "@/components/breeding/hatch-fields";
import { MissingAnimalScreen } from "@/components/breeding/missing-animal-screen";
import { MorphField } from "@/components/breeding/morph-field";
import { ParentField } from "@/components/breeding/parent-field";
import { SpeciesField } from "@/components/breeding/species-field";
import { SEX_OPTIONS } from "@/components/catalog/sex-options";
import { ChoiceField } from "@/components/forms/choice-field";
import { FormScreen } from "@/components/forms/form-screen";
import { TextField } from "@/components/forms/text-field";
import { PhotoField } from "@/components/media/photo-field";
import { TierLimitMessage } from "@/components/membership/tier-limit-message";
import { ContentSection } from "@/components/ui/content-section";
import { RowGroup } from "@/components/ui/row-group";
import { MAX_ANIMAL_PHOTO_COUNT } from "@/constants/animal-limits";
import { useAnimalForm } from "@/hooks/breeding/use-animal-form";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { t } from "@/i18n";
import { ANIMAL_STATUSES } from "@/utils/breeding/animal-schema";
import { PARENT_ROLES } from "@/utils/breeding/pedigree";
import type { LocalAnimal } from "@/utils/breeding/record-types";

const STATUS_OPTIONS = ANIMAL_STATUSES.map((value) => ({ value, label: t(`breeding.status.${value}`) }));

export function ExistingAnimalEditorScreen({ animalId }: { animalId: string }) {
  const animal = useBreedingRecords().animals.get(animalId);
  return animal ? <AnimalEditorScreen animal={animal} /> : <MissingAnimalScreen />;
}

interface AnimalEditorScreenProps {
  /** Omitted for a new animal. */
  animal?: LocalAnimal;
  initialSex?: Sex;
}

export function AnimalEditorScreen({ animal, initialSex }: AnimalEditorScreenProps) {
  const editor = useAnimalForm(animal, initialSex);
  const { form } = editor;
  const { control } = form;
  const species = useWatch({ control, name: "species" });

  return (
    <FormScreen
      title={t(animal ? "breeding.editor.editTitle" : "breeding.editor.newTitle")}
      submitLabel={t(animal ? "common.save" : "breeding.editor.add")}
      offlineText={t("breeding.offlineForm")}
      editor={editor}
    >
      {editor.isBlockedByLimit && <TierLimitMessage reason="animals" />}
      <PhotoField
        isSavedOffline
        control={control}
        name="photos"
        label={t("breeding.fields.photos")}
        maxCount={MAX_ANIMAL_PHOTO_COUNT}
      />
      <TextField
        control={control}
        name="name"
        label={t("breeding.fields.name")}
        placeholder={t("breeding.editor.namePlaceholder")}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <SpeciesField control={control} />
      <MorphField control={control} name="morphs" species={species} />
      <ChoiceField control={control} name="sex" label={t("breeding.fields.sex")} options={SEX_OPTIONS} />
      <HatchFields control={control} />
      <ContentSection title={t("breeding.fields.parents")}>
        <RowGroup>
          {PARENT_ROLES.map((role) => (
            <ParentField key={role.name} form={form} parentRole={role} animalId={animal?.id} />
          ))}
        </RowGroup>
      </ContentSection>
      <ChoiceField control={control} name="status" label={t("breeding.fields.status")} options={STATUS_OPTIONS} />
      <TextField
        multiline
        control={control}
        name="notes"
        label={t("breeding.fields.notes")}
        placeholder={t("breeding.editor.notesPlaceholder")}
        hint={t("breeding.editor.notesHint")}
      />
    </FormScreen>
  );
}
