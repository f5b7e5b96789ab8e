import { View } from "react-native";

import { EggIllustration } from "@/components/season/egg-illustration";
import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { colorTokens } from "@/constants/colors";
import { MIN_TOUCH_SIZE, radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import { joinWithCommas } from "@/utils/join-text";
import type { LinkedEgg } from "@/utils/season/season-index";
import { formatClutchName, formatEggName, formatPairName } from "@/utils/season/season-text";

export interface EggListProps {
  eggs: readonly LinkedEgg[];
  onEggPress: (egg: LinkedEgg) => void;
}

/** Numbered eggs on their substrate, each a button. */
export function EggWell({ eggs, onEggPress }: EggListProps) {
  const styles = useStyles();
  return (
    <View style={styles.well}>
      {eggs.map((egg) => (
        <Touchable
          key={egg.index}
          aria-label={joinWithCommas(
            formatEggName(egg),
            formatPairName(egg.clutch.pairing),
            formatClutchName(egg.clutch),
            t(`season.egg.status.${egg.status}`),
          )}
          onPress={() => onEggPress(egg)}
        >
          <EggIllustration status={egg.status} width={MIN_TOUCH_SIZE + spacingScale.xs} />
          <AppText variant="numeric" align="center" allowFontScaling={false} style={styles.number}>
            {egg.index}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  well: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 2,
    maxWidth: "100%",
    paddingHorizontal: 6,
    paddingTop: 6,
    paddingBottom: 2,
    borderRadius: radiusScale.input,
    backgroundColor: colors.muted,
  },
  // The shell is pale in both color schemes.
  number: { position: "absolute", top: 24, left: 0, right: 0, color: colorTokens.light.mutedForeground },
}));
