import type { Services } from '@/services/services';
import type { SignedIn } from '@ironcue/domain/accounts/credentials';
import {
  logOwnerSchema,
  type LogOwner
} from '@ironcue/domain/accounts/lost-account';
import { userSchema, type User } from '@ironcue/domain/accounts/user';

type Device = Pick<Services, 'storage' | 'tokens'>;

const PROFILE_KEYS = 'profile:';

function profileKey(userId: string): string {
  return PROFILE_KEYS + userId;
}

/** Lets the app open without a network. After a sign-out, it says whose log is here. */
export function saveProfile({ storage }: Device, user: User): Promise<void> {
  return storage.device.set(profileKey(user.id), JSON.stringify(user));
}

export async function listLogOwners({ storage }: Device): Promise<LogOwner[]> {
  const keys = await storage.device.keys(PROFILE_KEYS);
  const profiles = await Promise.all(keys.map(key => storage.device.get(key)));

  return profiles.flatMap(profile =>
    profile ? logOwnerSchema.parse(JSON.parse(profile)) : []
  );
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
  }
}
