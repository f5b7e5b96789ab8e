import { StyleSheet } from "react-native";

import { FormScreen } from "@/components/forms/form-screen";
import { TextField } from "@/components/forms/text-field";
import { Avatar } from "@/components/media/avatar";
import { PhotoField } from "@/components/media/photo-field";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { useAccount } from "@/hooks/accounts/use-account";
import { MAX_POST_PHOTO_COUNT, usePostForm } from "@/hooks/posts/use-post-form";
import { t } from "@/i18n";

export function ComposePostScreen() {
  const { isBreeder, shopName, displayName, avatar } = useAccount();
  const editor = usePostForm();
  const { control } = editor.form;
  const authorName = (isBreeder && shopName) || displayName;

  return (
    <FormScreen title={t("posts.compose.title")} submitLabel={t("posts.compose.submit")} editor={editor}>
      <ListRow
        title={authorName}
        subtitle={t("posts.compose.audience")}
        leading={<Avatar name={authorName} photo={avatar} />}
      />
      <TextField
        multiline
        control={control}
        name="body"
        label={t("posts.compose.body")}
        placeholder={t("posts.compose.bodyPlaceholder")}
        style={styles.body}
      />
      <PhotoField
        control={control}
        name="photos"
        label={t("posts.compose.photos")}
        hint={t("posts.compose.photosHint", { count: MAX_POST_PHOTO_COUNT })}
        maxCount={MAX_POST_PHOTO_COUNT}
      />
      <Notice tone="neutral" icon="medkit-outline" text={t("posts.compose.vetNote")} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 168 },
});
