import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

/** Holds the session token. A rejected read means that it is unavailable, not that there is none. */
export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

const TOKEN_KEY = 'sessionToken';

export function createSecureTokenStore(): TokenStore {
  // A backup can run as the phone locks, when the default accessibility would refuse the read.
  const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getToken: () => getItemAsync(TOKEN_KEY, options),
    setToken: (token) => setItemAsync(TOKEN_KEY, token, options),
    deleteToken: () => deleteItemAsync(TOKEN_KEY, options),
  };
}
