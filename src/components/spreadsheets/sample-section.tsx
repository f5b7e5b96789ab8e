import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { ContentSection } from "@/components/ui/content-section";
import { RowGroup } from "@/components/ui/row-group";
import { t } from "@/i18n";

interface SampleSectionProps {
  title: string;
  totalCount: number;
  children: ReactNode[];
}

/** A group of rows that says so if it shows only the first of `totalCount`. */
export function SampleSection({ title, totalCount, children }: SampleSectionProps) {
  const accessory = children.length < totalCount && (
    <AppText variant="overline" color="mutedForeground">
      {t("spreadsheets.review.firstCount", { count: children.length })}
    </AppText>
  );
  return (
    <ContentSection title={title} accessory={accessory}>
      <RowGroup>{children}</RowGroup>
    </ContentSection>
  );
}
