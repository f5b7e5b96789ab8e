import { deviceLocale } from "@/utils/locale";

// Creating an Intl.NumberFormat takes far longer than using one, and a grid formats a price for each card.
const formatsByOptions = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
  const cacheKey = JSON.stringify(options);
  const format = formatsByOptions.get(cacheKey) ?? new Intl.NumberFormat(deviceLocale.languageTag, options);
  formatsByOptions.set(cacheKey, format);
  return format.format(value);
}

/** Formats the decimal string `price`. A whole amount has no decimals: $480, but $480.50. */
export function formatPrice(price: string, currency: string): string {
  const amount = Number(price);
  return formatNumber(amount, {
    style: "currency",
    currency,
    ...(Number.isInteger(amount) && { minimumFractionDigits: 0 }),
  });
}
