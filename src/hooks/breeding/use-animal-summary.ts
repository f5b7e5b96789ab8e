import { useRecordSyncStatus } from "@/hooks/breeding/use-record-queue";
import { useSpeciesName } from "@/hooks/catalog/use-catalog";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import { formatRecordAge } from "@/utils/breeding/record-text";
import type { LocalAnimal } from "@/utils/breeding/record-types";
import { joinWithCommas, joinWithDots } from "@/utils/join-text";

interface AnimalSummary {
  /** "Female · 14 mo · Crested" */
  facts: string;
  accessibilityLabel: string;
}

export function useAnimalSummary({ id, name, morphs, sex, status, species, hatchDate }: LocalAnimal): AnimalSummary {
  const currentDate = useCurrentDate();
  const speciesName = useSpeciesName(species, "shortName");
  const syncStatus = useRecordSyncStatus(id);
  const sexName = t(`catalog.sex.${sex}`);
  return {
    facts: joinWithDots(sexName, hatchDate && formatRecordAge(hatchDate, currentDate, "short"), speciesName),
    accessibilityLabel: joinWithCommas(
      name,
      ...morphs,
      sexName,
      hatchDate && formatRecordAge(hatchDate, currentDate, "long"),
      speciesName,
      status !== "active" && t(`breeding.status.${status}`),
      syncStatus !== "synced" && t(`breeding.sync.${syncStatus}`),
    ),
  };
}
