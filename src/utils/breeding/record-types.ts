import type { AnimalRecord, ClutchRecord, EggRecord, EggUpdate, PairingRecord, Photo } from "@/api/schema";

/** An animal as this device shows it. A photo of a queued edit is still a local file. */
export interface LocalAnimal extends Omit<AnimalRecord, "photos"> {
  photos: (Photo | { localPath: string })[];
}

/** Records by id. A deleted animal moves to `deletedAnimals`, because pedigrees continue through it. */
export interface MutableRecords {
  animals: Map<string, LocalAnimal>;
  deletedAnimals: Map<string, LocalAnimal>;
  pairings: Map<string, PairingRecord>;
  clutches: Map<string, ClutchRecord>;
  eggs: Map<string, EggRecord>;
}

type ReadonlyTable<Table> = Table extends Map<string, infer Row> ? ReadonlyMap<string, Row> : never;
export type BreedingRecords = { readonly [Name in keyof MutableRecords]: ReadonlyTable<MutableRecords[Name]> };

type EditableFields<Row> = Omit<Row, "id" | "isDeleted" | "createdAt">;
export type AnimalValues = Omit<EditableFields<LocalAnimal>, "activeListing">;
export type PairingValues = EditableFields<PairingRecord>;
export type ClutchValues = EditableFields<ClutchRecord>;
type ClutchValuesWithEggs = ClutchValues & { eggIds: string[] };
export type EggValues = Omit<EggUpdate, "updatedAt">;

/** One write. Queues on users' devices hold this shape, so a change to it needs a migration of the stored queue. */
export type RecordMutation = { recordId: string } & (
  | { type: "animal.create"; values: AnimalValues }
  | { type: "animal.update"; values: Partial<AnimalValues> }
  | { type: "pairing.create"; values: PairingValues }
  | { type: "pairing.update"; values: Partial<PairingValues> }
  | { type: "clutch.create"; values: ClutchValuesWithEggs }
  | { type: "clutch.update"; values: Partial<ClutchValuesWithEggs> }
  | { type: "egg.update"; values: EggValues }
  | { type: "animal.delete" | "pairing.delete" | "clutch.delete" }
);

/** `updatedAt` is the ISO time at which the user made the edit. */
export type DatedMutation = RecordMutation & { updatedAt: string };
