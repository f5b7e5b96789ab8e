import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useServices } from "@/hooks/use-services";

export interface ToggleRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps) {
  const { Toggle } = useServices();
  return <ListRow {...rowProps} trailing={<Toggle label={rowProps.title} value={value} onChange={onChange} />} />;
}
