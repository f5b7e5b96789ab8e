import { ApiError, isTransientError } from "@/api/api-error";
import type { ApiClient } from "@/api/client";
import { emitMessage, type ApiSocket } from "@/api/socket";
import type { FileStore } from "@/services/types";
import { useConnectionStore } from "@/state/connection-store";
import { resolvePhoto } from "@/state/media/photo-uploads";
import type { OutboxEntry } from "@/utils/chat/outbox-entry";

import { cacheMessage } from "./chat-cache";
import { failSendingMessages, getOutboxStore, removeOutboxEntry, updateOutboxEntry } from "./chat-outbox";

interface SenderContext {
  userId: string;
  socket: ApiSocket;
  api: ApiClient;
  files: FileStore;
}

/** A 401 is not final: the message is kept for the same user's next sign-in. */
function isFinalRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTransientError(error) && error.status !== 401;
}

async function sendEntry({ userId, socket, api, files }: SenderContext, entry: OutboxEntry): Promise<void> {
  const { id, recipient, text, listingId } = entry;
  if (!useConnectionStore.getState().isOnline) return failSendingMessages(userId);
  try {
    const photo = entry.photo && (await resolvePhoto(api, files, entry.photo));
    const message = await emitMessage(socket, {
      id,
      recipientId: recipient.id,
      text: text || null,
      photoUrl: photo?.url,
      listingId,
    });
    cacheMessage(userId, message);
    removeOutboxEntry(userId, id);
  } catch (error) {
    if (isFinalRefusal(error)) updateOutboxEntry(userId, id, { status: "refused", refusalCode: error.code });
    else failSendingMessages(userId);
  }
}

/** Sends the outbox one message at a time, which keeps the order. Returns the function that stops it. */
export function startOutboxSender(context: SenderContext): () => void {
  const store = getOutboxStore(context.userId);
  let isSending = false;
  let isStopped = false;

  async function sendNextEntry(): Promise<void> {
    const entry = store.getState().entries.find(({ status }) => status === "sending");
    if (!entry || isSending || isStopped) return;
    isSending = true;
    await sendEntry(context, entry);
    isSending = false;
    await sendNextEntry();
  }

  const unsubscribe = store.subscribe(() => void sendNextEntry());
  void sendNextEntry();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
