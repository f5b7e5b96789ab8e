import { View } from "react-native";

import { PhotoPickerNotice } from "@/components/media/photo-picker-notice";
import { PhotoSourceSheet } from "@/components/media/photo-source-sheet";
import { ComposerInput } from "@/components/ui/composer-input";
import { IconButton } from "@/components/ui/icon-button";
import { HStack } from "@/components/ui/stack";
import { useMessageDraft } from "@/hooks/chat/use-message-draft";
import { usePhotoPicker } from "@/hooks/media/use-photo-picker";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";
import type { MessageContent } from "@/utils/chat/thread-messages";

/** Each photo of one pick is sent as a message of its own. */
const MAX_PICKED_PHOTOS = 6;

interface MessageComposerProps {
  peerId: string;
  onSend: (contents: MessageContent[]) => void;
}

export function MessageComposer({ peerId, onSend }: MessageComposerProps) {
  const [text, changeText] = useMessageDraft(peerId);
  const sourceSheet = useDisclosure();
  const picker = usePhotoPicker(MAX_PICKED_PHOTOS, (photos) => onSend(photos.map((photo) => ({ text: "", photo }))));
  const trimmedText = text.trim();

  function sendText(): void {
    onSend([{ text: trimmedText, photo: null }]);
    changeText("");
  }

  return (
    <>
      <PhotoPickerNotice picker={picker} />
      <View>
        <HStack gap="sm" align="flex-end">
          <IconButton
            icon="image-outline"
            label={t("media.addPhoto")}
            isDisabled={picker.isPicking}
            onPress={sourceSheet.onOpen}
          />
          <ComposerInput label={t("chat.composer.label")} value={text} onChangeText={changeText} />
          <IconButton
            icon="arrow-up"
            variant="primary"
            label={t("chat.composer.send")}
            isDisabled={trimmedText === ""}
            onPress={sendText}
          />
        </HStack>
        <PhotoSourceSheet {...sourceSheet} picker={picker} />
      </View>
    </>
  );
}
