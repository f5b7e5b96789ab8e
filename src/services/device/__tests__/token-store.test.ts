import { getItem } from "expo-secure-store";

import { secureTokenStore } from "@/services/device/token-store";

jest.mock("expo-secure-store", () => ({ getItem: jest.fn() }));

it("returns null when the keystore cannot decrypt the token", () => {
  jest.mocked(getItem).mockImplementation(() => {
    throw new Error("DecryptException");
  });

  expect(secureTokenStore.getToken()).toBeNull();
});
