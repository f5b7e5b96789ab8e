import { ActionSheet } from "@/components/ui/action-sheet";
import { Chip } from "@/components/ui/chip";
import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { useSelectedSeason } from "@/hooks/season/use-selected-season";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";

/** `isCompact` shows only the year. */
export function SeasonSelector({ isCompact }: { isCompact?: boolean }) {
  const { pairings } = useSeasonIndex();
  const { season: selectedSeason, availableSeasons, selectSeason } = useSelectedSeason();
  const sheet = useDisclosure();
  const seasonName = t("season.seasonName", { season: selectedSeason });

  const actions = availableSeasons.map((season) => ({
    label: t("season.seasonName", { season }),
    description: t("season.counts.pairings", { count: pairings.filter((pairing) => pairing.season === season).length }),
    isSelected: season === selectedSeason,
    onPress: () => selectSeason(season),
  }));

  return (
    <>
      <Chip
        label={isCompact ? String(selectedSeason) : seasonName}
        accessibilityLabel={seasonName}
        trailingIcon="chevron-down"
        onPress={sheet.onOpen}
      />
      <ActionSheet {...sheet} title={t("season.chooseSeason")} actions={actions} />
    </>
  );
}
