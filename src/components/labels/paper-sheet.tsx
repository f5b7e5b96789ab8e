import Svg, { Rect } from "react-native-svg";

import { ContentSection } from "@/components/ui/content-section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { SelectionMark } from "@/components/ui/selection-mark";
import { Sheet, type SheetState } from "@/components/ui/sheet";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import { joinWithCommas, joinWithDots } from "@/utils/join-text";
import {
  countLabelsPerPage,
  formatSheetCapacity,
  getCellPosition,
  isSheetPaper,
  PAPER_IDS,
  PAPERS,
  type Paper,
  type PaperId,
} from "@/utils/labels/papers";

const DIAGRAM_SIZE = 44;
const DIAGRAM_INSET_MM = 4;

interface PaperSheetProps extends SheetState {
  selectedId: PaperId;
  onSelect: (paperId: PaperId) => void;
}

export function PaperSheet({ selectedId, onSelect, isOpen, onClose }: PaperSheetProps) {
  function renderRow(paperId: PaperId) {
    const title = t(`labels.paper.${paperId}.name`);
    const subtitle = joinWithDots(t(`labels.paper.${paperId}.size`), formatSheetCapacity(PAPERS[paperId]));
    const isSelected = paperId === selectedId;
    return (
      <ListRow
        key={paperId}
        title={title}
        subtitle={subtitle}
        accessibilityLabel={joinWithCommas(title, subtitle, isSelected && t("common.selected"))}
        leading={<PaperDiagram paper={PAPERS[paperId]} />}
        trailing={<SelectionMark isSelected={isSelected} />}
        onPress={() => {
          onSelect(paperId);
          onClose();
        }}
      />
    );
  }

  return (
    <Sheet title={t("labels.paper.title")} isOpen={isOpen} onClose={onClose}>
      <ContentSection title={t("labels.paper.sheets")}>
        <RowGroup>{PAPER_IDS.filter((paperId) => isSheetPaper(PAPERS[paperId])).map(renderRow)}</RowGroup>
      </ContentSection>
      <ContentSection title={t("labels.paper.rolls")}>
        <RowGroup>{PAPER_IDS.filter((paperId) => !isSheetPaper(PAPERS[paperId])).map(renderRow)}</RowGroup>
      </ContentSection>
    </Sheet>
  );
}

function PaperDiagram({ paper }: { paper: Paper }) {
  const colors = useColorTokens();
  const { page, label } = paper;
  const cells = Array.from({ length: countLabelsPerPage(paper) }, (_, index) => getCellPosition(paper, index));
  return (
    <Svg aria-hidden width={DIAGRAM_SIZE} height={DIAGRAM_SIZE} viewBox={`0 0 ${page.width} ${page.height}`}>
      <Rect width={page.width} height={page.height} rx={DIAGRAM_INSET_MM} fill={colors.brandTint} />
      {cells.map(({ x, y }, index) => (
        <Rect
          key={index}
          x={x + DIAGRAM_INSET_MM}
          y={y + DIAGRAM_INSET_MM}
          width={label.width - 2 * DIAGRAM_INSET_MM}
          height={label.height - 2 * DIAGRAM_INSET_MM}
          rx={DIAGRAM_INSET_MM / 2}
          fill={colors.brand}
        />
      ))}
    </Svg>
  );
}
