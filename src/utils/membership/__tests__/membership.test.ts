import { buildAccount, buildMembership } from "@/test/factories/accounts";
import { describeTierTerm } from "@/utils/membership/membership-text";
import { parseMembershipNeed, recommendTier } from "@/utils/membership/tier-limits";

it.each([
  ["free", 30, "animals", "plus"],
  ["free", 299, "animals", "plus"],
  ["free", 300, "animals", "pro"],
  ["free", 0, "inbreeding", "plus"],
  ["free", 0, "export", "pro"],
  ["plus", 0, undefined, "pro"],
] as const)("recommendTier on %s with %i animals and reason %s is %s", (tier, animalCount, reason, expectedTier) => {
  const account = buildAccount({ tier, usage: { animalCount, activeListingCount: 0 } });

  expect(recommendTier(buildMembership().tiers, account, reason && { reason })).toBe(expectedTier);
});

it.each([
  [10, 290, "plus"],
  [10, 291, "pro"],
  [300, 0, "plus"],
])("recommendTier with %i animals and addedCount=%i is %s", (animalCount, addedCount, expectedTier) => {
  const account = buildAccount({ usage: { animalCount, activeListingCount: 0 } });

  expect(recommendTier(buildMembership().tiers, account, { reason: "animals", addedCount })).toBe(expectedTier);
});

it.each(["", "-5", "1.5", "many"])("parseMembershipNeed ignores addedCount=%j", (addedCount) => {
  expect(parseMembershipNeed({ reason: "animals", addedCount })).toEqual({ reason: "animals" });
});

const EXPIRY = "2026-07-15T12:00:00";

it.each([
  ["plus", EXPIRY, "Renews July 15, 2026"],
  ["plus", null, "Active until July 15, 2026"],
  ["free", null, "Your membership ended July 15, 2026"],
] as const)("describeTierTerm on %s with renewsAt=%s is %s", (tier, renewsAt, expectedText) => {
  expect(describeTierTerm(buildAccount({ tier, tierExpiresAt: EXPIRY }), renewsAt)).toBe(expectedText);
});
