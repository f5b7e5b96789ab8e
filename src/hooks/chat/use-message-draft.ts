import { useState } from "react";

import { useAccount } from "@/hooks/accounts/use-account";
import { createDraftStorage } from "@/state/form-drafts";

/** The text in the composer of a thread. It survives leaving the thread and a restart. */
export function useMessageDraft(peerId: string): [text: string, changeText: (text: string) => void] {
  const storage = createDraftStorage<{ text: string }>(useAccount().id, `message/${peerId}`);
  const [text, setText] = useState(() => storage.readDraft()?.text ?? "");

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText) storage.writeDraft({ text: nextText });
    else storage.deleteDraft();
  }

  return [text, changeText];
}
