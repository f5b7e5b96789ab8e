import { router } from "expo-router";
import { useWatch } from "react-hook-form";

import type { Magazine } from "@/api/schema";
import { MagazineLoader } from "@/components/breeders/magazine-loader";
import { FormScreen } from "@/components/forms/form-screen";
import { TextField } from "@/components/forms/text-field";
import { Avatar } from "@/components/media/avatar";
import { StarField } from "@/components/reviews/star-field";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { Notice } from "@/components/ui/notice";
import { VStack } from "@/components/ui/stack";
import { useAccount } from "@/hooks/accounts/use-account";
import { useDeleteReview } from "@/hooks/reviews/use-delete-review";
import { countReviewCharacters, MAX_REVIEW_LENGTH, useReviewForm } from "@/hooks/reviews/use-review-form";
import { t } from "@/i18n";

export function ReviewEditorScreen({ slug }: { slug: string }) {
  const account = useAccount();
  return (
    <MagazineLoader slug={slug}>
      {(magazine) =>
        magazine.id === account.id ? <SelfReviewRefusal slug={slug} /> : <ReviewForm magazine={magazine} />
      }
    </MagazineLoader>
  );
}

function SelfReviewRefusal({ slug }: { slug: string }) {
  return (
    <NotFoundScreen
      title={t("reviews.editor.ownShopTitle")}
      message={t("reviews.errors.self_review")}
      action={{ label: t("reviews.editor.ownShopAction"), onPress: () => router.dismissTo(`/b/${slug}`) }}
    />
  );
}

function ReviewForm({ magazine }: { magazine: Magazine }) {
  const { name, avatar, ownReview } = magazine;
  const editor = useReviewForm(magazine);
  const { control } = editor.form;
  const text = useWatch({ control, name: "text" });
  const { confirmAndDelete, isDeleting } = useDeleteReview(magazine, editor.closeEditor);

  return (
    <FormScreen
      title={t(ownReview ? "reviews.edit" : "reviews.write")}
      submitLabel={t("reviews.editor.submit")}
      editor={editor}
    >
      {ownReview?.isPublic === false && <Notice icon="eye-off-outline" text={t("reviews.editor.hidden")} />}
      <Card>
        <VStack gap="sm" align="center">
          <Avatar name={name} photo={avatar} size={64} />
          <AppText variant="overline" color="mutedForeground" align="center">
            {name}
          </AppText>
          <AppText variant="sectionTitle" align="center">
            {t("reviews.editor.question")}
          </AppText>
          <StarField control={control} />
        </VStack>
      </Card>
      <TextField
        multiline
        control={control}
        name="text"
        label={t("reviews.editor.textLabel")}
        placeholder={t("reviews.editor.placeholder")}
        hint={t("reviews.editor.hint", { length: countReviewCharacters(text), max: MAX_REVIEW_LENGTH })}
      />
      {ownReview && (
        <Button
          isCompact
          variant="destructive"
          icon="trash-outline"
          label={t("reviews.delete.action")}
          isPending={isDeleting}
          onPress={confirmAndDelete}
        />
      )}
    </FormScreen>
  );
}
