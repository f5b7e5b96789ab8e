import { useState } from "react";

import { MorphOptionChips } from "@/components/search/morph-option-chips";
import { AppText } from "@/components/ui/app-text";
import { ContentSection } from "@/components/ui/content-section";
import { SearchField } from "@/components/ui/search-field";
import { VStack } from "@/components/ui/stack";
import { TextButton } from "@/components/ui/text-button";
import { ToggleRow } from "@/components/ui/toggle-row";
import type { FilterForm } from "@/hooks/search/use-filter-form";
import { t } from "@/i18n";
import { joinWithDots } from "@/utils/join-text";

export function MorphFilter({ form }: { form: FilterForm }) {
  const { morph, morphMatch, includeHets } = form.filters;
  const [morphQuery, setMorphQuery] = useState("");
  // The options don't shrink while a query narrows them, so the field stays in place.
  const [optionsHeight, setOptionsHeight] = useState(0);
  const selectedCountText = morph.length > 0 && t("search.morph.selectedCount", { count: morph.length });
  const matchButton = (
    <TextButton
      label={t(`search.morph.match.${morphMatch}`)}
      icon="swap-horizontal"
      onPress={() => form.updateDraft({ morphMatch: morphMatch === "any" ? "all" : "any" })}
    />
  );

  return (
    <ContentSection title={joinWithDots(t("search.filters.groups.morph"), selectedCountText)} accessory={matchButton}>
      <SearchField placeholder={t("search.morph.find")} value={morphQuery} onChangeText={setMorphQuery} />
      <VStack
        gap="sm"
        style={{ minHeight: morphQuery ? optionsHeight : 0 }}
        onLayout={(event) => setOptionsHeight(Math.floor(event.nativeEvent.layout.height))}
      >
        <MorphOptionChips form={form} morphQuery={morphQuery.trim()} />
      </VStack>
      {morph.length > 1 && (
        <AppText variant="caption" color="mutedForeground">
          {t(`search.morph.matchHint.${morphMatch}`)}
        </AppText>
      )}
      <ToggleRow
        title={t("search.morph.includeHets")}
        subtitle={t("search.morph.includeHetsHint")}
        value={includeHets}
        onChange={(value) => form.updateDraft({ includeHets: value })}
      />
    </ContentSection>
  );
}
