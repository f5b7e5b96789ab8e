import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ImportPreview } from "@/api/schema";
import { SampleSection } from "@/components/spreadsheets/sample-section";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { FooterBar } from "@/components/ui/footer-bar";
import { Notice } from "@/components/ui/notice";
import { ScrollContent } from "@/components/ui/scroll-content";
import { VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import { t } from "@/i18n";
import { formatProblemLocation } from "@/utils/spreadsheets/import-text";

interface ProblemStepProps {
  header: ReactNode;
  preview: ImportPreview;
  onBack: () => void;
  onPickFile: () => void;
}

export function ProblemStep({ header, preview, onBack, onPickFile }: ProblemStepProps) {
  const { problems, problemCount, columns } = preview;
  return (
    <>
      <ScrollContent>
        {header}
        <Notice
          tone="destructive"
          title={t("spreadsheets.review.problemCount", { count: problemCount })}
          text={t("spreadsheets.review.problemHint")}
        />
        <SampleSection title={t("spreadsheets.review.problems")} totalCount={problemCount}>
          {problems.map((problem) => (
            <VStack key={`${problem.rowNumber}:${problem.columnIndex}`} accessible gap="xs" style={styles.problem}>
              <AppText variant="control" color="destructive">
                {formatProblemLocation(problem, columns)}
              </AppText>
              <AppText>{t(`spreadsheets.problems.${problem.code}`, { value: problem.value })}</AppText>
            </VStack>
          ))}
        </SampleSection>
      </ScrollContent>
      <FooterBar>
        <ButtonRow>
          <Button variant="secondary" label={t("spreadsheets.review.backToColumns")} onPress={onBack} />
          <Button label={t("spreadsheets.review.chooseFixedFile")} onPress={onPickFile} />
        </ButtonRow>
      </FooterBar>
    </>
  );
}

const styles = StyleSheet.create({
  problem: { paddingVertical: spacingScale.md },
});
