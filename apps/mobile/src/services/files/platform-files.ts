// PLACEHOLDER
import type { Files } from '@/services/files/files';

export function createPlatformFiles(): Files {
  return {} as Files;
}
