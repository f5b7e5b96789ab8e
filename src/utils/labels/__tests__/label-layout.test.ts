import * as fc from "fast-check";

import { layOutLabel } from "@/utils/labels/label-layout";
import type { LabelText } from "@/utils/labels/label-text";
import { countPages, getCellPosition, PAPER_IDS, PAPERS, type PaperId } from "@/utils/labels/papers";

const EIGHT_MORPHS =
  "Lilly White, Extreme Harlequin, Pinstripe, Dalmatian, Tricolor, Cappuccino, het Axanthic, het Phantom";
const HATCHLING_LABEL: LabelText = {
  url: "https://lamella.example/a/animal-1",
  name: "26-AP-5-1",
  morphs: "Lilly White, het Axanthic",
  facts: "Unsexed · Hatched Dec 14, 2026",
  parents: "Atlas × Pearl",
};

function listLineTexts(paperId: PaperId, overrides: Partial<LabelText> = {}): string[] {
  return layOutLabel({ ...HATCHLING_LABEL, ...overrides }, PAPERS[paperId]).lines.map((line) => line.text);
}

it("gives each field of a typical label one line", () => {
  expect(listLineTexts("avery_5160")).toEqual([
    "26-AP-5-1",
    "Lilly White, het Axanthic",
    "Unsexed · Hatched Dec 14, 2026",
    "Atlas × Pearl",
  ]);
});

it("breaks between the sex and the date on a narrow label", () => {
  expect(listLineTexts("thermal_50x30")).toEqual(expect.arrayContaining(["Unsexed", "Hatched Dec 14, 2026"]));
});

it.each(PAPER_IDS)("keeps eight morphs whole on %s", (paperId) => {
  expect(listLineTexts(paperId, { morphs: EIGHT_MORPHS }).join(" ")).toContain(EIGHT_MORPHS);
});

it("cuts the morphs that cannot fit, and keeps the fields below them", () => {
  const lineTexts = listLineTexts("avery_5160", { morphs: EIGHT_MORPHS.repeat(4) });

  expect(lineTexts.slice(-3)).toEqual([expect.stringMatching(/…$/), "Unsexed · Hatched Dec 14, 2026", "Atlas × Pearl"]);
});

it.each(PAPER_IDS)("fits any text into the printable height of %s", (paperId) => {
  const paper = PAPERS[paperId];
  const text = fc.string({ unit: "grapheme", maxLength: 160, size: "max" });
  const fields = fc.record({ name: text, morphs: text, facts: text, parents: text });

  const property = fc.property(fields, (overrides) => {
    const { lines } = layOutLabel({ ...HATCHLING_LABEL, ...overrides }, paper);
    const textHeight = lines.reduce((height, line) => height + line.height, 0);
    expect(textHeight).toBeLessThan((paper.printableArea ?? paper.label).height);
  });

  fc.assert(property, { seed: 1, numRuns: 25 });
});

it("needs a second sheet for two labels that start at the last position", () => {
  expect(countPages(PAPERS.avery_5160, 2, 29)).toBe(2);
});

it("starts the second sheet at its top left label", () => {
  expect(getCellPosition(PAPERS.avery_5160, 30)).toEqual({ x: 4.7625, y: 12.7 });
});
