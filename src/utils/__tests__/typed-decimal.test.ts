import { formatTypedDecimal, parseTypedDecimal } from "@/utils/typed-decimal";

describe.each([".", ","])('parseTypedDecimal with the decimal separator "%s"', (decimalSeparator) => {
  it.each([
    ["480", "480"],
    ["27,5", "27.5"],
    ["27.5", "27.5"],
    ["1,250.50", "1250.5"],
    ["1.250,50", "1250.5"],
    ["1\u202f250,50 €", "1250.5"],
    ["CHF 1’250.50", "1250.5"],
    ["₩1,250,000", "1250000"],
    ["₹12,50,000", "1250000"],
    [" $480 ", "480"],
    ["R$ 480,00", "480"],
    ["４８０", "480"],
    ["27,5 °C", "27.5"],
    ["0,250", "0.25"],
    [".5", "0.5"],
    ["12.", "12"],
  ])("reads %s as %s", (text, expected) => {
    expect(parseTypedDecimal(text, decimalSeparator)).toBe(expected);
  });

  it.each(["", ".", "$", "free", "-5", "1.2k", "1e3", "1,2,3", "12,34.5", "4 80", "1.250.50", "100-200", "2½"])(
    'rejects "%s"',
    (text) => {
      expect(parseTypedDecimal(text, decimalSeparator)).toBeNull();
    },
  );

  it("reads the output of formatTypedDecimal back unchanged", () => {
    expect(parseTypedDecimal(formatTypedDecimal("1.255", decimalSeparator), decimalSeparator)).toBe("1.255");
  });
});

describe("parseTypedDecimal with ambiguous text", () => {
  it.each([
    ["1,250", ".", "1250"],
    ["1,250", ",", "1.25"],
    ["1.250", ".", "1.25"],
    ["1.250", ",", "1250"],
  ])('reads %s with the decimal separator "%s" as %s', (text, decimalSeparator, expected) => {
    expect(parseTypedDecimal(text, decimalSeparator)).toBe(expected);
  });
});
