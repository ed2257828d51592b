import {
  forgetProfile,
  forgetSignIn,
  loadSignIn
} from '@/features/auth/saved-sign-in.repository';
import type { Services } from '@/services/services';
import type { SignedIn } from '@ironcue/domain/accounts/credentials';

type Device = Pick<Services, 'alarms' | 'storage' | 'tokens'>;

const MARK = 'erase:';

/** Kept until the account's copy is gone, so that closing the app leaves none behind. */
export function markForErasure(
  { storage }: Device,
  userId: string
): Promise<void> {
  return storage.device.set(MARK + userId, userId);
}

/** A restored database can bring an account back, and what it logs then must stay. */
export function cancelErasure(
  { storage }: Device,
  userId: string
): Promise<void> {
  return storage.device.remove(MARK + userId);
}

/** The saved sign-in, unless the app closed just after deleting its account. */
export async function loadUnlessDeleted(
  device: Device
): Promise<SignedIn | null> {
  const [saved, marks] = await Promise.all([
    loadSignIn(device),
    device.storage.device.keys(MARK)
  ]);

  if (saved && marks.includes(MARK + saved.user.id)) {
    await forgetSignIn(device, saved.token);

    return null;
  }

  return saved;
}

/** No account's store may be open. */
export async function eraseMarked(device: Device): Promise<void> {
  const { alarms, storage } = device;

  for (const key of await storage.device.keys(MARK)) {
    const userId = key.slice(MARK.length);

    await forgetProfile(device, userId);
    await storage.eraseAccount(userId);
    await alarms.cancel();
    await storage.device.remove(key);
  }
}
