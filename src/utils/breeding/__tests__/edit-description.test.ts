import { buildEgg, buildPairWithClutch, buildRecords } from "@/test/factories/records";
import { findEditSubject } from "@/utils/breeding/edit-description";

it.each([
  ["hatched", "/eggs/egg-1"],
  ["infertile", "/clutches/clutch-1"],
] as const)("corrects the edit of an egg that is %s at %s", (status, expectedPath) => {
  const records = buildRecords({ ...buildPairWithClutch(), eggs: [buildEgg({ status })] });

  const subject = findEditSubject(records, { type: "egg.update", recordId: "egg-1", values: { status } });

  expect(subject?.editorPath).toBe(expectedPath);
});
