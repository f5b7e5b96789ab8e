import { LabelImageSheet } from "@/components/labels/label-image-sheet";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { FooterBar } from "@/components/ui/footer-bar";
import { usePrintLabels } from "@/hooks/labels/use-print-labels";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";
import type { LabelJob } from "@/utils/labels/label-document";

export function LabelActions({ job }: { job: LabelJob }) {
  const imageSheet = useDisclosure();
  const { printLabels, isPrinting } = usePrintLabels();
  return (
    <>
      <FooterBar>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="image-outline"
            label={t("labels.image.title")}
            onPress={imageSheet.onOpen}
          />
          <Button
            icon="print"
            label={t("labels.print", { count: job.labels.length })}
            isPending={isPrinting}
            onPress={() => printLabels(job)}
          />
        </ButtonRow>
      </FooterBar>
      <LabelImageSheet {...imageSheet} job={job} />
    </>
  );
}
