import type { KeyValueStore } from '@/services/storage/storage';
import { codeInLink } from '@ironcue/domain/coaching/invite';
import { create } from 'zustand';

const KEY = 'held-invite';

/** The code of an invite link that was opened and not yet acted on. */
export const useHeldInvite = create<string | undefined>(() => undefined);

/** Stored too, since the app may be closed or reloaded during sign-up. */
export async function holdInviteIn(
  device: KeyValueStore,
  link: string | null
): Promise<void> {
  const code = codeInLink(link ?? '');

  if (code) {
    await device.set(KEY, code);
  }

  useHeldInvite.setState(await device.get(KEY), true);
}

export function releaseInvite(device: KeyValueStore): Promise<void> {
  useHeldInvite.setState(undefined, true);

  return device.remove(KEY);
}
