import { useController } from "react-hook-form";
import { View } from "react-native";

import type { ReportReason } from "@/api/schema";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { SelectionMark } from "@/components/ui/selection-mark";
import { Touchable } from "@/components/ui/touchable";
import { REPORT_REASONS, type ReportForm } from "@/hooks/moderation/use-report-form";
import { t } from "@/i18n";

const reasonIcons: Record<ReportReason, IconName> = {
  scam: "card-outline",
  animal_welfare: "paw-outline",
  harassment: "hand-left-outline",
  misleading: "alert-circle-outline",
  spam: "megaphone-outline",
  other: "ellipsis-horizontal",
};

export function ReportReasonField({ control }: Pick<ReportForm["form"], "control">) {
  const { field } = useController({ control, name: "reason" });
  return (
    <View role="radiogroup" aria-label={t("moderation.reasonLabel")}>
      <RowGroup>
        {REPORT_REASONS.map((reason) => (
          <Touchable
            key={reason}
            role="radio"
            aria-checked={reason === field.value}
            onPress={() => field.onChange(reason)}
          >
            <ListRow
              icon={reasonIcons[reason]}
              title={t(`moderation.reasons.${reason}.title`)}
              subtitle={t(`moderation.reasons.${reason}.description`)}
              trailing={<SelectionMark isSelected={reason === field.value} />}
            />
          </Touchable>
        ))}
      </RowGroup>
    </View>
  );
}
