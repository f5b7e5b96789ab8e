import { EventEmitter } from "node:events";

import type { ChatMessage, MessageCreate, SocketRefusal } from "@/api/schema";

type Listener = Parameters<EventEmitter["on"]>[1];

/** The server's end of the most recently created socket. */
export const socketServer = {
  /** Answers `message:send`. A rejection acts as a timeout. */
  acknowledgeMessage: jest.fn<Promise<ChatMessage | SocketRefusal>, [MessageCreate]>(),
  /** Records the client's events that need no acknowledgement. */
  receiveEvent: jest.fn<void, [event: string, payload: unknown]>(),
  /** Emitting on it calls the client's listeners. */
  client: new EventEmitter(),
};

/** Stands in for `io` of socket.io-client. The socket connects at once. */
export function createFakeSocket() {
  const client = new EventEmitter();
  socketServer.client = client;
  const socket = {
    on(event: string, listener: Listener) {
      client.on(event, listener);
      return socket;
    },
    off(event: string, listener: Listener) {
      client.off(event, listener);
      return socket;
    },
    connect: () => client.emit("connect"),
    disconnect: () => client.emit("disconnect", "io client disconnect"),
    emit: socketServer.receiveEvent,
    timeout: () => ({
      emitWithAck: (_event: string, message: MessageCreate) => socketServer.acknowledgeMessage(message),
    }),
  };
  return socket;
}
