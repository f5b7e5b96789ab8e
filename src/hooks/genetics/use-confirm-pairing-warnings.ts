import { useSpeciesList } from "@/hooks/catalog/use-catalog";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { findPairingWarnings, type ParentTraits } from "@/utils/genetics/welfare-warnings";

/** The returned function resolves to true if the pair has no warnings, or the user accepts them. */
export function useConfirmPairingWarnings(): (sire: ParentTraits, dam: ParentTraits) => Promise<boolean> {
  const speciesList = useSpeciesList();
  const { confirmAction } = useServices();

  return async (sire, dam) => {
    const warnings = findPairingWarnings(speciesList, sire, dam);
    const [firstWarning] = warnings;
    if (!firstWarning) return true;
    return confirmAction({
      title: t(`genetics.warnings.${firstWarning.id}.title`),
      message: warnings.map(({ id }) => t(`genetics.warnings.${id}.pairing`)).join("\n\n"),
      confirmLabel: t("genetics.saveAnyway"),
    });
  };
}
