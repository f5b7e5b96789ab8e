import type { Sex } from "@/api/schema";
import { Icon } from "@/components/ui/icon";

export function SexIcon({ sex, size = 14 }: { sex: Sex; size?: number }) {
  return sex !== "unsexed" && <Icon name={sex} color={sex} size={size} />;
}
