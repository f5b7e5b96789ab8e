import { router } from "expo-router";
import { useState } from "react";

import { PairingRow } from "@/components/season/pairing-row";
import { ContentSection } from "@/components/ui/content-section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { t } from "@/i18n";
import type { LocalAnimal } from "@/utils/breeding/record-types";

const COLLAPSED_PAIRING_COUNT = 5;

export function AnimalPairingsSection({ animal: { id, sex, status } }: { animal: LocalAnimal }) {
  const pairings = useSeasonIndex().pairings.filter(({ maleId, femaleId }) => maleId === id || femaleId === id);
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePairings = isExpanded ? pairings : pairings.slice(0, COLLAPSED_PAIRING_COUNT);
  const canBePaired = status === "active" && sex !== "unsexed";
  if (pairings.length === 0 && !canBePaired) return null;

  return (
    <ContentSection isProminent title={t("breeding.detail.pairings")}>
      <RowGroup>
        {visiblePairings.map((pairing) => (
          <PairingRow
            key={pairing.id}
            pairing={pairing}
            detail={t("breeding.detail.clutchCount", { count: pairing.clutches.length })}
            onPress={() => router.navigate(`/pairings/${pairing.id}`)}
          />
        ))}
        {visiblePairings.length < pairings.length && (
          <ListRow
            icon="ellipsis-horizontal"
            title={t("breeding.detail.showAll", { count: pairings.length })}
            trailing={null}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {canBePaired && (
          <ListRow
            icon="add"
            title={t("breeding.detail.newPairing")}
            onPress={() => router.navigate(`/pairings/new?${sex === "male" ? "maleId" : "femaleId"}=${id}`)}
          />
        )}
      </RowGroup>
    </ContentSection>
  );
}
