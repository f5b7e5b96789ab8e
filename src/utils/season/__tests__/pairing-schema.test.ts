import { buildAnimal, buildPairing, buildRecords } from "@/test/factories/records";
import { createPairingSchema } from "@/utils/season/pairing-schema";

const { animals } = buildRecords({
  animals: [
    buildAnimal({ id: "atlas", sex: "male" }),
    buildAnimal({ id: "pearl", sex: "female" }),
    buildAnimal({ id: "unsexed", sex: "unsexed" }),
    buildAnimal({ id: "sold", sex: "male", status: "sold" }),
  ],
});

it("accepts an active male and an active female", () => {
  expect(createPairingSchema(animals).safeParse(buildPairing()).success).toBe(true);
});

it.each(["pearl", "unsexed", "sold", ""])("rejects maleId=%j", (maleId) => {
  const { error } = createPairingSchema(animals).safeParse(buildPairing({ maleId }));

  expect(error?.issues).toMatchObject([{ path: ["maleId"], message: "Choose one of your active males." }]);
});

it("accepts an edit of a pairing whose male has since been sold", () => {
  const pairing = buildPairing({ maleId: "sold" });

  expect(createPairingSchema(animals, pairing).safeParse(pairing).success).toBe(true);
});
