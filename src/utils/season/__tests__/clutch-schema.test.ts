import { createClutchSchema, formatTemperatureInput, type ClutchFormValues } from "@/utils/season/clutch-schema";

type SchemaContext = Parameters<typeof createClutchSchema>[0];

function parseClutch(values: Partial<ClutchFormValues>, context: Partial<SchemaContext> = {}) {
  const schema = createClutchSchema({
    currentDate: "2025-08-01",
    temperatureUnit: "celsius",
    hasPairing: (pairingId) => pairingId === "pairing-1",
    hatchDates: [],
    ...context,
  });
  const defaults = { pairingId: "pairing-1", laidOn: "2025-05-01", eggCount: 2, temperature: "", incubationDays: "60" };
  return schema.safeParse({ ...defaults, ...values });
}

it.each([
  ["27.5", 27.5],
  ["27,5", 27.5],
  [" ", null],
])("reads the temperature %j as %s °C", (temperature, expectedCelsius) => {
  expect(parseClutch({ temperature }).data?.incubationTempC).toBe(expectedCelsius);
});

it("stores 80 °F as 26.67 °C", () => {
  expect(parseClutch({ temperature: "80" }, { temperatureUnit: "fahrenheit" }).data?.incubationTempC).toBe(26.67);
});

it("shows 26.67 °C as 80 °F", () => {
  expect(formatTemperatureInput(26.67, "fahrenheit")).toBe("80");
});

it.each([
  { incubationDays: "30" },
  { incubationDays: "120" },
  { eggCount: 1 },
  { eggCount: 20 },
  { laidOn: "2025-08-01" },
])("accepts %j", (values) => {
  expect(parseClutch(values).success).toBe(true);
});

it.each([
  [{ incubationDays: "29" }, "Enter 30 to 120 days."],
  [{ incubationDays: "121" }, "Enter 30 to 120 days."],
  [{ incubationDays: "" }, "Enter 30 to 120 days."],
  [{ temperature: "80" }, "Enter a temperature from 10 °C to 40 °C."],
  [{ temperature: "warm" }, "Enter a temperature from 10 °C to 40 °C."],
  [{ laidOn: "2025-08-02" }, "The lay date can’t be in the future."],
  [{ pairingId: "deleted-pairing" }, "Choose the pair that laid this clutch."],
])("rejects %j with %j", (values, expectedMessage) => {
  expect(parseClutch(values).error?.issues[0]?.message).toBe(expectedMessage);
});

it("rejects an egg count below the number of hatched eggs", () => {
  const { error } = parseClutch({ eggCount: 1 }, { hatchDates: ["2025-07-01", "2025-07-02"] });

  expect(error?.issues[0]?.message).toBe("2 eggs of this clutch have already hatched.");
});

it("rejects a lay date after the first hatch", () => {
  const { error } = parseClutch({ laidOn: "2025-07-02" }, { hatchDates: ["2025-07-03", "2025-07-01"] });

  expect(error?.issues[0]?.path).toEqual(["laidOn"]);
});
