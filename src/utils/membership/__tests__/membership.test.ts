import { buildAccount, buildMembership } from "@/test/factories/accounts";
import { describeTierTerm } from "@/utils/membership/membership-text";
import { recommendTier } from "@/utils/membership/tier-limits";

it.each([
  ["free", 30, "animals", "plus"],
  ["free", 299, "animals", "plus"],
  ["free", 300, "animals", "pro"],
  ["free", 0, "inbreeding", "plus"],
  ["free", 0, "export", "pro"],
  ["plus", 0, undefined, "pro"],
] as const)("recommendTier on %s with %i animals and reason %s is %s", (tier, animalCount, reason, expectedTier) => {
  const account = buildAccount({ tier, usage: { animalCount, activeListingCount: 0 } });

  expect(recommendTier(buildMembership().tiers, account, reason)).toBe(expectedTier);
});

const EXPIRY = "2026-07-15T12:00:00";

it.each([
  ["plus", EXPIRY, "Renews July 15, 2026"],
  ["plus", null, "Active until July 15, 2026"],
  ["free", null, "Your membership ended July 15, 2026"],
] as const)("describeTierTerm on %s with renewsAt=%s is %s", (tier, renewsAt, expectedText) => {
  expect(describeTierTerm(buildAccount({ tier, tierExpiresAt: EXPIRY }), renewsAt)).toBe(expectedText);
});
