import type { TokenStorage } from '@/services/tokens/tokens';
import {
  AFTER_FIRST_UNLOCK,
  deleteItemAsync,
  getItemAsync,
  setItemAsync
} from 'expo-secure-store';

const KEY = 'ironcue.token';

// Sync carries on while the phone lies locked between sets.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const platformTokens: TokenStorage = {
  read: () => getItemAsync(KEY, OPTIONS),
  write: token => setItemAsync(KEY, token, OPTIONS),
  clear: () => deleteItemAsync(KEY, OPTIONS)
};
