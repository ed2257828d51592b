import { NO_WATCH } from '@/services/watch/no-watch';
import type { WatchLink } from '@/services/watch/watch-link';
import {
  createWearLink,
  type WearModule
} from '@ironcue/domain/watch/wear-link';
import { requireOptionalNativeModule } from 'expo';

export function createPlatformWatch(): WatchLink {
  const wear = requireOptionalNativeModule<WearModule>('WearLink');

  return wear ? createWearLink(wear, 'phone', console.error) : NO_WATCH;
}
