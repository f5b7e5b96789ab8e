import type { TokenStore } from "@/services/types";

export const TOKEN_STORAGE_KEY = "session-token";

export const browserTokenStore: TokenStore = {
  getToken: () => localStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: (token) => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
