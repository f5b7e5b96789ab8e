import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import type { ChatMessage } from "@/api/schema";
import { useIsAppActive } from "@/hooks/use-is-app-active";
import { useSocketStore } from "@/state/socket-store";

/** Marks the messages of `peerId` as read while their thread is on the screen. `messages` are newest first. */
export function useReadMarker(peerId: string, messages: readonly ChatMessage[]): void {
  const socket = useSocketStore((state) => state.connectedSocket);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const messageId = messages.find(({ senderId, readAt }) => senderId === peerId && readAt === null)?.id;

  useEffect(() => {
    if (messageId && isFocused && isAppActive) socket?.emit("message:read", { messageId });
  }, [socket, messageId, isFocused, isAppActive]);
}
