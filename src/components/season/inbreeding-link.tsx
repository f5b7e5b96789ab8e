import { router } from "expo-router";

import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { t } from "@/i18n";

export function InbreedingLink({ maleId, femaleId }: { maleId: string; femaleId: string }) {
  return (
    <RowGroup>
      <ListRow
        icon="git-network"
        title={t("season.hub.inbreeding")}
        subtitle={t("season.pairing.inbreedingHint")}
        onPress={() =>
          router.navigate({ pathname: "/inbreeding", params: { firstAnimalId: maleId, secondAnimalId: femaleId } })
        }
      />
    </RowGroup>
  );
}
