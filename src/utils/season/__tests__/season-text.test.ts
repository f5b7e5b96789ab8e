import type { RecordChanges } from "@/api/schema";
import { buildAnimal, buildClutch, buildPairing, buildPairWithClutch, buildRecords } from "@/test/factories/records";
import { getSeasonIndex } from "@/utils/season/season-index";
import { formatHatchlingName, formatSeasonDate } from "@/utils/season/season-text";

function listHatchlingNames(overrides: Partial<RecordChanges> = {}): string[] {
  const { eggsById } = getSeasonIndex(buildRecords({ ...buildPairWithClutch(), ...overrides }));
  return [...eggsById.values()].map(formatHatchlingName);
}

describe("formatHatchlingName", () => {
  it("joins the season, the parents' initials, the clutch and the egg", () => {
    expect(listHatchlingNames()).toEqual(["26-AP-1-1", "26-AP-1-2"]);
  });

  it("numbers the clutches of a pairing by lay date, not by entry", () => {
    const clutches = [buildClutch({ laidOn: "2026-05-01" }), buildClutch({ id: "clutch-2", laidOn: "2026-04-30" })];

    expect(listHatchlingNames({ clutches })).toContain("26-AP-2-1");
  });

  it("does not count the clutches of another pairing", () => {
    const pairings = [buildPairing(), buildPairing({ id: "pairing-2" })];
    const clutches = [buildClutch(), buildClutch({ id: "clutch-2", pairingId: "pairing-2", laidOn: "2026-04-01" })];

    expect(listHatchlingNames({ pairings, clutches })).toContain("26-AP-1-1");
  });

  it("keeps the leading zero of the season", () => {
    expect(listHatchlingNames({ pairings: [buildPairing({ season: 2009 })] })).toContain("09-AP-1-1");
  });

  it("uses X for a deleted parent", () => {
    expect(listHatchlingNames({ animals: [buildAnimal({ id: "pearl", name: "Pearl" })] })).toContain("26-XP-1-1");
  });

  it.each([
    ["émile", "26-ÉP-1-1"],
    ["달빛", "26-달P-1-1"],
    ["🦎 Rex", "26-🦎P-1-1"],
  ])("takes the whole first character of %s", (name, expectedName) => {
    const animals = [buildAnimal({ id: "atlas", name }), buildAnimal({ id: "pearl", name: "Pearl" })];

    expect(listHatchlingNames({ animals })).toContain(expectedName);
  });
});

describe("formatSeasonDate", () => {
  it("omits the year of last December in January", () => {
    expect(formatSeasonDate("2026-12-23", "2027-01-09")).toBe("Dec 23");
  });

  it("shows the year of a date more than half a year away", () => {
    expect(formatSeasonDate("2026-06-30", "2027-01-09")).toBe("Jun 30, 2026");
  });
});
