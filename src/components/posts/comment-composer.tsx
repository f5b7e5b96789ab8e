import { ActivityIndicator } from "react-native";

import { AppTextInput, type AppTextInputProps } from "@/components/ui/app-text-input";
import { FooterBar } from "@/components/ui/footer-bar";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { HStack } from "@/components/ui/stack";
import { MAX_MESSAGE_LENGTH } from "@/constants/input-limits";
import { MIN_TOUCH_SIZE, spacingScale } from "@/constants/layout";
import { useCommentForm } from "@/hooks/posts/use-comment-form";
import { createStylesHook, useColorTokens } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";

interface CommentComposerProps {
  postId: string;
  inputRef: AppTextInputProps["ref"];
  onSent: (commentId: string) => void;
}

export function CommentComposer({ postId, inputRef, onSent }: CommentComposerProps) {
  const styles = useStyles();
  const colors = useColorTokens();
  const { body, changeBody, submitForm, isSaving, errorText } = useCommentForm(postId, onSent);
  return (
    <FooterBar>
      {errorText !== null && <Notice tone="destructive" text={errorText} />}
      <HStack gap="sm" align="flex-end">
        <AppTextInput
          multiline
          ref={inputRef}
          aria-label={t("posts.comment.placeholder")}
          placeholder={t("posts.comment.placeholder")}
          maxLength={MAX_MESSAGE_LENGTH}
          value={body}
          onChangeText={changeBody}
          style={[styles.input, body === "" && styles.emptyInput]}
        />
        {isSaving ? (
          <ActivityIndicator aria-label={t("common.loading")} color={colors.brand} style={styles.spinner} />
        ) : (
          <IconButton
            icon="arrow-up"
            variant="primary"
            label={t("posts.comment.send")}
            isDisabled={body.trim() === ""}
            onPress={submitForm}
          />
        )}
      </HStack>
    </FooterBar>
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
  // iOS keeps the grown height of a multiline input whose value is cleared.
  emptyInput: { height: MIN_TOUCH_SIZE },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
}));
