import type { TokenStorage } from "../../client/services/types";
import { PREVIEW_STORAGE_KEYS } from "../previewStorage";

export const browserTokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(PREVIEW_STORAGE_KEYS.token),
  write: async (token) => localStorage.setItem(PREVIEW_STORAGE_KEYS.token, token),
  clear: async () => localStorage.removeItem(PREVIEW_STORAGE_KEYS.token),
};
