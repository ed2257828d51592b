// PLACEHOLDER
import type { Files } from '@/services/files/files';

export function createFakeFiles(): Files {
  return {} as Files;
}
