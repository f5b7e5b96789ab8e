import { useState } from "react";
import { View } from "react-native";

import { SelectionBar } from "@/components/labels/selection-bar";
import { EggIllustration } from "@/components/season/egg-illustration";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyMessage } from "@/components/ui/empty-message";
import { RecyclingList } from "@/components/ui/recycling-list";
import { SearchField } from "@/components/ui/search-field";
import { SelectionMark } from "@/components/ui/selection-mark";
import { Sheet, type SheetState } from "@/components/ui/sheet";
import { VStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { radiusScale, SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import type { LabelSelection } from "@/hooks/labels/use-label-selection";
import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import { matchesSearch } from "@/utils/search-text";
import type { LinkedEgg } from "@/utils/season/season-index";
import { formatEggStatus, formatHatchlingName, formatPairName } from "@/utils/season/season-text";

export function EggSelectionSheet({ selection, isOpen, onClose }: SheetState & { selection: LabelSelection }) {
  const footer = <Button label={t("common.done")} onPress={onClose} />;
  return (
    <Sheet isFullHeight title={t("labels.eggs.choose")} isOpen={isOpen} onClose={onClose} footer={footer}>
      <EggChoices selection={selection} />
    </Sheet>
  );
}

function EggChoices({ selection }: { selection: LabelSelection }) {
  const styles = useStyles();
  const { clutches } = useSeasonIndex();
  const { selectedIds, toggleId } = selection;
  const [query, setQuery] = useState("");
  // A link from a clutch also selects its resolved eggs, which must be listed to be deselected.
  const [initialIds] = useState(() => new Set(selectedIds));
  const matches = clutches
    .flatMap((clutch) => clutch.eggs)
    .filter((egg) => egg.status === "incubating" || initialIds.has(egg.id))
    .filter(
      (egg) => query === "" || matchesSearch(query, [formatHatchlingName(egg), formatPairName(egg.clutch.pairing)]),
    );

  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder={t("labels.eggs.search")} value={query} onChangeText={setQuery} />
      </View>
      <RecyclingList
        items={matches}
        getKey={(egg) => egg.id}
        header={<SelectionBar selection={selection} matches={matches} />}
        renderItem={(egg) => (
          <EggChoice egg={egg} isSelected={selectedIds.includes(egg.id)} onPress={() => toggleId(egg.id)} />
        )}
        empty={
          <EmptyMessage
            icon="egg-outline"
            title={t("labels.eggs.noMatchTitle")}
            message={t("labels.eggs.noMatchMessage")}
          />
        }
      />
    </>
  );
}

function EggChoice({ egg, isSelected, onPress }: { egg: LinkedEgg; isSelected: boolean; onPress: () => void }) {
  const styles = useStyles();
  const currentDate = useCurrentDate();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <View style={styles.thumbnail}>
        <EggIllustration status={egg.status} width={32} />
      </View>
      <VStack isFlexible>
        <AppText variant="cardTitle">{formatHatchlingName(egg)}</AppText>
        <AppText variant="caption" numberOfLines={1}>
          {formatPairName(egg.clutch.pairing)}
        </AppText>
        <AppText variant="caption" color="mutedForeground">
          {formatEggStatus(egg, currentDate)}
        </AppText>
      </VStack>
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacingScale.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacingScale.md, paddingVertical: 10 },
  thumbnail: {
    alignItems: "center",
    justifyContent: "center",
    width: 60,
    height: 60,
    borderRadius: radiusScale.thumbnail,
    backgroundColor: colors.muted,
  },
}));
