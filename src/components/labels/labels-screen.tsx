import { View } from "react-native";

import { RecordsPlaceholder } from "@/components/breeding/records-placeholder";
import { AnimalSelectionSheet } from "@/components/labels/animal-selection-sheet";
import { EggSelectionSheet } from "@/components/labels/egg-selection-sheet";
import { LabelActions } from "@/components/labels/label-actions";
import { LABEL_PANEL_PADDING, LabelDrawing } from "@/components/labels/label-drawing";
import { NoLabelsMessage } from "@/components/labels/no-labels-message";
import { AppText } from "@/components/ui/app-text";
import { SectionHeading } from "@/components/ui/content-section";
import { RecyclingList } from "@/components/ui/recycling-list";
import { StackScreen } from "@/components/ui/screen";
import { VStack } from "@/components/ui/stack";
import { GRID_GAP, radiusScale } from "@/constants/layout";
import { useLabelSelection, type LabelIdsByKind } from "@/hooks/labels/use-label-selection";
import { usePaperSettings } from "@/hooks/labels/use-paper-settings";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";
import { countPages } from "@/utils/labels/papers";

import { PrintJobControls } from "./print-job-controls";

export function LabelsScreen({ initialIds }: { initialIds: LabelIdsByKind }) {
  const styles = useStyles();
  const selection = useLabelSelection(initialIds);
  const paperSettings = usePaperSettings();
  const picker = useDisclosure();
  const PickerSheet = selection.kind === "animals" ? AnimalSelectionSheet : EggSelectionSheet;
  const { labels } = selection;
  const { paper, startIndex } = paperSettings;
  const hasLabels = labels.length > 0;

  return (
    <StackScreen title={t("labels.title")} offlineText={t("labels.offline")}>
      <RecyclingList
        layout="cards"
        items={labels}
        getKey={(label) => label.url}
        header={
          <VStack gap="lg">
            <PrintJobControls selection={selection} paperSettings={paperSettings} onChoose={picker.onOpen} />
            {hasLabels && <PreviewHeading pageCount={countPages(paper, labels.length, startIndex)} />}
          </VStack>
        }
        renderItem={(label, index) => (
          <View style={[styles.panel, index === 0 && styles.panelTop, index === labels.length - 1 && styles.panelEnd]}>
            <LabelDrawing label={label} paper={paper} />
          </View>
        )}
        footer={
          hasLabels && (
            <AppText variant="caption" color="mutedForeground" align="center">
              {t("labels.printHint")}
            </AppText>
          )
        }
        empty={
          <RecordsPlaceholder>
            <NoLabelsMessage selection={selection} onChoose={picker.onOpen} />
          </RecordsPlaceholder>
        }
      />
      {hasLabels && <LabelActions job={{ labels, paper, startIndex }} />}
      <PickerSheet {...picker} selection={selection} />
    </StackScreen>
  );
}

function PreviewHeading({ pageCount }: { pageCount: number }) {
  const accessory = (
    <AppText variant="overline" color="mutedForeground">
      {t("labels.pageCount", { count: pageCount })}
    </AppText>
  );
  return <SectionHeading title={t("labels.preview")} accessory={accessory} />;
}

const useStyles = createStylesHook((colors) => ({
  // Each item covers the list's gap below it, so that the items join into one panel.
  panel: { marginBottom: -GRID_GAP, paddingVertical: GRID_GAP / 2, backgroundColor: colors.muted },
  panelTop: {
    paddingTop: LABEL_PANEL_PADDING,
    borderTopLeftRadius: radiusScale.card,
    borderTopRightRadius: radiusScale.card,
  },
  panelEnd: {
    marginBottom: 0,
    paddingBottom: LABEL_PANEL_PADDING,
    borderBottomLeftRadius: radiusScale.card,
    borderBottomRightRadius: radiusScale.card,
  },
}));
