import { StyleSheet } from "react-native";

import { PendingEditsNotice } from "@/components/breeding/pending-edits-notice";
import { SyncBadge } from "@/components/breeding/sync-badge";
import { SexIcon } from "@/components/catalog/sex-icon";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { ContentSection } from "@/components/ui/content-section";
import { HStack, VStack } from "@/components/ui/stack";
import { StatTile } from "@/components/ui/stat-tile";
import { TileGrid } from "@/components/ui/tile-grid";
import { useRecordSyncStatus } from "@/hooks/breeding/use-record-queue";
import { useSpeciesName } from "@/hooks/catalog/use-catalog";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import { formatRecordAge } from "@/utils/breeding/record-text";
import type { LocalAnimal } from "@/utils/breeding/record-types";
import { formatDate } from "@/utils/date-text";
import { parseMorph } from "@/utils/morph-notation";
import { formatPrice } from "@/utils/number-text";

export function AnimalOverview({ animal }: { animal: LocalAnimal }) {
  const speciesName = useSpeciesName(animal.species);
  const syncStatus = useRecordSyncStatus(animal.id);
  return (
    <>
      <VStack gap="xs">
        <HStack gap="sm" justify="space-between" style={styles.wrapping}>
          <AppText variant="overline" color="mutedForeground">
            {speciesName}
          </AppText>
          <SyncBadge recordId={animal.id} />
        </HStack>
        <AppText role="heading" variant="headline">
          {animal.name}
        </AppText>
      </VStack>
      {animal.morphs.length > 0 && (
        <HStack gap="sm" style={styles.wrapping}>
          {animal.morphs.map((morph) => (
            <Badge key={morph} label={morph} tone={parseMorph(morph).isHet ? "neutral" : "brand"} />
          ))}
        </HStack>
      )}
      {syncStatus === "rejected" && <PendingEditsNotice />}
      <AnimalStats animal={animal} />
      {animal.notes !== "" && (
        <ContentSection title={t("breeding.fields.notes")}>
          <Card>
            <AppText selectable>{animal.notes}</AppText>
          </Card>
        </ContentSection>
      )}
    </>
  );
}

function AnimalStats({ animal }: { animal: LocalAnimal }) {
  const { sex, hatchDate, season, status, activeListing: listing } = animal;
  const currentDate = useCurrentDate();
  const hasAge = hatchDate !== null && status !== "deceased";
  return (
    <TileGrid>
      <StatTile label={t("breeding.fields.sex")} value={t(`catalog.sex.${sex}`)} leading={<SexIcon sex={sex} />} />
      <StatTile
        label={t("breeding.detail.hatched")}
        value={hatchDate ? formatDate(hatchDate) : t("breeding.unknown")}
        caption={hasAge ? formatRecordAge(hatchDate, currentDate, "long") : undefined}
      />
      <StatTile label={t("breeding.fields.season")} value={String(season)} />
      {listing ? (
        <StatTile label={t(`listings.status.${listing.status}`)} value={formatPrice(listing.price, listing.currency)} />
      ) : (
        <StatTile label={t("breeding.fields.status")} value={t(`breeding.status.${status}`)} />
      )}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: "wrap" },
});
