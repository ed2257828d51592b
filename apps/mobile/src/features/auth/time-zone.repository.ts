import type { LocalStore, LocalValue } from '@/db/store.types';
import { updateProfile } from '@/features/auth/auth.repository';
import { ApiError, type Api } from '@/services/api/api';
import { z } from 'zod';

export const REPORTED_ZONE: LocalValue<string> = {
  key: 'reported-time-zone',
  schema: z.string(),
  // Privacy browsers claim UTC wherever they are, so it is no news at first.
  initial: 'UTC'
};

/**
 * Tells the server when this device's zone is not the one that it last
 * reported. Comparing with the profile would let a device left at home undo
 * the report of one that travels.
 */
export async function reportTimeZone(
  api: Api,
  { local }: LocalStore,
  timeZone: string | null
): Promise<void> {
  if (!timeZone || timeZone === (await local.get(REPORTED_ZONE))) {
    return;
  }

  await updateProfile(api, { timeZone }).catch((error: unknown) => {
    // A zone that the server does not know would only be refused again.
    if (!(error instanceof ApiError && error.status === 422)) {
      throw error;
    }
  });
  await local.set(REPORTED_ZONE, timeZone);
}
