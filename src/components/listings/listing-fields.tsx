import { useController, useWatch, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";

import { FieldFrame } from "@/components/forms/field-frame";
import { TextField } from "@/components/forms/text-field";
import { CurrencyPicker } from "@/components/listings/currency-picker";
import { textVariants } from "@/constants/text-variants";
import { t } from "@/i18n";
import { listingFormSchema, type ListingFormValues } from "@/utils/listings/listing-form-schema";
import { formatPrice } from "@/utils/number-text";

export function ListingFields({ control }: { control: Control<ListingFormValues, unknown, ListingFormValues> }) {
  const priceText = useWatch({ control, name: "price" });
  const { field: currency, fieldState } = useController({ control, name: "currency" });
  const { data: price } = listingFormSchema.shape.price.safeParse(priceText);
  // Shows how the text was read, because `1.250` is a different amount in different locales.
  const priceHint = price
    ? t("listings.form.pricePreview", { price: formatPrice(price, currency.value) })
    : t("listings.form.priceHint");

  return (
    <>
      <FieldFrame errorText={fieldState.error?.message}>
        <TextField
          control={control}
          name="price"
          label={t("listings.form.price")}
          hint={priceHint}
          placeholder="0"
          inputMode="decimal"
          trailing={<CurrencyPicker value={currency.value} onChange={currency.onChange} />}
          style={styles.price}
        />
      </FieldFrame>
      <TextField
        multiline
        control={control}
        name="description"
        label={t("listings.form.description")}
        placeholder={t("listings.form.descriptionPlaceholder")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  price: {
    minHeight: 58,
    fontFamily: textVariants.numericLarge.fontFamily,
    fontSize: textVariants.numericLarge.fontSize,
  },
});
