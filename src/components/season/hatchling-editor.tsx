import { useWatch } from "react-hook-form";

import { MorphField } from "@/components/breeding/morph-field";
import { CalendarField } from "@/components/forms/calendar-field";
import { FormScreen } from "@/components/forms/form-screen";
import { TextField } from "@/components/forms/text-field";
import { OutcomeChoices } from "@/components/genetics/outcome-choices";
import { PhotoField } from "@/components/media/photo-field";
import { EggIllustration } from "@/components/season/egg-illustration";
import { HeroCard } from "@/components/season/hero-card";
import { AppText } from "@/components/ui/app-text";
import { RowGroup } from "@/components/ui/row-group";
import { HStack, VStack } from "@/components/ui/stack";
import { TextButton } from "@/components/ui/text-button";
import { MAX_ANIMAL_PHOTO_COUNT } from "@/constants/animal-limits";
import { useEggActions } from "@/hooks/season/use-egg-actions";
import { useHatchlingForm } from "@/hooks/season/use-hatchling-form";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import type { LocalAnimal } from "@/utils/breeding/record-types";
import type { LinkedEgg } from "@/utils/season/season-index";
import { formatEggStatus, formatPairName } from "@/utils/season/season-text";

interface HatchlingProps {
  egg: LinkedEgg;
  hatchling: LocalAnimal;
}

export function HatchlingEditor({ egg, hatchling, onUndone }: HatchlingProps & { onUndone: () => void }) {
  const currentDate = useCurrentDate();
  const { confirmUndoHatch } = useEggActions(egg);
  const editor = useHatchlingForm(egg, hatchling);
  const { control, setValue } = editor.form;
  const morphs = useWatch({ control, name: "morphs" });
  const { pairing, laidOn } = egg.clutch;

  async function undoHatch(): Promise<void> {
    if (await confirmUndoHatch()) onUndone();
  }

  return (
    <FormScreen
      title={t("season.hatchling.title")}
      submitLabel={t("common.done")}
      offlineText={t("breeding.offlineForm")}
      editor={editor}
      secondaryAction={{ label: t("season.egg.printLabel"), icon: "qr-code", onPress: editor.submitAndOpenLabel }}
      actions={
        <TextButton label={t("common.undo")} accessibilityLabel={t("season.egg.undoHatch")} onPress={undoHatch} />
      }
    >
      <HatchSummary egg={egg} hatchling={hatchling} />
      <PhotoField
        control={control}
        name="photos"
        isSavedOffline
        label={t("season.hatchling.photos")}
        maxCount={MAX_ANIMAL_PHOTO_COUNT}
      />
      <TextField
        control={control}
        name="name"
        label={t("season.hatchling.name")}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
      />
      <RowGroup>
        <CalendarField
          control={control}
          name="hatchedOn"
          label={t("season.hatchling.hatchedOn")}
          minDate={laidOn}
          maxDate={currentDate}
        />
      </RowGroup>
      <OutcomeChoices
        sire={pairing.male}
        dam={pairing.female}
        morphs={morphs}
        onChange={(nextMorphs) => setValue("morphs", nextMorphs)}
      />
      <MorphField control={control} name="morphs" species={hatchling.species} />
    </FormScreen>
  );
}

function HatchSummary({ egg, hatchling }: HatchlingProps) {
  const currentDate = useCurrentDate();
  return (
    <HeroCard>
      <HStack gap="md">
        <VStack gap="xs" isFlexible>
          <AppText variant="overline" color="brand">
            {t("season.hatchling.added")}
          </AppText>
          <AppText variant="headline" numberOfLines={2}>
            {hatchling.name}
          </AppText>
          <VStack>
            <AppText numberOfLines={2}>{formatPairName(egg.clutch.pairing)}</AppText>
            <AppText variant="caption">{formatEggStatus(egg, currentDate)}</AppText>
          </VStack>
        </VStack>
        <EggIllustration status="hatched" width={72} />
      </HStack>
    </HeroCard>
  );
}
