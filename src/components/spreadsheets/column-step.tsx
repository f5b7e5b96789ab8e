import type { ReactNode } from "react";

import type { ImportPreview } from "@/api/schema";
import { ColumnMatches } from "@/components/spreadsheets/column-matches";
import { DateOrderQuestion, SpeciesQuestion } from "@/components/spreadsheets/import-questions";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FooterBar } from "@/components/ui/footer-bar";
import { ScrollContent } from "@/components/ui/scroll-content";
import type { ImportDraft } from "@/hooks/spreadsheets/use-import-draft";
import { t } from "@/i18n";
import { findMissingChoice } from "@/utils/spreadsheets/import-columns";

interface ColumnStepProps {
  header: ReactNode;
  draft: ImportDraft;
  preview: ImportPreview;
  onContinue: () => void;
}

export function ColumnStep({ header, draft, preview, onContinue }: ColumnStepProps) {
  const { options, updateOptions, isUpdating } = draft;
  const { dateQuestion } = preview;
  const missingChoice = findMissingChoice(preview, options.defaultSpecies);
  return (
    <>
      <ScrollContent>
        {header}
        {dateQuestion && (
          <DateOrderQuestion
            question={dateQuestion}
            value={options.dateOrder ?? dateQuestion.order}
            onChange={(dateOrder) => updateOptions({ dateOrder })}
          />
        )}
        {preview.needsDefaultSpecies && (
          <SpeciesQuestion
            value={options.defaultSpecies ?? null}
            onChange={(defaultSpecies) => updateOptions({ defaultSpecies })}
          />
        )}
        <ColumnMatches columns={draft.columns} onChange={draft.setColumnField} />
      </ScrollContent>
      <FooterBar>
        {missingChoice && (
          <AppText role="status" variant="caption" color="accentText" align="center">
            {t(`spreadsheets.columns.missingChoices.${missingChoice}`)}
          </AppText>
        )}
        <Button
          label={t("spreadsheets.columns.continue")}
          isDisabled={missingChoice !== null}
          isPending={isUpdating}
          onPress={onContinue}
        />
      </FooterBar>
    </>
  );
}
