import type { Services } from '@/services/services';

const MARK = 'erase:';

/** Kept until the account's copy is gone, so that closing the app leaves none behind. */
export function markForErasure(
  { storage }: Pick<Services, 'storage'>,
  userId: string
): Promise<void> {
  return storage.device.set(MARK + userId, userId);
}

/** No account's store may be open. */
export async function eraseMarked({
  alarms,
  storage
}: Pick<Services, 'alarms' | 'storage'>): Promise<void> {
  for (const key of await storage.device.keys(MARK)) {
    await storage.eraseAccount(key.slice(MARK.length));
    await alarms.cancel();
    await storage.device.remove(key);
  }
}
