import { router } from "expo-router";

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import type { SheetState } from "@/components/ui/sheet";
import { useAnimalStatusChange } from "@/hooks/breeding/use-animal-status-change";
import { t } from "@/i18n";
import { ANIMAL_STATUSES } from "@/utils/breeding/animal-schema";
import type { LocalAnimal } from "@/utils/breeding/record-types";

const STATUS_ICONS = { active: "refresh", sold: "pricetag-outline", deceased: "leaf-outline" } as const;

interface AnimalMenuSheetProps extends SheetState {
  animal: LocalAnimal;
  onDelete: () => void;
}

export function AnimalMenuSheet({ animal, onDelete, isOpen, onClose }: AnimalMenuSheetProps) {
  const changeStatus = useAnimalStatusChange(animal);
  const statusActions = ANIMAL_STATUSES.filter((status) => status !== animal.status).map((status) => ({
    icon: STATUS_ICONS[status],
    label: t(`breeding.menu.markAs.${status}`),
    onPress: () => void changeStatus(status),
  }));
  const actions: SheetAction[] = [
    {
      icon: "git-network-outline",
      label: t("breeding.menu.checkInbreeding"),
      onPress: () => router.navigate(`/inbreeding?firstAnimalId=${animal.id}`),
    },
    ...statusActions,
    { icon: "trash-outline", label: t("common.delete"), isDestructive: true, onPress: onDelete },
  ];
  return <ActionSheet title={animal.name} actions={actions} isOpen={isOpen} onClose={onClose} />;
}
