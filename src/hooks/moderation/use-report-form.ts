import { useQueryClient } from "@tanstack/react-query";
import { z } from "zod";

import { queryKeyRoots } from "@/api/query-keys";
import type { ReportReason, ReportCreate } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { MAX_MESSAGE_LENGTH } from "@/constants/input-limits";
import { useSubmitForm, type SubmitForm } from "@/hooks/forms/use-submit-form";
import { useApi } from "@/hooks/use-api";
import { t } from "@/i18n";
import { showToast } from "@/state/toast";
import { createTextSchema } from "@/utils/text-schema";

export type ReportTarget = Pick<ReportCreate, "targetType" | "targetId">;

export const REPORT_REASONS = [
  "scam",
  "animal_welfare",
  "harassment",
  "misleading",
  "spam",
  "other",
] as const satisfies ReportReason[];

const reportSchema = z
  .object({
    reason: z
      .enum(REPORT_REASONS)
      .nullable()
      .pipe(z.enum(REPORT_REASONS, t("moderation.reasonRequired"))),
    details: createTextSchema(MAX_MESSAGE_LENGTH),
  })
  .refine(({ reason, details }) => reason !== "other" || details !== "", {
    path: ["details"],
    error: t("moderation.detailsRequired"),
  });

export type ReportForm = SubmitForm<z.input<typeof reportSchema>, z.output<typeof reportSchema>>;

export function useReportForm(target: ReportTarget, onSent: () => void): ReportForm {
  const api = useApi();
  const queryClient = useQueryClient();
  return useSubmitForm({
    schema: reportSchema,
    defaultValues: { reason: null, details: "" },
    saveValues: (values) => unwrapResponse(api.POST("/reports", { body: { ...target, ...values } })),
    onSaved: () => {
      onSent();
      showToast({ text: t("moderation.sent") });
      void queryClient.invalidateQueries({ queryKey: queryKeyRoots.moderation });
    },
  });
}
