import type { Quota } from '@server/features/rate-limits/rate-limits.service';

/** Wrong codes, and taken ones: that refusal shows a code to exist as well. */
export function inviteQuotas(userId: string): Quota[] {
  return [{ name: 'invite', of: [userId], perHour: 10 }];
}
