import { ActivityIndicator } from "react-native";

import type { ExportKind } from "@/api/schema";
import { PendingEditsNotice } from "@/components/breeding/pending-edits-notice";
import { RecordsPlaceholder } from "@/components/breeding/records-placeholder";
import { TierLimitMessage } from "@/components/membership/tier-limit-message";
import { HeadlineCard } from "@/components/spreadsheets/headline-card";
import { AppText } from "@/components/ui/app-text";
import { ContentSection } from "@/components/ui/content-section";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { useAccount } from "@/hooks/accounts/use-account";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { useRecordExport } from "@/hooks/spreadsheets/use-record-export";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import { joinWithCommas } from "@/utils/join-text";
import { openMembership } from "@/utils/membership/open-membership";
import { formatNumber } from "@/utils/number-text";

const EXPORT_FILES: { kind: ExportKind; icon: IconName }[] = [
  { kind: "animals", icon: "paw" },
  { kind: "pairings", icon: "male-female" },
  { kind: "clutches", icon: "layers" },
  { kind: "eggs", icon: "egg" },
];

export function ExportScreen() {
  const { hasCsvExport } = useAccount().limits;
  return (
    <StackScreen title={t("spreadsheets.export.title")} offlineText={t("spreadsheets.export.offline")}>
      <ScrollContent>
        {hasCsvExport ? (
          <HeadlineCard title={t("spreadsheets.export.headline")} message={t("spreadsheets.export.message")} />
        ) : (
          <TierLimitMessage reason="export" />
        )}
        <PendingEditsNotice />
        <ContentSection title={t("spreadsheets.export.files")}>
          <RecordsPlaceholder skeleton={<RowsSkeleton rowCount={EXPORT_FILES.length} />}>
            <ExportFileRows isLocked={!hasCsvExport} />
          </RecordsPlaceholder>
          <AppText variant="caption" color="mutedForeground">
            {t("spreadsheets.export.footnote")}
          </AppText>
        </ContentSection>
      </ScrollContent>
    </StackScreen>
  );
}

function ExportFileRows({ isLocked }: { isLocked: boolean }) {
  const colors = useColorTokens();
  const records = useBreedingRecords();
  const { exportRecords, pendingKind } = useRecordExport();
  const actionIcon = <Icon name={isLocked ? "lock-closed-outline" : "share-outline"} color="brand" />;
  const spinner = <ActivityIndicator aria-label={t("spreadsheets.export.preparing")} color={colors.brand} />;
  return (
    <RowGroup>
      {EXPORT_FILES.map(({ kind, icon }) => {
        const title = t(`spreadsheets.export.kinds.${kind}.title`);
        const countText = formatNumber(records[kind].size);
        return (
          <ListRow
            key={kind}
            leading={<IconCircle icon={icon} />}
            title={title}
            subtitle={t(`spreadsheets.export.kinds.${kind}.content`)}
            accessibilityLabel={joinWithCommas(t("spreadsheets.export.share", { title }), countText)}
            trailing={
              <>
                <AppText variant="numeric">{countText}</AppText>
                {kind === pendingKind ? spinner : actionIcon}
              </>
            }
            onPress={() => (isLocked ? openMembership("export") : exportRecords(kind))}
          />
        );
      })}
    </RowGroup>
  );
}
