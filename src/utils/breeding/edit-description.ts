import type { Href } from "expo-router";

import { t } from "@/i18n";
import { englishText } from "@/i18n/en";
import { getAnimalName } from "@/utils/breeding/record-text";
import type { BreedingRecords, LocalAnimal, RecordMutation } from "@/utils/breeding/record-types";
import { formatDate } from "@/utils/date-text";
import { joinWithDots } from "@/utils/join-text";

/** The record that a mutation writes. */
interface EditSubject {
  name: string;
  photo?: LocalAnimal["photos"][number];
  editorPath: Href;
}

function findAnimalSubject(records: BreedingRecords, id: string): EditSubject | undefined {
  const animal = records.animals.get(id);
  return animal && { name: animal.name, photo: animal.photos[0], editorPath: `/animals/${id}/edit` };
}

function findPairingSubject(records: BreedingRecords, id: string): EditSubject | undefined {
  const pairing = records.pairings.get(id);
  if (!pairing) return undefined;
  const name = `${getAnimalName(records, pairing.maleId)} × ${getAnimalName(records, pairing.femaleId)}`;
  return { name, photo: records.animals.get(pairing.femaleId)?.photos[0], editorPath: `/pairings/${id}/edit` };
}

function findClutchSubject(records: BreedingRecords, id: string): EditSubject | undefined {
  const clutch = records.clutches.get(id);
  const pairing = clutch && findPairingSubject(records, clutch.pairingId);
  if (!pairing) return undefined;
  const name = joinWithDots(pairing.name, formatDate(clutch.laidOn, "short"));
  return { ...pairing, name, editorPath: `/clutches/${id}/edit` };
}

function findEggSubject(records: BreedingRecords, id: string): EditSubject | undefined {
  const egg = records.eggs.get(id);
  const clutch = egg && findClutchSubject(records, egg.clutchId);
  if (!clutch) return undefined;
  // Only a hatchling has an editor. Any other egg is changed on its clutch.
  return { ...clutch, editorPath: egg.status === "hatched" ? `/eggs/${id}` : `/clutches/${egg.clutchId}` };
}

/** Returns undefined if `records` lacks the record. */
export function findEditSubject(records: BreedingRecords, { type, recordId }: RecordMutation): EditSubject | undefined {
  if (type.startsWith("animal.")) return findAnimalSubject(records, recordId);
  if (type.startsWith("pairing.")) return findPairingSubject(records, recordId);
  if (type.startsWith("clutch.")) return findClutchSubject(records, recordId);
  return findEggSubject(records, recordId);
}

function hasFieldLabel(name: string): name is keyof typeof englishText.breeding.edits.fields {
  return name in englishText.breeding.edits.fields;
}

/** Returns "New animal", "Changed name, sire" or "Egg hatched". */
export function describeMutation(mutation: RecordMutation): string {
  switch (mutation.type) {
    case "egg.update":
      return t(`breeding.edits.egg.${mutation.values.status}`);
    case "animal.update":
    case "pairing.update":
    case "clutch.update": {
      const fieldNames = Object.keys(mutation.values).filter(hasFieldLabel);
      const labels = new Set(fieldNames.map((name) => t(`breeding.edits.fields.${name}`)));
      return t("breeding.edits.changed", { fields: [...labels].join(", ") });
    }
    default:
      return t(`breeding.edits.${mutation.type}`);
  }
}

export function getEditedNotes(mutation: RecordMutation): string | undefined {
  return "values" in mutation && "notes" in mutation.values ? mutation.values.notes : undefined;
}
