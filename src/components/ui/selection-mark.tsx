import { Icon } from "./icon";

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  if (isSelected) return <Icon name="checkmark-circle" size={24} color="brand" />;
  return <Icon name="ellipse-outline" size={24} color="mutedForeground" />;
}
