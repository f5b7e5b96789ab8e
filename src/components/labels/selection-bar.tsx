import { AppText } from "@/components/ui/app-text";
import { HStack, VStack } from "@/components/ui/stack";
import { TextButton } from "@/components/ui/text-button";
import type { LabelSelection } from "@/hooks/labels/use-label-selection";
import { t } from "@/i18n";

interface SelectionBarProps {
  selection: LabelSelection;
  /** The records that the list shows, which "Select all" adds. */
  matches: { id: string }[];
}

export function SelectionBar({ selection: { labels, addIds, clearIds }, matches }: SelectionBarProps) {
  return (
    <HStack gap="lg">
      <VStack isFlexible>
        <AppText variant="overline" color="mutedForeground" aria-live="polite">
          {t("labels.selectedCount", { count: labels.length })}
        </AppText>
      </VStack>
      {labels.length > 0 && <TextButton label={t("common.clear")} onPress={clearIds} />}
      {matches.length > 0 && (
        <TextButton
          label={t("labels.selectAll", { count: matches.length })}
          onPress={() => addIds(matches.map((match) => match.id))}
        />
      )}
    </HStack>
  );
}
