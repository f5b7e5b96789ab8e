import type { EggRecord } from "@/api/schema";
import { buildClutch, buildEgg, buildPairing, buildRecords } from "@/test/factories/records";
import { calculateHatchRate } from "@/utils/season/egg-counts";
import { getSeasonIndex, type SeasonIndex } from "@/utils/season/season-index";
import { getDefaultSeason, summarizeSeason, summarizeTray } from "@/utils/season/season-summary";
import { buildTrayRows } from "@/utils/season/tray-rows";

/** Each egg gets a clutch of its own, in season 2026. */
function buildIndex(eggs: Partial<EggRecord>[]): SeasonIndex {
  return getSeasonIndex(
    buildRecords({
      pairings: [buildPairing({ season: 2026 })],
      clutches: eggs.map((_, index) => buildClutch({ id: `clutch-${index}` })),
      eggs: eggs.map((egg, index) => buildEgg({ id: `egg-${index}`, clutchId: `clutch-${index}`, ...egg })),
    }),
  );
}

describe("getDefaultSeason in 2027", () => {
  it.each([
    [[], 2027],
    [[2025, 2026], 2026],
    [[2026, 2027], 2027],
    [[2026, 2028], 2026],
  ])("with pairings in %j is %i", (seasons, expectedSeason) => {
    const pairings = seasons.map((season) => ({ season }));

    expect(getDefaultSeason(pairings, 2027)).toBe(expectedSeason);
  });
});

describe("summarizeSeason", () => {
  it("counts infertile and failed eggs as lost", () => {
    const index = buildIndex([{}, { status: "hatched" }, { status: "infertile" }, { status: "failed" }]);

    expect(summarizeSeason(index, 2026).eggCounts).toEqual({ laid: 4, incubating: 1, hatched: 1, lost: 2 });
  });

  it("leaves out the records of other seasons", () => {
    expect(summarizeSeason(buildIndex([{}]), 2027)).toMatchObject({ pairings: [], clutches: [] });
  });
});

describe("calculateHatchRate", () => {
  it("leaves out incubating eggs", () => {
    expect(calculateHatchRate({ laid: 10, incubating: 6, hatched: 3, lost: 1 })).toBe(0.75);
  });

  it("returns null until an egg is resolved", () => {
    expect(calculateHatchRate({ laid: 2, incubating: 2, hatched: 0, lost: 0 })).toBeNull();
  });
});

describe("summarizeTray on 2026-07-15", () => {
  const index = buildIndex([
    { expectedHatch: "2026-08-01" },
    { expectedHatch: "2026-07-01" },
    { expectedHatch: "2026-06-30" },
    { expectedHatch: "2026-06-01", status: "failed" },
  ]);

  it("counts only incubating eggs that are 15 days late as overdue", () => {
    expect(summarizeTray(index, "2026-07-15").overdueCount).toBe(1);
  });

  it("skips overdue eggs for the next hatch", () => {
    expect(summarizeTray(index, "2026-07-15").nextClutch?.expectedHatch).toBe("2026-07-01");
  });
});

it("groups the tray by expected hatch date, earliest first", () => {
  const expectedHatchDates = ["2026-08-01", "2026-07-01", "2026-08-01"];
  const { incubatingClutches } = buildIndex(expectedHatchDates.map((expectedHatch) => ({ expectedHatch })));

  const dueDateRows = buildTrayRows(incubatingClutches, "incubating").filter((row) => row.kind === "dueDate");

  expect(dueDateRows).toMatchObject([
    { expectedHatch: "2026-07-01", eggCount: 1 },
    { expectedHatch: "2026-08-01", eggCount: 2 },
  ]);
});
