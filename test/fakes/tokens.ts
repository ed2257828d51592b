import type { TokenStorage } from '@/services/tokens/tokens';

export function createFakeTokens(token: string | null = null): TokenStorage {
  return {
    read: async () => token,
    async write(next) {
      token = next;
    },
    async clear() {
      token = null;
    }
  };
}
