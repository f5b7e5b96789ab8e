import { useStore } from "zustand";

import { useAccount } from "@/hooks/accounts/use-account";
import { getOutboxStore } from "@/state/chat/chat-outbox";
import type { OutboxEntry } from "@/utils/chat/outbox-entry";

export function useOutboxEntries(): OutboxEntry[] {
  return useStore(getOutboxStore(useAccount().id), (state) => state.entries);
}
