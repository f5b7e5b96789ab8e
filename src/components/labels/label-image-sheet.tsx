import { useMutation } from "@tanstack/react-query";
import { useRef, useState, type ComponentRef } from "react";
import { View } from "react-native";

import { getErrorText } from "@/api/error-text";
import { LABEL_PANEL_PADDING, LabelDrawing } from "@/components/labels/label-drawing";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Sheet, type SheetState } from "@/components/ui/sheet";
import { HStack } from "@/components/ui/stack";
import { radiusScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import type { LabelJob } from "@/utils/labels/label-document";
import { formatImageFileName } from "@/utils/labels/label-text";

export function LabelImageSheet({ job, isOpen, onClose }: SheetState & { job: LabelJob }) {
  return (
    <Sheet title={t("labels.image.title")} isOpen={isOpen} onClose={onClose}>
      <ImageExport job={job} />
    </Sheet>
  );
}

/** Mounted only while the sheet is open, so that it starts at the first label. */
function ImageExport({ job: { labels, paper } }: { job: LabelJob }) {
  const styles = useStyles();
  const { sharing } = useServices();
  const drawingRef = useRef<ComponentRef<typeof View>>(null);
  const [index, setIndex] = useState(0);
  const {
    mutate: saveImage,
    isPending,
    error,
  } = useMutation({
    mutationFn: async (fileName: string) => drawingRef.current && sharing.shareViewImage(drawingRef.current, fileName),
  });
  const label = labels[index];
  if (!label) return null;

  return (
    <>
      <AppText color="mutedForeground">{t("labels.image.hint")}</AppText>
      <View style={styles.panel}>
        <LabelDrawing ref={drawingRef} label={label} paper={paper} />
      </View>
      {labels.length > 1 && <LabelPager index={index} count={labels.length} onChange={setIndex} />}
      {error && <Notice tone="destructive" text={getErrorText(error)} />}
      <Button
        icon="share-outline"
        label={t("labels.image.save")}
        isPending={isPending}
        onPress={() => saveImage(formatImageFileName(label))}
      />
    </>
  );
}

function LabelPager({ index, count, onChange }: { index: number; count: number; onChange: (index: number) => void }) {
  return (
    <HStack justify="space-between">
      <IconButton
        icon="chevron-back"
        variant="tinted"
        label={t("labels.image.previous")}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <AppText variant="control" aria-live="polite">
        {t("labels.image.position", { position: index + 1, count })}
      </AppText>
      <IconButton
        icon="chevron-forward"
        variant="tinted"
        label={t("labels.image.next")}
        isDisabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </HStack>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { paddingVertical: LABEL_PANEL_PADDING, borderRadius: radiusScale.card, backgroundColor: colors.muted },
}));
