import type { TokenStorage } from '@/services/tokens/tokens';

const KEY = 'ironcue.token';

export const platformTokens: TokenStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async token => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY)
};
