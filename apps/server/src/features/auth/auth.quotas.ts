import type { Quota } from '@server/features/rate-limits/rate-limits.service';
import { networkOf } from '@server/lib/network';

// A network address may be a whole gym. An account's ceiling is far above one
// address's share, so that a stranger cannot easily lock its owner out.

function accountQuotas(name: string, email: string, address: string): Quota[] {
  return [
    { name, of: [email, networkOf(address)], perHour: 10 },
    { name, of: [email], perHour: 100 },
    { name, of: [networkOf(address)], perHour: 500 }
  ];
}

export function signUpQuotas(address: string): Quota[] {
  return [{ name: 'sign-up', of: [networkOf(address)], perHour: 100 }];
}

/** Wrong passwords and wrong codes, on whichever route. */
export function guessQuotas(email: string, address: string): Quota[] {
  return accountQuotas('guess', email, address);
}

export function mailQuotas(email: string, address: string): Quota[] {
  return accountQuotas('mail', email, address);
}

/**
 * Each new address gets a mail, and a refusal says that one is taken. It counts
 * as a sign-up too, or each new account would bring ten more tries.
 */
export function emailChangeQuotas(userId: string, address: string): Quota[] {
  return [
    { name: 'email-change', of: [userId], perHour: 10 },
    ...signUpQuotas(address)
  ];
}
