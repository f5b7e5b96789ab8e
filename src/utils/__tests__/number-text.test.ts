import { formatPrice } from "@/utils/number-text";

it.each([
  ["480.00", "USD", "$480"],
  ["480.50", "USD", "$480.50"],
  ["1250000", "KRW", "₩1,250,000"],
])("formats %s %s as %s", (price, currency, expectedText) => {
  expect(formatPrice(price, currency)).toBe(expectedText);
});
