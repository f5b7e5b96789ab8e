import { randomUUID } from "node:crypto";

import type {
  AnimalCreate,
  AnimalRecord,
  AnimalUpdate,
  ClutchCreate,
  ClutchRecord,
  EggRecord,
  EggUpdate,
  PairingCreate,
  PairingRecord,
  RecordChanges,
} from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";

import type { TestUser } from "./users";

function buildEditRequest<const Fields>(fields: Fields, id: string = randomUUID()) {
  return { params: { path: { id } }, body: { updatedAt: new Date().toISOString(), ...fields } };
}

export function seedAnimal(breeder: TestUser, fields: Partial<AnimalCreate> = {}): Promise<AnimalRecord> {
  const request = buildEditRequest({ name: "Juniper", species: "crested_gecko", sex: "female", ...fields });
  return unwrapResponse(breeder.api.PUT("/animals/{id}", request));
}

export function seedAnimals(breeder: TestUser, animalCount: number): Promise<AnimalRecord[]> {
  const names = Array.from({ length: animalCount }, (_, index) => `Gecko ${index + 1}`);
  return Promise.all(names.map((name) => seedAnimal(breeder, { name })));
}

export function patchAnimal(
  breeder: TestUser,
  animalId: string,
  fields: Omit<AnimalUpdate, "updatedAt">,
): Promise<AnimalRecord> {
  return unwrapResponse(breeder.api.PATCH("/animals/{id}", buildEditRequest(fields, animalId)));
}

/** A partner that `fields` omits is created: the male Atlas and the female Pearl. */
export async function seedPairing(breeder: TestUser, fields: Partial<PairingCreate> = {}): Promise<PairingRecord> {
  const maleId = fields.maleId ?? (await seedAnimal(breeder, { name: "Atlas", sex: "male" })).id;
  const femaleId = fields.femaleId ?? (await seedAnimal(breeder, { name: "Pearl", sex: "female" })).id;
  const season = fields.season ?? new Date().getFullYear();
  const request = buildEditRequest({ pairedOn: `${season}-01-01`, ...fields, maleId, femaleId, season });
  return unwrapResponse(breeder.api.PUT("/pairings/{id}", request));
}

/** Without `pairingId`, a pairing is created. */
export async function seedClutch(
  breeder: TestUser,
  fields: Partial<ClutchCreate> & Pick<ClutchCreate, "laidOn">,
): Promise<ClutchRecord & { eggIds: string[] }> {
  const pairingId = fields.pairingId ?? (await seedPairing(breeder)).id;
  const eggIds: string[] = Array.from({ length: fields.eggCount ?? 2 }, () => randomUUID());
  const request = buildEditRequest({ ...fields, pairingId, eggIds, eggCount: eggIds.length });
  return { ...(await unwrapResponse(breeder.api.PUT("/clutches/{id}", request))), eggIds };
}

export function patchEgg(breeder: TestUser, eggId: string, fields: Omit<EggUpdate, "updatedAt">): Promise<EggRecord> {
  return unwrapResponse(breeder.api.PATCH("/eggs/{id}", buildEditRequest(fields, eggId)));
}

/** Returns every record on the server, including tombstones. */
export function fetchRecords(breeder: TestUser): Promise<RecordChanges> {
  return unwrapResponse(breeder.api.GET("/records"));
}
