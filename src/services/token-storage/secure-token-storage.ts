import * as SecureStore from "expo-secure-store";
import type { TokenStorage } from "@/services/token-storage/types";

const SESSION_KEY = "session";

// An upload continues after the screen locks and may have to store a refreshed token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(SESSION_KEY, OPTIONS),
  write: (value) => SecureStore.setItemAsync(SESSION_KEY, value, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
