import { router } from "expo-router";

import { EmptyMessage } from "@/components/ui/empty-message";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import type { LabelSelection } from "@/hooks/labels/use-label-selection";
import { t } from "@/i18n";

const editorPaths = { animals: "/animals/new", eggs: "/clutches/new" } as const;

export function NoLabelsMessage({ selection, onChoose }: { selection: LabelSelection; onChoose: () => void }) {
  const { animals } = useBreedingRecords();
  const { kind, suggestedIds, addIds } = selection;
  const hasSuggestion = suggestedIds.length > 0;
  const hasChoices = kind === "animals" ? animals.size > 0 : hasSuggestion;

  const chooseAction = { label: t(`labels.${kind}.choose`), onPress: onChoose };
  const addAction = { label: t(`labels.${kind}.add`), onPress: () => router.navigate(editorPaths[kind]) };
  const suggestedAction = {
    label: t(`labels.${kind}.suggestion`, { count: suggestedIds.length }),
    onPress: () => addIds(suggestedIds),
  };
  return (
    <EmptyMessage
      icon="qr-code-outline"
      title={t(`labels.${kind}.emptyTitle`)}
      message={t(`labels.${kind}.emptyMessage`)}
      action={hasChoices ? chooseAction : addAction}
      secondaryAction={hasSuggestion ? suggestedAction : undefined}
    />
  );
}
