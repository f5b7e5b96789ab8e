import { router } from "expo-router";
import { Fragment } from "react";

import type { NearbyBreeder } from "@/api/schema";
import { NearbyBreederRow } from "@/components/nearby/nearby-breeder-row";
import { RecyclingList } from "@/components/ui/recycling-list";
import { Sheet, type SheetState } from "@/components/ui/sheet";
import { VStack } from "@/components/ui/stack";
import { useAfterDismiss } from "@/hooks/use-after-dismiss";
import { t } from "@/i18n";

/** More rows than this fill the screen, and are recycled. */
const MAX_COMPACT_ROW_COUNT = 6;

/** The breeders of a count bubble. Zooming in cannot separate those who share a rounded position. */
export function ClusterSheet({ breeders, isOpen, onClose }: SheetState & { breeders: NearbyBreeder[] }) {
  const { closeAndRun, onDismiss } = useAfterDismiss(onClose);
  const isFullHeight = breeders.length > MAX_COMPACT_ROW_COUNT;
  const renderRow = (breeder: NearbyBreeder) => (
    <NearbyBreederRow breeder={breeder} onPress={() => closeAndRun(() => router.navigate(`/b/${breeder.slug}`))} />
  );

  return (
    <Sheet
      title={t("nearby.clusterTitle", { count: breeders.length })}
      isFullHeight={isFullHeight}
      isOpen={isOpen}
      onClose={onClose}
      onDismiss={onDismiss}
    >
      {isFullHeight ? (
        <RecyclingList layout="cards" items={breeders} getKey={({ id }) => id} renderItem={renderRow} />
      ) : (
        <VStack gap="md">
          {breeders.map((breeder) => (
            <Fragment key={breeder.id}>{renderRow(breeder)}</Fragment>
          ))}
        </VStack>
      )}
    </Sheet>
  );
}
