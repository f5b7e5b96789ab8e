import { useStore } from "zustand";
import { shallow } from "zustand/shallow";

import { useAccount } from "@/hooks/accounts/use-account";
import { useQueueEntries } from "@/hooks/breeding/use-record-queue";
import { getConfirmedRecordStore } from "@/state/breeding/confirmed-records";
import { applyMutations } from "@/utils/breeding/record-reducer";
import type { BreedingRecords, DatedMutation } from "@/utils/breeding/record-types";

const latestResults = new WeakMap<BreedingRecords, { mutations: DatedMutation[]; records: BreedingRecords }>();

/** Memoized across components, so that the reducer runs once for each change however many screens are mounted. */
function selectVisibleRecords(confirmedRecords: BreedingRecords, mutations: DatedMutation[]): BreedingRecords {
  const latestResult = latestResults.get(confirmedRecords);
  if (latestResult && shallow(latestResult.mutations, mutations)) return latestResult.records;
  const records = applyMutations(confirmedRecords, mutations);
  latestResults.set(confirmedRecords, { mutations, records });
  return records;
}

export function useConfirmedRecords(): BreedingRecords {
  return useStore(getConfirmedRecordStore(useAccount().id), (state) => state.records);
}

/** Returns the confirmed records with the queue applied. The object stays the same until a record changes. */
export function useBreedingRecords(): BreedingRecords {
  const confirmedRecords = useConfirmedRecords();
  const mutations = useQueueEntries().map((entry) => entry.mutation);
  return selectVisibleRecords(confirmedRecords, mutations);
}
