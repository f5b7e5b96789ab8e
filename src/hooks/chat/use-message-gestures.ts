import { useState } from "react";
import { Keyboard } from "react-native";

import type { PhotoDraft } from "@/api/upload-photo";
import type { ChatThreadState } from "@/hooks/chat/use-chat-thread";
import { useItemDisclosure } from "@/hooks/use-item-disclosure";
import { useServices } from "@/hooks/use-services";
import type { ThreadMessage } from "@/utils/chat/thread-messages";

interface Gallery {
  photos: PhotoDraft[];
  initialIndex: number;
}

interface MessageGestures {
  pressMessage: (message: ThreadMessage) => void;
  openMenu: (message: ThreadMessage) => void;
  /** It keeps its message after closing, because the report sheet opens next. */
  menu: { message: ThreadMessage; isOpen: boolean; onClose: () => void; onViewPhoto: () => void } | null;
  viewer: (Gallery & { onClose: () => void }) | null;
}

export function useMessageGestures({ messages, retryMessages }: ChatThreadState): MessageGestures {
  const { playHaptic } = useServices();
  const { item: selectedMessage, sheetState, openItem } = useItemDisclosure<ThreadMessage>();
  const [gallery, setGallery] = useState<Gallery | null>(null);

  function openMenu(message: ThreadMessage): void {
    Keyboard.dismiss();
    playHaptic("selection");
    openItem(message);
  }

  function openViewer({ _id }: ThreadMessage): void {
    const photoMessages = messages.filter((message) => message.photo !== null).reverse();
    setGallery({
      photos: photoMessages.flatMap((message) => message.photo ?? []),
      initialIndex: photoMessages.findIndex((message) => message._id === _id),
    });
  }

  function pressMessage(message: ThreadMessage): void {
    if (message.status === "failed") return retryMessages();
    if (message.status === "refused") return openMenu(message);
    Keyboard.dismiss();
    if (message.photo) openViewer(message);
  }

  return {
    pressMessage,
    openMenu,
    menu: selectedMessage && {
      ...sheetState,
      message: selectedMessage,
      onViewPhoto: () => openViewer(selectedMessage),
    },
    viewer: gallery && { ...gallery, onClose: () => setGallery(null) },
  };
}
