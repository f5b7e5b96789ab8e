import { waitFor } from "@testing-library/react-native";

import { useAccountRefresh } from "@/hooks/accounts/use-account";
import { buildAccount } from "@/test/factories/accounts";
import { renderWithProviders } from "@/test/render";

it("sends the device's time zone when the account has another", async () => {
  function AccountRefresh() {
    useAccountRefresh();
    return null;
  }

  const { requests } = await renderWithProviders(<AccountRefresh />, { account: buildAccount({ timeZone: "UTC" }) });

  const expectedRequest = { route: "PATCH /me", body: { timeZone: "America/Los_Angeles" } };
  await waitFor(() => expect(requests).toContainEqual(expect.objectContaining(expectedRequest)));
});
