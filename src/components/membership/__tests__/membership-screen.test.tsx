import { fireEvent, screen } from "@testing-library/react-native";

import type { Account } from "@/api/schema";
import { MembershipScreen } from "@/components/membership/membership-screen";
import { createFakeBilling } from "@/dev/fakes/billing";
import type { Billing } from "@/services/billing";
import { vendorlessBilling } from "@/services/device/billing";
import { buildAccount, buildMembership } from "@/test/factories/accounts";
import { createErrorResponse } from "@/test/fake-api";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

interface MembershipOptions {
  account?: Account;
  billing?: Billing;
  receiptResponse?: Account | Response;
}

function renderMembership({ account, billing = createFakeBilling(), receiptResponse }: MembershipOptions = {}) {
  return renderWithProviders(<MembershipScreen />, {
    account,
    services: { billing },
    routes: {
      "GET /membership": buildMembership(),
      "POST /membership/receipts": receiptResponse ?? buildAccount({ tier: "plus" }),
    },
  });
}

it("shows the prices from Billing", async () => {
  await renderMembership();

  expect(await screen.findByRole("radio", { name: /^Pro, \$12.99 a month/ })).toBeOnTheScreen();
});

it("explains the limit that led to it", async () => {
  await renderWithProviders(<MembershipScreen need={{ reason: "listings" }} />, {
    account: buildAccount({ usage: { animalCount: 5, activeListingCount: 5 } }),
    routes: { "GET /membership": buildMembership() },
  });

  expect(await screen.findByText("Free includes 5 active listings. Upgrade to list more.")).toBeOnTheScreen();
});

it("names the animal count that an import needs", async () => {
  await renderWithProviders(<MembershipScreen need={{ reason: "animals", addedCount: 400 }} />, {
    account: buildAccount({ usage: { animalCount: 5, activeListingCount: 0 } }),
    routes: { "GET /membership": buildMembership() },
  });

  expect(await screen.findByText("You need room for 405 animals")).toBeOnTheScreen();
});

it("shows the tier that the server grants for a purchase", async () => {
  await renderMembership();

  await pressButton("Subscribe to Plus");

  expect(await screen.findByRole("heading", { name: "Lamella Plus" })).toBeOnTheScreen();
});

it.each([
  ["cancelled", /Purchase canceled/],
  ["failed", /The store couldn’t complete that/],
] as const)("reports a %s purchase", async (purchaseStatus, expectedText) => {
  const billing = createFakeBilling();
  billing.purchaseStatus = purchaseStatus;
  await renderMembership({ billing });

  await pressButton("Subscribe to Plus");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("reports purchases as unavailable with the production Billing", async () => {
  await renderMembership({ billing: vendorlessBilling });

  await pressButton("Subscribe to Plus");

  expect(await screen.findByText(/Purchases aren’t available/)).toBeOnTheScreen();
});

it("points to Restore when the server is down after a purchase", async () => {
  await renderMembership({ receiptResponse: createErrorResponse(503, "database_unavailable") });

  await pressButton("Subscribe to Plus");

  expect(await screen.findByText(/The store has your purchase/)).toBeOnTheScreen();
});

it("reports a subscription of another account", async () => {
  await renderMembership({ receiptResponse: createErrorResponse(409, "receipt_in_use") });

  await pressButton("Subscribe to Plus");

  expect(await screen.findByText(/belongs to another Lamella account/)).toBeOnTheScreen();
});

it("reports that there is nothing to restore", async () => {
  await renderMembership();

  await pressButton("Restore purchases");

  expect(await screen.findByText(/We found no subscription/)).toBeOnTheScreen();
});

it("restores a subscription that only the store knows", async () => {
  const billing = createFakeBilling();
  await billing.purchase("plus");
  await renderMembership({ billing });

  await pressButton("Restore");

  expect(await screen.findByRole("heading", { name: "Lamella Plus" })).toBeOnTheScreen();
});

it("does not downgrade when the confirmation is declined", async () => {
  const billing = createFakeBilling();
  await billing.purchase("pro");
  const { services } = await renderMembership({ account: buildAccount({ tier: "pro" }), billing });
  services.confirmAction.mockResolvedValue(false);

  await fireEvent.press(await screen.findByRole("radio", { name: /^Plus/ }));
  await pressButton("Switch to Plus");

  expect(await billing.currentTier()).toBe("pro");
});
