import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode an accented letter, hence NFKC.

/** Argon2id with the library's costs: 19 MiB, two passes. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'));
}

/** Takes as long with no stored hash, so timing gives no account away. */
export function matchesHash(
  secret: string,
  stored: string | undefined
): Promise<boolean> {
  return stored
    ? verify(stored, secret.normalize('NFKC'))
    : hashSecret(secret).then(() => false);
}
