import { deviceLocale } from "@/utils/locale";

// A currency sign or ISO 4217 code at either end, or a temperature unit. Other letters can change the value (1.2k).
const LEADING_UNIT_PATTERN = /^(?:[A-Z]{0,2}[$¢£¥\u20a0-\u20cf]|[A-Z]{3}) ?/;
const TRAILING_UNIT_PATTERN = / ?(?:[$¢£¥\u20a0-\u20cf원円]|[A-Z]{3}|°[CF]?)$/;
// Groups of three digits, or the Indian 12,50,000, with one kind of separator.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., '’])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const DIGITS_PATTERN = /^\d*$/;

function parseWithSeparator(text: string, decimalSeparator: "." | ","): string | null {
  const [integer = "", fraction = "", ...extraParts] = text.split(decimalSeparator);
  const isIntegerValid = DIGITS_PATTERN.test(integer) || GROUPED_INTEGER_PATTERN.test(integer);
  if (extraParts.length > 0 || !isIntegerValid || !DIGITS_PATTERN.test(fraction) || !(integer || fraction)) return null;

  const integerDigits = integer.replace(/\D/g, "").replace(/^0+/, "") || "0";
  const fractionDigits = fraction.replace(/0+$/, "");
  return fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits;
}

/**
 * Parses a non-negative number as people type it (`27,5`, `1,250.50`, `1.250,50`, `$480`) into a decimal string such
 * as `1250.5`, or returns null. `decimalSeparator` decides only for text that is valid both ways, such as `1,250`.
 */
export function parseTypedDecimal(text: string, decimalSeparator = deviceLocale.decimalSeparator): string | null {
  // NFKC turns full-width digits and no-break spaces into ASCII.
  const numberText = text.normalize("NFKC").trim().replace(LEADING_UNIT_PATTERN, "").replace(TRAILING_UNIT_PATTERN, "");
  const pointValue = parseWithSeparator(numberText, ".");
  const commaValue = parseWithSeparator(numberText, ",");
  return decimalSeparator === "," ? (commaValue ?? pointValue) : (pointValue ?? commaValue);
}

/** Returns `value` as the text of an input, which `parseTypedDecimal` reads back unchanged. */
export function formatTypedDecimal(value: string | number, decimalSeparator = deviceLocale.decimalSeparator): string {
  const text = String(Number(value));
  return decimalSeparator === "," ? text.replace(".", ",") : text;
}
