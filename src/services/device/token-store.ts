import * as SecureStore from "expo-secure-store";

import type { TokenStore } from "@/services/types";

const TOKEN_KEY = "session-token";
// iOS can prewarm the app while the phone is locked, when the default accessibility makes the read fail.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A failing keystore signs the user out. The read happens at launch, where an exception would end the app. */
function readToken(): string | null {
  try {
    return SecureStore.getItem(TOKEN_KEY, KEYCHAIN_OPTIONS);
  } catch {
    return null;
  }
}

export const secureTokenStore: TokenStore = {
  getToken: readToken,
  setToken: (token) => SecureStore.setItem(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};
