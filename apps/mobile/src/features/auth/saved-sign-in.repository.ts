import type { Services } from '@/services/services';
import type { SignedIn } from '@ironcue/domain/accounts/credentials';
import { userSchema, type User } from '@ironcue/domain/accounts/user';

type Device = Pick<Services, 'storage' | 'tokens'>;

function profileKey(userId: string): string {
  return `profile:${userId}`;
}

/** A copy of the profile, so that the app opens without a network. */
export function saveProfile({ storage }: Device, user: User): Promise<void> {
  return storage.device.set(profileKey(user.id), JSON.stringify(user));
}

export function forgetProfile(
  { storage }: Device,
  userId: string
): Promise<void> {
  return storage.device.remove(profileKey(userId));
}

// The user's id and the token are one value, so that no crash and no other
// browser tab can pair one account's queue with another's token.
async function readToken({
  tokens
}: Device): Promise<{ userId: string; token: string } | null> {
  const [userId, token] = (await tokens.read())?.split(' ') ?? [];

  return userId && token ? { userId, token } : null;
}

export async function saveSignIn(
  device: Device,
  { token, user }: SignedIn
): Promise<void> {
  await saveProfile(device, user);
  await device.tokens.write(`${user.id} ${token}`);
}

export async function loadSignIn(device: Device): Promise<SignedIn | null> {
  const saved = await readToken(device);
  // On iOS a token outlives an uninstall; the profile does not.
  const profile =
    saved && (await device.storage.device.get(profileKey(saved.userId)));

  return profile
    ? { token: saved.token, user: userSchema.parse(JSON.parse(profile)) }
    : null;
}

/** Leaves a newer sign-in from another browser tab alone. */
export async function forgetSignIn(
  device: Device,
  token: string
): Promise<void> {
  const saved = await readToken(device);

  if (saved?.token === token) {
    await device.tokens.clear();
    await forgetProfile(device, saved.userId);
  }
}
