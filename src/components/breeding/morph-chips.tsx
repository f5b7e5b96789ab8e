import { Chip } from "@/components/ui/chip";
import { t } from "@/i18n";

export interface MorphSelection {
  morphs: readonly string[];
  onChange: (morphs: string[]) => void;
}

/** A chip for each morph, which a tap removes. */
export function MorphChips({ morphs, onChange }: MorphSelection) {
  return morphs.map((morph) => (
    <Chip
      key={morph}
      variant="tinted"
      label={morph}
      trailingIcon="close"
      accessibilityLabel={t("breeding.morphs.remove", { morph })}
      onPress={() => onChange(morphs.filter((otherMorph) => otherMorph !== morph))}
    />
  ));
}
