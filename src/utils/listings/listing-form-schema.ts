import { z } from "zod";

import { MAX_DESCRIPTION_LENGTH } from "@/constants/input-limits";
import { t } from "@/i18n";
import { createTextSchema } from "@/utils/text-schema";
import { parseTypedDecimal } from "@/utils/typed-decimal";

/** Exclusive, as on the server. */
const PRICE_LIMIT = 1e12;

/** Its output has the price as a decimal string. The server checks the decimals against the currency. */
export const listingFormSchema = z.object({
  price: z
    .string()
    .transform((text) => parseTypedDecimal(text) ?? "")
    .refine((price) => Number(price) > 0, t("listings.form.priceInvalid"))
    .refine((price) => Number(price) < PRICE_LIMIT, t("listings.form.priceTooHigh")),
  currency: z.string(),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
});

export type ListingFormValues = z.infer<typeof listingFormSchema>;
