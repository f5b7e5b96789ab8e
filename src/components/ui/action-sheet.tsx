import type { ButtonAction } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet, type SheetState } from "@/components/ui/sheet";
import { useAfterDismiss } from "@/hooks/use-after-dismiss";
import { t } from "@/i18n";
import { joinWithCommas } from "@/utils/join-text";

export interface SheetAction extends ButtonAction {
  description?: string;
  isDestructive?: boolean;
  /** Marks the current choice, when the actions are alternatives. */
  isSelected?: boolean;
}

export interface ActionSheetProps extends SheetState {
  title: string;
  /** `false` entries are left out, so that an action can be conditional. */
  actions: (SheetAction | false)[];
}

/** A menu. The chosen action runs after the sheet has closed. */
export function ActionSheet({ title, actions, isOpen, onClose }: ActionSheetProps) {
  const { closeAndRun, onDismiss } = useAfterDismiss(onClose);
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} onDismiss={onDismiss}>
      <RowGroup>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              isDestructive={action.isDestructive}
              accessibilityLabel={joinWithCommas(
                action.label,
                action.description,
                action.isSelected && t("common.selected"),
              )}
              trailing={action.isSelected ? <Icon name="checkmark" color="brand" /> : null}
              onPress={() => closeAndRun(action.onPress)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
