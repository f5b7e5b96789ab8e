import { router } from "expo-router";
import { Keyboard, StyleSheet } from "react-native";

import { LinkFields } from "@/components/breeders/link-fields";
import { MagazinePreview } from "@/components/breeders/magazine-preview";
import { FormScreen } from "@/components/forms/form-screen";
import { TextField } from "@/components/forms/text-field";
import { ToggleField } from "@/components/forms/toggle-field";
import { PhotoField } from "@/components/media/photo-field";
import { ContentSection } from "@/components/ui/content-section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { TextButton } from "@/components/ui/text-button";
import { useAccount } from "@/hooks/accounts/use-account";
import { useMagazineForm } from "@/hooks/breeders/use-magazine-form";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";
import { joinWithDots } from "@/utils/join-text";

export function MagazineEditorScreen() {
  const account = useAccount();
  const editor = useMagazineForm();
  const previewSheet = useDisclosure();
  const { control } = editor.form;

  function openPreview(): void {
    Keyboard.dismiss();
    previewSheet.onOpen();
  }

  return (
    <FormScreen
      title={t("breeders.editPage")}
      submitLabel={t("breeders.editor.submit")}
      editor={editor}
      actions={<TextButton label={t("breeders.editor.preview")} onPress={openPreview} />}
    >
      <PhotoField
        control={control}
        name="coverPhotos"
        label={t("breeders.editor.cover")}
        hint={t("breeders.editor.coverHint")}
        maxCount={1}
        shape="wide"
      />
      <TextField
        multiline
        control={control}
        name="story"
        label={t("breeders.story.title")}
        placeholder={t("breeders.editor.storyPlaceholder")}
        style={styles.story}
      />
      <ContentSection title={t("breeders.shop.title")}>
        <RowGroup>
          <ListRow
            icon="location-outline"
            title={t("breeders.editor.profile")}
            subtitle={joinWithDots(account.shopName ?? account.displayName, account.city)}
            onPress={() => router.navigate("/settings/profile")}
          />
          <ToggleField
            control={control}
            name="offersPickup"
            icon="storefront-outline"
            title={t("breeders.shop.pickup")}
          />
          <ToggleField
            control={control}
            name="offersShipping"
            icon="cube-outline"
            title={t("breeders.shop.shipping")}
          />
        </RowGroup>
      </ContentSection>
      <TextField
        multiline
        control={control}
        name="policy"
        label={t("breeders.shop.policy")}
        placeholder={t("breeders.editor.policyPlaceholder")}
      />
      <LinkFields control={control} />
      <Sheet
        {...previewSheet}
        title={t("breeders.editor.preview")}
        accessory={<TextButton label={t("common.done")} onPress={previewSheet.onClose} />}
      >
        <MagazinePreview control={control} />
      </Sheet>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  story: { minHeight: 204 },
});
