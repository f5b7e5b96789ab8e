import { useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";

import { TextField } from "@/components/forms/text-field";
import { ReportReasonField } from "@/components/moderation/report-reason-field";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet, type SheetState } from "@/components/ui/sheet";
import { useReportForm, type ReportTarget } from "@/hooks/moderation/use-report-form";
import { t } from "@/i18n";

type ReportSheetProps = ReportTarget & SheetState;

export function ReportSheet(props: ReportSheetProps) {
  // One sheet can serve a whole list. The key keeps the text about one item from carrying over to the next.
  return <ReportFormSheet key={props.targetId} {...props} />;
}

function ReportFormSheet({ targetType, targetId, isOpen, onClose }: ReportSheetProps) {
  const { form, submitForm, isSaving, errorText } = useReportForm({ targetType, targetId }, onClose);
  const { control } = form;
  const { errors } = useFormState({ control });
  const noticeText = errors.reason?.message ?? errorText;

  const footer = (
    <>
      {noticeText !== null && <Notice tone="destructive" text={noticeText} />}
      <Button label={t("moderation.send")} isPending={isSaving} onPress={submitForm} />
    </>
  );
  return (
    <Sheet title={t(`moderation.report.${targetType}`)} isOpen={isOpen} onClose={onClose} footer={footer}>
      <AppText color="mutedForeground">
        {t(targetType === "message" ? "moderation.messageIntroduction" : "moderation.introduction")}
      </AppText>
      <ReportReasonField control={control} />
      <TextField
        multiline
        control={control}
        name="details"
        label={t("moderation.details")}
        placeholder={t("moderation.detailsPlaceholder")}
        style={styles.details}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: { minHeight: 76 },
});
