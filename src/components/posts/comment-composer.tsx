import { ActivityIndicator, StyleSheet } from "react-native";

import type { AppTextInputProps } from "@/components/ui/app-text-input";
import { ComposerInput } from "@/components/ui/composer-input";
import { FooterBar } from "@/components/ui/footer-bar";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { HStack } from "@/components/ui/stack";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { useCommentForm } from "@/hooks/posts/use-comment-form";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";

interface CommentComposerProps {
  postId: string;
  inputRef: AppTextInputProps["ref"];
  onSent: (commentId: string) => void;
}

export function CommentComposer({ postId, inputRef, onSent }: CommentComposerProps) {
  const colors = useColorTokens();
  const { body, changeBody, submitForm, isSaving, errorText } = useCommentForm(postId, onSent);
  return (
    <FooterBar>
      {errorText !== null && <Notice tone="destructive" text={errorText} />}
      <HStack gap="sm" align="flex-end">
        <ComposerInput ref={inputRef} label={t("posts.comment.placeholder")} value={body} onChangeText={changeBody} />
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

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
