import type { InbreedingResult } from "@/api/schema";
import { CoefficientCard } from "@/components/inbreeding/coefficient-card";
import { CommonAncestorRow } from "@/components/inbreeding/common-ancestor-row";
import { AppText } from "@/components/ui/app-text";
import { ContentSection } from "@/components/ui/content-section";
import { Notice } from "@/components/ui/notice";
import { RowGroup } from "@/components/ui/row-group";
import { useUnsyncedEditCount } from "@/hooks/breeding/use-record-queue";
import { t } from "@/i18n";
import { describeCoverage, formatCoefficientPercentage } from "@/utils/inbreeding/inbreeding-text";
import { classifyKinship, type AnimalPair } from "@/utils/inbreeding/kinship";

export function InbreedingReport({ result, pair }: { result: InbreedingResult; pair: AnimalPair }) {
  const unsyncedCount = useUnsyncedEditCount();
  const { coefficient, ancestors } = result;
  const hasAncestors = ancestors.length > 0;

  return (
    <>
      {unsyncedCount > 0 && <Notice text={t("inbreeding.unsyncedEdits", { count: unsyncedCount })} />}
      <CoefficientCard coefficient={coefficient} />
      <ContentSection isProminent title={t("inbreeding.ancestorCount", { count: ancestors.length })}>
        {hasAncestors && (
          <RowGroup>
            {ancestors.map((ancestor) => (
              <CommonAncestorRow key={ancestor.id} ancestor={ancestor} pair={pair} />
            ))}
          </RowGroup>
        )}
        <AppText variant={hasAncestors ? "caption" : "paragraph"} color="mutedForeground">
          {describeCoverage(result, pair)}
        </AppText>
      </ContentSection>
      <ContentSection isProminent title={t("inbreeding.meaningTitle")}>
        <AppText>{t(`inbreeding.levels.${classifyKinship(coefficient).level}.meaning`)}</AppText>
        {hasAncestors && (
          <AppText>{t("inbreeding.definition", { percentage: formatCoefficientPercentage(coefficient) })}</AppText>
        )}
      </ContentSection>
    </>
  );
}
