import type { FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import type { Ref } from "react";
import { StyleSheet } from "react-native";

import type { NearbyBreeder } from "@/api/schema";
import { NearbyBreederRow } from "@/components/nearby/nearby-breeder-row";
import { RADIUS_CHOICES_KM, type NearbySearchProps } from "@/components/nearby/nearby-controls";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconCircle } from "@/components/ui/icon-circle";
import { PagedList } from "@/components/ui/paged-list";
import { HStack, VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import type { PagedQuery } from "@/hooks/use-paged-query";
import { t } from "@/i18n";
import { usePreferencesStore } from "@/state/preferences-store";
import { formatRadius } from "@/utils/nearby/nearby-text";

interface NearbyListProps extends NearbySearchProps {
  ref: Ref<FlashListRef<NearbyBreeder>>;
  query: PagedQuery<NearbyBreeder>;
  selectedId: string | null;
}

export function NearbyList({ ref, query, selectedId, ...searchProps }: NearbyListProps) {
  const lastBreeder = query.hasNextPage ? undefined : query.data?.at(-1);
  return (
    <PagedList
      ref={ref}
      layout="cards"
      query={query}
      renderItem={(breeder) => (
        <VStack gap="md">
          <NearbyBreederRow
            breeder={breeder}
            isSelected={breeder.id === selectedId}
            onPress={() => router.navigate(`/b/${breeder.slug}`)}
          />
          {breeder === lastBreeder && (
            <AppText variant="caption" color="mutedForeground" align="center">
              {t("nearby.privacy")}
            </AppText>
          )}
        </VStack>
      )}
      empty={<EmptyRadiusCard {...searchProps} />}
    />
  );
}

/** Shorter than an EmptyMessage, so that its button shows below the map without scrolling. */
function EmptyRadiusCard({ radiusKm, onRadiusChange, onChangeCity }: NearbySearchProps) {
  const distanceUnit = usePreferencesStore((state) => state.distanceUnit);
  const nextRadiusKm = RADIUS_CHOICES_KM.find((choice) => choice > radiusKm);
  return (
    <Card style={styles.emptyCard}>
      <HStack gap="md">
        <IconCircle icon="map-outline" size={56} />
        <VStack isFlexible gap="xs">
          <AppText role="heading" variant="cardTitle">
            {t("nearby.emptyTitle")}
          </AppText>
          <AppText variant="caption" color="mutedForeground">
            {t(nextRadiusKm ? "nearby.emptyMessage" : "nearby.emptyAtMaxMessage")}
          </AppText>
        </VStack>
      </HStack>
      {nextRadiusKm ? (
        <Button
          label={t("nearby.widen", { radius: formatRadius(nextRadiusKm, distanceUnit) })}
          onPress={() => onRadiusChange(nextRadiusKm)}
        />
      ) : (
        <Button label={t("nearby.chooseCity")} onPress={onChangeCity} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyCard: { gap: spacingScale.lg },
});
