import type { IsoDate } from "@/utils/calendar-date";
import { getEggGroup, type EggGroup } from "@/utils/season/egg-counts";
import type { LinkedClutch, LinkedEgg } from "@/utils/season/season-index";

interface DueDateRow {
  kind: "dueDate";
  key: string;
  expectedHatch: IsoDate;
  eggCount: number;
}

interface ClutchRow {
  kind: EggGroup;
  key: string;
  clutch: LinkedClutch;
  /** Only the eggs of the group `kind`. */
  eggs: LinkedEgg[];
}

export type TrayRow = DueDateRow | ClutchRow;

function insertDueDateRows(clutchRows: ClutchRow[]): TrayRow[] {
  const rows: TrayRow[] = [];
  let dueDateRow: DueDateRow | undefined;
  for (const row of clutchRows) {
    const { expectedHatch } = row.clutch;
    if (expectedHatch === null) continue;
    if (dueDateRow?.expectedHatch !== expectedHatch) {
      dueDateRow = { kind: "dueDate", key: expectedHatch, expectedHatch, eggCount: 0 };
      rows.push(dueDateRow);
    }
    dueDateRow.eggCount += row.eggs.length;
    rows.push(row);
  }
  return rows;
}

/** Returns a row for each of `clutches` that has eggs of `group`. Incubating clutches must be sorted by expected hatch. */
export function buildTrayRows(clutches: readonly LinkedClutch[], group: EggGroup): TrayRow[] {
  const clutchRows = clutches
    .map((clutch) => ({
      kind: group,
      key: clutch.id,
      clutch,
      eggs: clutch.eggs.filter((egg) => getEggGroup(egg) === group),
    }))
    .filter((row) => row.eggs.length > 0);
  return group === "incubating" ? insertDueDateRows(clutchRows) : clutchRows;
}
