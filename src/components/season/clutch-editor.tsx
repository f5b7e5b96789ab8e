import { useController, useWatch } from "react-hook-form";

import { CalendarField } from "@/components/forms/calendar-field";
import { FieldFrame } from "@/components/forms/field-frame";
import { FormScreen } from "@/components/forms/form-screen";
import { StepperField } from "@/components/forms/stepper-field";
import { IncubationFields } from "@/components/season/incubation-fields";
import { PairThumbnails } from "@/components/season/pair-thumbnails";
import { PairingPickerSheet } from "@/components/season/pairing-picker-sheet";
import { PairingRow } from "@/components/season/pairing-row";
import { ContentSection } from "@/components/ui/content-section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { MAX_EGG_COUNT, MIN_EGG_COUNT } from "@/constants/clutch-limits";
import { useClutchForm, type ClutchForm, type ClutchFormTarget } from "@/hooks/season/use-clutch-form";
import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { useCurrentDate } from "@/hooks/use-current-date";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";

export function ClutchEditor(target: ClutchFormTarget) {
  const currentDate = useCurrentDate();
  const editor = useClutchForm(target);
  const { control } = editor.form;
  const eggCount = useWatch({ control, name: "eggCount" });
  const { clutch } = target;

  return (
    <FormScreen
      title={t(clutch ? "season.clutch.edit" : "season.clutch.new")}
      submitLabel={clutch ? t("season.clutch.save") : t("season.clutch.addEggs", { count: eggCount })}
      offlineText={t("breeding.offlineForm")}
      editor={editor}
    >
      <PairingField editor={editor} clutchId={clutch?.id} />
      <ContentSection title={t("season.clutch.eggs")}>
        <RowGroup>
          <CalendarField control={control} name="laidOn" label={t("season.clutch.laidOn")} maxDate={currentDate} />
          <StepperField
            control={control}
            name="eggCount"
            label={t("season.clutch.eggCount")}
            min={MIN_EGG_COUNT}
            max={MAX_EGG_COUNT}
          />
        </RowGroup>
      </ContentSection>
      <IncubationFields control={control} />
    </FormScreen>
  );
}

function PairingField({ editor, clutchId }: { editor: ClutchForm; clutchId: string | undefined }) {
  const { control } = editor.form;
  const { pairingsById } = useSeasonIndex();
  const sheet = useDisclosure();
  const laidOn = useWatch({ control, name: "laidOn" });
  const {
    field: { ref, value: pairingId },
    fieldState,
  } = useController({ control, name: "pairingId" });
  const pairing = pairingsById.get(pairingId);
  const earlierClutches = pairing?.clutches.filter((clutch) => clutch.id !== clutchId && clutch.laidOn <= laidOn) ?? [];

  return (
    <FieldFrame ref={ref} label={t("season.pairing.title")} errorText={fieldState.error?.message}>
      <RowGroup>
        {pairing ? (
          <PairingRow
            pairing={pairing}
            detail={t("season.clutch.lowercaseName", { position: earlierClutches.length + 1 })}
            onPress={sheet.onOpen}
          />
        ) : (
          <ListRow
            leading={<PairThumbnails pairing={undefined} />}
            title={t("season.clutch.choosePairing")}
            onPress={sheet.onOpen}
          />
        )}
      </RowGroup>
      <PairingPickerSheet {...sheet} selectedId={pairingId} onSelect={editor.selectPairing} />
    </FieldFrame>
  );
}
