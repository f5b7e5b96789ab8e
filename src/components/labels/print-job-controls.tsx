import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { LabelSelection } from "@/hooks/labels/use-label-selection";
import type { PaperSettings } from "@/hooks/labels/use-paper-settings";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";
import { joinWithDots } from "@/utils/join-text";
import { LABEL_KINDS } from "@/utils/labels/label-subjects";
import { formatSheetCapacity, isSheetPaper } from "@/utils/labels/papers";

import { PaperSheet } from "./paper-sheet";
import { StartPositionSheet } from "./start-position-sheet";

interface PrintJobControlsProps {
  selection: LabelSelection;
  paperSettings: PaperSettings;
  onChoose: () => void;
}

export function PrintJobControls({ selection, paperSettings, onChoose }: PrintJobControlsProps) {
  const paperSheet = useDisclosure();
  const startSheet = useDisclosure();
  const { kind, labels, setKind } = selection;
  const { paperId, paper, startIndex, selectPaper, setStartIndex } = paperSettings;

  return (
    <>
      <SegmentedControl
        label={t("labels.kind")}
        options={LABEL_KINDS.map((value) => ({ value, label: t(`labels.${value}.name`) }))}
        value={kind}
        onChange={setKind}
      />
      <RowGroup>
        <ListRow
          title={t("labels.selected")}
          value={t(`labels.${kind}.count`, { count: labels.length })}
          onPress={onChoose}
        />
        <ListRow
          title={t("labels.paper.title")}
          value={joinWithDots(t(`labels.paper.${paperId}.name`), formatSheetCapacity(paper))}
          onPress={paperSheet.onOpen}
        />
        {isSheetPaper(paper) && (
          <ListRow
            title={t("labels.start.title")}
            value={t("labels.start.position", { position: startIndex + 1 })}
            onPress={startSheet.onOpen}
          />
        )}
      </RowGroup>
      <PaperSheet {...paperSheet} selectedId={paperId} onSelect={selectPaper} />
      <StartPositionSheet {...startSheet} job={{ labels, paper, startIndex }} onSelect={setStartIndex} />
    </>
  );
}
