import { View } from "react-native";

import { PhotoPickerNotice } from "@/components/media/photo-picker-notice";
import { PhotoSourceSheet } from "@/components/media/photo-source-sheet";
import { AppTextInput } from "@/components/ui/app-text-input";
import { IconButton } from "@/components/ui/icon-button";
import { HStack } from "@/components/ui/stack";
import { MAX_MESSAGE_LENGTH } from "@/constants/input-limits";
import { MIN_TOUCH_SIZE, spacingScale } from "@/constants/layout";
import { useMessageDraft } from "@/hooks/chat/use-message-draft";
import { usePhotoPicker } from "@/hooks/media/use-photo-picker";
import { createStylesHook } from "@/hooks/use-color-tokens";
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
  const styles = useStyles();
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
          <AppTextInput
            aria-label={t("chat.composer.label")}
            placeholder={t("chat.composer.label")}
            multiline
            maxLength={MAX_MESSAGE_LENGTH}
            value={text}
            onChangeText={changeText}
            style={styles.input}
          />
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

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.muted,
  },
}));
