import type { TokenStore } from '@/services/tokenStore';

const STORAGE_KEY = 'dev.sessionToken';

export function createBrowserTokenStore(): TokenStore {
  return {
    getToken: async () => localStorage.getItem(STORAGE_KEY),
    setToken: async (token) => localStorage.setItem(STORAGE_KEY, token),
    deleteToken: async () => localStorage.removeItem(STORAGE_KEY),
  };
}
