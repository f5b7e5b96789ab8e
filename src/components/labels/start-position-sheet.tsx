import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Sheet, type SheetState } from "@/components/ui/sheet";
import { HStack, VStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import type { LabelJob } from "@/utils/labels/label-document";

const textColors = { used: "mutedForeground", start: "brandForeground", printed: "brand", free: "foreground" } as const;

function getCellState(cellIndex: number, { startIndex, labels }: LabelJob): keyof typeof textColors {
  if (cellIndex < startIndex) return "used";
  if (cellIndex === startIndex) return "start";
  return cellIndex < startIndex + labels.length ? "printed" : "free";
}

interface StartPositionSheetProps extends SheetState {
  job: LabelJob;
  onSelect: (startIndex: number) => void;
}

/** A map of the first page, which also shows the labels that the job will use. */
export function StartPositionSheet({ job, onSelect, isOpen, onClose }: StartPositionSheetProps) {
  const styles = useStyles();
  const { rowCount, columnCount } = job.paper;

  function renderCell(rowIndex: number, columnIndex: number) {
    const cellIndex = rowIndex * columnCount + columnIndex;
    const state = getCellState(cellIndex, job);
    return (
      <Touchable
        key={cellIndex}
        role="radio"
        aria-checked={state === "start"}
        aria-label={t("labels.start.cell", { position: cellIndex + 1, row: rowIndex + 1, column: columnIndex + 1 })}
        onPress={() => onSelect(cellIndex)}
        style={[styles.cell, styles[state]]}
      >
        <AppText variant="numeric" color={textColors[state]}>
          {cellIndex + 1}
        </AppText>
      </Touchable>
    );
  }

  const footer = <Button label={t("common.done")} onPress={onClose} />;
  return (
    <Sheet title={t("labels.start.title")} isOpen={isOpen} onClose={onClose} footer={footer}>
      <AppText color="mutedForeground">{t("labels.start.hint")}</AppText>
      <Card>
        <VStack role="radiogroup" aria-label={t("labels.start.title")} gap="xs">
          {Array.from({ length: rowCount }, (_, rowIndex) => (
            <HStack key={rowIndex} gap="sm">
              {Array.from({ length: columnCount }, (_, columnIndex) => renderCell(rowIndex, columnIndex))}
            </HStack>
          ))}
        </VStack>
      </Card>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: spacingScale.sm,
    borderWidth: 1,
  },
  used: { borderStyle: "dashed", borderColor: colors.outline, backgroundColor: colors.muted },
  start: { borderColor: colors.brand, backgroundColor: colors.brand },
  printed: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  free: { borderColor: colors.outline },
}));
