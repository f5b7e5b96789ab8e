import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { EggWell, type EggListProps } from "@/components/season/egg-well";
import { IncubationProgress } from "@/components/season/incubation-progress";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { HStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { useClutchCaption } from "@/hooks/season/use-clutch-caption";
import { joinWithCommas } from "@/utils/join-text";
import { isIncubatingClutch, type LinkedClutch } from "@/utils/season/season-index";
import { formatPairName } from "@/utils/season/season-text";

/** The incubating eggs of one clutch. */
export function TrayCard({ clutch, ...wellProps }: EggListProps & { clutch: LinkedClutch }) {
  const pairName = formatPairName(clutch.pairing);
  const caption = useClutchCaption(clutch);
  return (
    <Card style={styles.card}>
      <HStack gap="sm" style={styles.header}>
        <Touchable
          aria-label={joinWithCommas(pairName, caption)}
          onPress={() => router.navigate(`/clutches/${clutch.id}`)}
          style={styles.text}
        >
          <AppText variant="emphasis" numberOfLines={2}>
            {pairName}
          </AppText>
          <AppText variant="caption" color="mutedForeground">
            {caption}
          </AppText>
        </Touchable>
        <EggWell {...wellProps} />
      </HStack>
      {isIncubatingClutch(clutch) && <IncubationProgress clutch={clutch} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  // A well that leaves the text less than its flexBasis moves to a line of its own.
  header: { flexWrap: "wrap" },
  text: { flexGrow: 1, flexBasis: 130, justifyContent: "center", minHeight: MIN_TOUCH_SIZE },
});
