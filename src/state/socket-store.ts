import { create } from "zustand";

import { queryKeyRoots } from "@/api/query-keys";
import type { ApiSocket } from "@/api/socket";
import { useConnectionStore } from "@/state/connection-store";
import { queryClient } from "@/state/query-cache";

const REFUSED_RECONNECT_DELAY_MS = 5_000;

interface SocketState {
  /** The signed-in user's socket, while it is connected. */
  connectedSocket: ApiSocket | null;
}

export const useSocketStore = create<SocketState>(() => ({ connectedSocket: null }));

/** Keeps `socket` connected while the server is reachable. Returns the function that closes it. */
export function maintainSocket(socket: ApiSocket): () => void {
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Without this, a socket that lost its network would count as connected until its heartbeat times out.
  function followConnection(): void {
    if (useConnectionStore.getState().isOnline) socket.connect();
    else socket.disconnect();
  }

  /** Socket.IO reconnects by itself after a transport failure, but not after the server refused or closed it. */
  function handleRefusal(): void {
    // If the token is the cause, the 401 of this refetch signs the user out.
    void queryClient.invalidateQueries({ queryKey: queryKeyRoots.account });
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(followConnection, REFUSED_RECONNECT_DELAY_MS);
  }

  socket.on("connect", () => useSocketStore.setState({ connectedSocket: socket }));
  socket.on("connect_error", () => {
    if (!socket.active) handleRefusal();
  });
  socket.on("disconnect", (reason) => {
    useSocketStore.setState({ connectedSocket: null });
    if (reason === "io server disconnect") handleRefusal();
  });
  const unsubscribe = useConnectionStore.subscribe(followConnection);
  followConnection();

  return () => {
    unsubscribe();
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };
}
