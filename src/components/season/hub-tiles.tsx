import { HubTile } from "@/components/season/hub-tile";
import { TileGrid } from "@/components/ui/tile-grid";
import { useAccount } from "@/hooks/accounts/use-account";
import type { BreedingHub } from "@/hooks/season/use-breeding-hub";
import { t } from "@/i18n";
import { formatDate } from "@/utils/date-text";

export function HubTiles({ hub: { activeAnimalCount, seasonSummary, traySummary } }: { hub: BreedingHub }) {
  const { limits, tier } = useAccount();
  const { pairings, clutches } = seasonSummary;
  const { incubatingCount, overdueCount } = traySummary;
  const [latestClutch] = clutches;

  const usage = { count: activeAnimalCount, limit: limits.maxAnimals, tier: t(`membership.tiers.${tier}`) };
  const animalsCaption = t(usage.limit === null ? "season.hub.animalsUnlimited" : "season.hub.animalUsage", usage);
  const clutchesCaption = latestClutch
    ? t("season.hub.lastLaid", { date: formatDate(latestClutch.laidOn, "short") })
    : t("season.counts.clutches", { count: 0 });
  const trayCaption =
    overdueCount > 0 ? t("season.hub.overdueCount", { count: overdueCount }) : t("season.figures.incubating");

  return (
    <TileGrid>
      <HubTile
        href="/animals"
        icon="paw"
        title={t("season.hub.animals")}
        count={activeAnimalCount}
        caption={animalsCaption}
      />
      <HubTile
        href="/pairings"
        icon="male-female"
        title={t("season.pairing.listTitle")}
        count={pairings.length}
        caption={t("season.hub.thisSeason")}
      />
      <HubTile
        href="/clutches"
        icon="layers"
        title={t("season.clutch.listTitle")}
        count={clutches.length}
        caption={clutchesCaption}
      />
      <HubTile
        href="/eggs"
        icon="egg"
        title={t("season.tray.title")}
        count={incubatingCount}
        caption={trayCaption}
        isCaptionUrgent={overdueCount > 0}
      />
      <HubTile href="/labels" icon="qr-code" title={t("season.hub.labels")} caption={t("season.hub.labelsHint")} />
      <HubTile
        href="/inbreeding"
        icon="git-network"
        title={t("season.hub.inbreeding")}
        caption={t("season.hub.inbreedingHint")}
      />
    </TileGrid>
  );
}
