import { useEffect } from "react";

import { queryKeyRoots } from "@/api/query-keys";
import { createApiSocket, type ApiSocket } from "@/api/socket";
import { useAccount } from "@/hooks/accounts/use-account";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { useAuthStore } from "@/state/auth-store";
import { cacheMessage, cacheReadMarker } from "@/state/chat/chat-cache";
import { removeOutboxEntry, retryFailedMessages } from "@/state/chat/chat-outbox";
import { startOutboxSender } from "@/state/chat/chat-outbox-sender";
import { restartQueries } from "@/state/restart-queries";
import { maintainSocket } from "@/state/socket-store";

function subscribeToChatEvents(socket: ApiSocket, userId: string): void {
  socket.on("connect", () => {
    retryFailedMessages(userId);
    // The server does not replay the events that a disconnected socket missed.
    void restartQueries(queryKeyRoots.chat);
  });
  socket.on("message:new", (message) => {
    cacheMessage(userId, message);
    removeOutboxEntry(userId, message.id);
  });
  socket.on("message:read", (marker) => cacheReadMarker(userId, marker));
  socket.on("chat:changed", () => void restartQueries(queryKeyRoots.chat));
}

/** Runs the socket and the outbox of the signed-in user. */
export function useChatDelivery(): void {
  const api = useApi();
  const { apiUrl, files } = useServices();
  const userId = useAccount().id;
  const token = useAuthStore((state) => state.token);

  useEffect(() => {
    if (token === null) return;
    const socket = createApiSocket(apiUrl, token);
    subscribeToChatEvents(socket, userId);
    const closeSocket = maintainSocket(socket);
    const stopSender = startOutboxSender({ userId, socket, api, files });
    return () => {
      stopSender();
      closeSocket();
    };
  }, [api, apiUrl, files, token, userId]);
}
