import { router } from "expo-router";
import type { ReactNode } from "react";

import { getErrorText } from "@/api/error-text";
import type { ImportCounts, ImportPreview } from "@/api/schema";
import { TierLimitMessage } from "@/components/membership/tier-limit-message";
import { HeadlineCard } from "@/components/spreadsheets/headline-card";
import { ImportWarnings } from "@/components/spreadsheets/import-warnings";
import { PreviewAnimalRow } from "@/components/spreadsheets/preview-animal-row";
import { SampleSection } from "@/components/spreadsheets/sample-section";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { FooterBar } from "@/components/ui/footer-bar";
import { Notice } from "@/components/ui/notice";
import { ScrollContent } from "@/components/ui/scroll-content";
import type { ImportSubmission } from "@/hooks/spreadsheets/use-import-submission";
import { t } from "@/i18n";

interface ReviewStepProps {
  header: ReactNode;
  preview: ImportPreview;
  submission: ImportSubmission;
  onBack: () => void;
}

export function ReviewStep({ header, preview, submission, onBack }: ReviewStepProps) {
  const { newCount, newActiveCount } = preview.counts;
  const remainingQuota = preview.remainingQuota ?? Infinity;
  const exceedsLimit = newActiveCount > remainingQuota;
  return (
    <>
      <ScrollContent>
        {header}
        {exceedsLimit ? (
          <ImportLimitMessage addedCount={newActiveCount} remainingQuota={remainingQuota} />
        ) : (
          <ImportSummary {...preview.counts} />
        )}
        <ImportWarnings warnings={preview.warnings} columns={preview.columns} />
        {newCount > 0 && (
          <SampleSection title={t("spreadsheets.review.animals")} totalCount={newCount}>
            {preview.animals.map((animal) => (
              <PreviewAnimalRow key={animal.rowNumber} animal={animal} />
            ))}
          </SampleSection>
        )}
      </ScrollContent>
      <FooterBar>
        {submission.error && <Notice tone="destructive" text={getErrorText(submission.error)} />}
        <ButtonRow>
          <Button
            variant="secondary"
            label={t("spreadsheets.review.backToColumns")}
            isDisabled={submission.isPending}
            onPress={onBack}
          />
          {newCount > 0 ? (
            <Button
              label={t("spreadsheets.review.submit", { count: newCount })}
              isDisabled={exceedsLimit}
              isPending={submission.isPending}
              onPress={submission.submitImport}
            />
          ) : (
            <Button label={t("spreadsheets.success.openAnimals")} onPress={() => router.dismissTo("/animals")} />
          )}
        </ButtonRow>
      </FooterBar>
    </>
  );
}

function ImportLimitMessage({ addedCount, remainingQuota }: { addedCount: number; remainingQuota: number }) {
  const text = t("spreadsheets.review.limitMessage", { addedCount, remainingQuota });
  return (
    <TierLimitMessage
      reason="animals"
      addedCount={addedCount}
      description={{ title: t("spreadsheets.review.limitTitle"), text }}
    />
  );
}

function ImportSummary({ newCount, existingCount }: ImportCounts) {
  const existingText = t("spreadsheets.review.existingCount", { count: existingCount });
  const privacyText = t("spreadsheets.review.private");
  if (newCount === 0) return <HeadlineCard title={t("spreadsheets.review.nothingNew")} message={existingText} />;
  return (
    <HeadlineCard
      overline={t("spreadsheets.review.ready")}
      title={t("spreadsheets.review.newCount", { count: newCount })}
      message={existingCount > 0 ? `${existingText} ${privacyText}` : privacyText}
    />
  );
}
