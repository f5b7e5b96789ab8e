import { Notice } from "@/components/ui/notice";
import { useSpeciesList } from "@/hooks/catalog/use-catalog";
import { t } from "@/i18n";
import { findPairingWarnings, type ParentTraits } from "@/utils/genetics/welfare-warnings";

const severityTones = { lethal: "destructive", health: "destructive", lineage: "accent", advisory: "accent" } as const;

export function PairingWarnings({ sire, dam }: { sire: ParentTraits; dam: ParentTraits }) {
  const speciesList = useSpeciesList();
  return findPairingWarnings(speciesList, sire, dam).map(({ id, severity }) => (
    <Notice
      key={id}
      tone={severityTones[severity]}
      icon="warning-outline"
      title={t(`genetics.warnings.${id}.title`)}
      text={t(`genetics.warnings.${id}.pairing`)}
    />
  ));
}
