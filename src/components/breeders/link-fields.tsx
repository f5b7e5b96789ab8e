import { useFieldArray, type Control } from "react-hook-form";

import { TextField } from "@/components/forms/text-field";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { MAX_LINK_COUNT, type MagazineValues } from "@/hooks/breeders/use-magazine-form";
import { t } from "@/i18n";

export function LinkFields({ control }: { control: Control<MagazineValues> }) {
  const { fields, append, remove } = useFieldArray({ control, name: "links" });
  return (
    <>
      {fields.map((field, index) => (
        <TextField
          key={field.id}
          control={control}
          name={`links.${index}.url`}
          label={t("breeders.editor.link", { position: index + 1 })}
          placeholder={t("breeders.editor.linkPlaceholder")}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          trailing={
            <IconButton
              variant="plain"
              icon="close"
              label={t("breeders.editor.removeLink", { position: index + 1 })}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < MAX_LINK_COUNT && (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={t("breeders.editor.addLink")}
          onPress={() => append({ url: "" })}
        />
      )}
    </>
  );
}
