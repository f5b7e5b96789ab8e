import { randomUUID } from "expo-crypto";

import { useAccount } from "@/hooks/accounts/use-account";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { enqueueMutation } from "@/state/breeding/record-queue";
import { listClutchEggs } from "@/utils/breeding/record-tables";
import type {
  AnimalValues,
  ClutchValues,
  EggValues,
  PairingValues,
  RecordMutation,
} from "@/utils/breeding/record-types";

/** Each action takes effect on this device at once. An insert returns the new id; an update takes the changed fields. */
interface RecordActions {
  insertAnimal: (values: AnimalValues) => string;
  updateAnimal: (animalId: string, changes: Partial<AnimalValues>) => void;
  deleteAnimal: (animalId: string) => void;
  insertPairing: (values: PairingValues) => string;
  updatePairing: (pairingId: string, changes: Partial<PairingValues>) => void;
  deletePairing: (pairingId: string) => void;
  insertClutch: (values: ClutchValues) => string;
  updateClutch: (clutchId: string, changes: Partial<ClutchValues>) => void;
  deleteClutch: (clutchId: string) => void;
  updateEgg: (eggId: string, values: EggValues) => void;
}

export function useRecordActions(): RecordActions {
  const account = useAccount();
  const records = useBreedingRecords();

  function saveMutation(mutation: RecordMutation): string {
    enqueueMutation(account.id, mutation);
    return mutation.recordId;
  }

  /** Returns the ids of the clutch's eggs, followed by new ones up to `eggCount`. */
  function allocateEggIds(clutchId: string, eggCount: number): string[] {
    const eggs = listClutchEggs(records, clutchId);
    return Array.from({ length: eggCount }, (_, index) => eggs[index]?.id ?? randomUUID());
  }

  return {
    insertAnimal: (values) => saveMutation({ type: "animal.create", recordId: randomUUID(), values }),
    updateAnimal: (recordId, values) => saveMutation({ type: "animal.update", recordId, values }),
    deleteAnimal: (recordId) => saveMutation({ type: "animal.delete", recordId }),
    insertPairing: (values) => saveMutation({ type: "pairing.create", recordId: randomUUID(), values }),
    updatePairing: (recordId, values) => saveMutation({ type: "pairing.update", recordId, values }),
    deletePairing: (recordId) => saveMutation({ type: "pairing.delete", recordId }),
    insertClutch(values) {
      const recordId = randomUUID();
      const eggIds = allocateEggIds(recordId, values.eggCount);
      return saveMutation({ type: "clutch.create", recordId, values: { ...values, eggIds } });
    },
    updateClutch(recordId, changes) {
      const values = changes.eggCount ? { ...changes, eggIds: allocateEggIds(recordId, changes.eggCount) } : changes;
      saveMutation({ type: "clutch.update", recordId, values });
    },
    deleteClutch: (recordId) => saveMutation({ type: "clutch.delete", recordId }),
    updateEgg: (recordId, values) => saveMutation({ type: "egg.update", recordId, values }),
  };
}
