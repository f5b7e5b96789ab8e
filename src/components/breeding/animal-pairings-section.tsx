import { router } from "expo-router";

import { PairingRow } from "@/components/season/pairing-row";
import { ContentSection } from "@/components/ui/content-section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { t } from "@/i18n";
import type { LocalAnimal } from "@/utils/breeding/record-types";

export function AnimalPairingsSection({ animal: { id, sex, status } }: { animal: LocalAnimal }) {
  const pairings = useSeasonIndex().pairings.filter(({ maleId, femaleId }) => maleId === id || femaleId === id);
  const canBePaired = status === "active" && sex !== "unsexed";
  if (pairings.length === 0 && !canBePaired) return null;

  return (
    <ContentSection isProminent title={t("breeding.detail.pairings")}>
      <RowGroup>
        {pairings.map((pairing) => (
          <PairingRow
            key={pairing.id}
            pairing={pairing}
            detail={t("breeding.detail.clutchCount", { count: pairing.clutches.length })}
            onPress={() => router.push(`/pairings/${pairing.id}`)}
          />
        ))}
        {canBePaired && (
          <ListRow
            icon="add"
            title={t("breeding.detail.newPairing")}
            onPress={() => router.push(`/pairings/new?${sex === "male" ? "maleId" : "femaleId"}=${id}`)}
          />
        )}
      </RowGroup>
    </ContentSection>
  );
}
