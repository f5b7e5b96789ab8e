import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { OffspringOddsSection } from "@/components/genetics/offspring-odds-section";
import { PairingWarnings } from "@/components/genetics/pairing-warnings";
import { ClutchRow } from "@/components/season/clutch-row";
import { EggFigures } from "@/components/season/egg-figures";
import { InbreedingLink } from "@/components/season/inbreeding-link";
import { LatestHatchlings } from "@/components/season/latest-hatchlings";
import { ParentPortrait, type ParentPortraitProps } from "@/components/season/parent-portrait";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ContentSection } from "@/components/ui/content-section";
import { RowGroup } from "@/components/ui/row-group";
import { HStack, VStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { t } from "@/i18n";
import { formatDate } from "@/utils/date-text";
import { joinWithCommas, joinWithDots } from "@/utils/join-text";
import { countEggs } from "@/utils/season/egg-counts";
import type { LinkedPairing } from "@/utils/season/season-index";
import { formatParentName } from "@/utils/season/season-text";

export function PairingDetails({ pairing }: { pairing: LinkedPairing }) {
  const { male, female, clutches, notes } = pairing;
  return (
    <>
      <HStack gap="md" align="flex-start">
        <ParentLink animal={male} sex="male" />
        <ParentLink animal={female} sex="female" />
      </HStack>
      <Card>
        <VStack gap="md">
          <AppText variant="overline" color="mutedForeground">
            {joinWithDots(
              t("season.seasonName", { season: pairing.season }),
              t("season.pairing.pairedDate", { date: formatDate(pairing.pairedOn) }),
            )}
          </AppText>
          <EggFigures counts={countEggs(clutches)} />
        </VStack>
      </Card>
      {male && female && (
        <>
          <PairingWarnings sire={male} dam={female} />
          <OffspringOddsSection isProminent sire={male} dam={female} />
          <InbreedingLink maleId={male.id} femaleId={female.id} />
        </>
      )}
      {clutches.length > 0 && (
        <ContentSection isProminent title={t("season.clutch.listTitle")}>
          <RowGroup>
            {clutches.map((clutch) => (
              <ClutchRow key={clutch.id} clutch={clutch} isWithinPairing />
            ))}
          </RowGroup>
        </ContentSection>
      )}
      <LatestHatchlings clutches={clutches} />
      {notes !== "" && (
        <ContentSection isProminent title={t("season.pairing.notes")}>
          <Card>
            <AppText selectable>{notes}</AppText>
          </Card>
        </ContentSection>
      )}
    </>
  );
}

function ParentLink({ animal, sex }: ParentPortraitProps) {
  return (
    <Touchable
      aria-label={joinWithCommas(t(`catalog.sex.${sex}`), formatParentName(animal), animal?.morphs.join(", "))}
      disabled={!animal}
      onPress={() => animal && router.navigate(`/animals/${animal.id}`)}
      style={styles.parent}
    >
      <ParentPortrait animal={animal} sex={sex} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  parent: { flex: 1 },
});
