import { useState } from "react";

import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { useSeasonSummary } from "@/hooks/season/use-season-summary";
import { countEggs, type EggGroup } from "@/utils/season/egg-counts";
import { buildTrayRows, type TrayRow } from "@/utils/season/tray-rows";

interface EggTray {
  season: number;
  group: EggGroup;
  setGroup: (group: EggGroup) => void;
  counts: Record<EggGroup, number>;
  rows: TrayRow[];
}

/** Incubating eggs show in every season. Hatched and lost eggs follow the season selector. */
export function useEggTray(initialGroup: EggGroup): EggTray {
  const { incubatingClutches } = useSeasonIndex();
  const { season, clutches, eggCounts } = useSeasonSummary();
  const [group, setGroup] = useState(initialGroup);

  return {
    season,
    group,
    setGroup,
    counts: { ...eggCounts, incubating: countEggs(incubatingClutches).incubating },
    rows: buildTrayRows(group === "incubating" ? incubatingClutches : clutches, group),
  };
}
