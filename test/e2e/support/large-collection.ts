import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { AnimalRecord, RecordChanges } from "@/api/schema";
import { addDaysToIsoDate, formatIsoDate } from "@/utils/calendar-date";

import { uploadDemoImage } from "./photos";
import { fetchRecords, seedAnimal, seedClutch } from "./records";
import type { TestUser } from "./users";

const EGGS_PER_CLUTCH = 2;
const CLUTCHES_PER_PAIRING = 5;
const LAY_PERIOD_DAYS = 60;
/** A prime, so that the names do not arrive in sorted order. */
const NAME_STRIDE = 7_919;

export interface CollectionSize {
  animalCount: number;
  eggCount: number;
}

/** Returns `rows` followed by copies of the last one, up to `totalCount`. */
function padRows<Row extends { id: string }>(
  rows: Row[],
  totalCount: number,
  getFields: (index: number) => Partial<Row>,
): Row[] {
  const template = rows.at(-1);
  if (!template) throw new Error("rows is empty");
  const buildCopy = (index: number) => ({ ...template, id: randomUUID(), ...getFields(index) });
  return Array.from({ length: totalCount }, (_, index) => rows[index] ?? buildCopy(index));
}

function padRecords(records: RecordChanges, { animalCount, eggCount }: CollectionSize): RecordChanges {
  const clutchCount = eggCount / EGGS_PER_CLUTCH;
  const animals = padRows<AnimalRecord>(records.animals, animalCount, (index) => ({
    name: `Gecko ${(index * NAME_STRIDE) % animalCount}`,
    photos: records.animals[0]?.photos,
    sex: index % 2 === 0 ? "male" : "female",
  }));
  const pairings = padRows(records.pairings, clutchCount / CLUTCHES_PER_PAIRING, () => ({}));
  const clutches = padRows(records.clutches, clutchCount, (index) => ({
    pairingId: pairings[Math.floor(index / CLUTCHES_PER_PAIRING)]?.id,
    laidOn: addDaysToIsoDate(formatIsoDate(new Date()), -(index % LAY_PERIOD_DAYS)),
  }));
  const eggs = padRows(records.eggs, eggCount, (index) => ({
    clutchId: clutches[Math.floor(index / EGGS_PER_CLUTCH)]?.id,
    index: (index % EGGS_PER_CLUTCH) + 1,
  }));
  return { ...records, animals, pairings, clutches, eggs };
}

/**
 * Gives `page` a collection of `size`, and returns its oldest animal, the male Zeus. The server stores a few records,
 * and the response to the first sync is padded with copies, because thousands of requests would take minutes.
 */
export async function seedLargeCollection(page: Page, breeder: TestUser, size: CollectionSize): Promise<AnimalRecord> {
  const photo = await uploadDemoImage(breeder);
  const oldestAnimal = await seedAnimal(breeder, { name: "Zeus", sex: "male", photoUrls: [photo.url] });
  await seedClutch(breeder, { laidOn: formatIsoDate(new Date()), eggCount: EGGS_PER_CLUTCH });
  const json = padRecords(await fetchRecords(breeder), size);
  await page.route(/\/records\?sinceRevision=0$/, (route) => route.fulfill({ json }), { times: 1 });
  return oldestAnimal;
}
