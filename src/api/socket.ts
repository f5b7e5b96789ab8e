import { io, type Socket } from "socket.io-client";

import { ApiError, NO_RESPONSE_STATUS } from "@/api/api-error";
import type {
  ChatChange,
  ChatMessage,
  InboxEntry,
  MessageCreate,
  ReadMarker,
  ReadMarkerUpdate,
  SocketCredentials,
  SocketRefusal,
} from "@/api/schema";

const ACK_TIMEOUT_MS = 10_000;

interface ServerEvents {
  "message:new": (message: ChatMessage) => void;
  "message:read": (marker: ReadMarker) => void;
  "chat:changed": (change: ChatChange) => void;
  "notification:new": (entry: InboxEntry) => void;
}

interface ClientEvents {
  "message:send": (message: MessageCreate, acknowledge: (result: ChatMessage | SocketRefusal) => void) => void;
  "message:read": (update: ReadMarkerUpdate) => void;
}

export type ApiSocket = Socket<ServerEvents, ClientEvents>;

/** Returns a socket that is bound to `token` and not yet connected. */
export function createApiSocket(apiUrl: string, token: string): ApiSocket {
  // Socket.IO would read a path in the URL as a namespace.
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  const auth: SocketCredentials = { token };
  return io(origin, { path: pathname, auth, transports: ["websocket"], autoConnect: false, forceNew: true });
}

/** Resolves to the stored message, and rejects with an ApiError if it was refused or not acknowledged in time. */
export async function emitMessage(socket: ApiSocket, message: MessageCreate): Promise<ChatMessage> {
  const result = await socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck("message:send", message)
    .catch((error: unknown) => {
      throw new ApiError(NO_RESPONSE_STATUS, { code: "network_error", message: String(error) });
    });
  if ("error" in result) throw new ApiError(result.status, result.error);
  return result;
}
