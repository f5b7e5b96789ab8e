import { HeadlineCard } from "@/components/spreadsheets/headline-card";
import { SampleTable } from "@/components/spreadsheets/sample-table";
import { Button } from "@/components/ui/button";
import { ContentSection } from "@/components/ui/content-section";
import { FooterBar } from "@/components/ui/footer-bar";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { RowGroup } from "@/components/ui/row-group";
import { ScrollContent } from "@/components/ui/scroll-content";
import { t } from "@/i18n";

const SOURCES = [
  { key: "excel", icon: "grid-outline" },
  { key: "googleSheets", icon: "cloud-outline" },
  { key: "numbers", icon: "stats-chart-outline" },
  { key: "morphMarket", icon: "storefront-outline" },
] as const;

interface ImportIntroProps {
  /** Why the picked file cannot be read. */
  rejection?: { title: string; text: string };
  onPickFile: () => void;
}

export function ImportIntro({ rejection, onPickFile }: ImportIntroProps) {
  return (
    <>
      <ScrollContent>
        {rejection ? (
          <Notice tone="destructive" {...rejection} />
        ) : (
          <HeadlineCard title={t("spreadsheets.intro.title")} message={t("spreadsheets.intro.message")}>
            <SampleTable />
          </HeadlineCard>
        )}
        <ContentSection title={t("spreadsheets.intro.howToSave")}>
          <RowGroup>
            {SOURCES.map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`spreadsheets.intro.sources.${key}.title`)}
                subtitle={t(`spreadsheets.intro.sources.${key}.steps`)}
              />
            ))}
          </RowGroup>
        </ContentSection>
      </ScrollContent>
      <FooterBar>
        <Button
          icon="document-outline"
          label={t(rejection ? "spreadsheets.import.chooseOtherFile" : "spreadsheets.import.chooseFile")}
          onPress={onPickFile}
        />
      </FooterBar>
    </>
  );
}
