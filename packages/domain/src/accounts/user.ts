import { idSchema, instantSchema, text } from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import { because } from '@ironcue/domain/problems';
import { UNITS } from '@ironcue/domain/units';
import { z } from 'zod';

export const ROLES = ['lifter', 'client', 'trainer'] as const;

/** Stands for a deleted trainer in what their clients keep, and for the sender of an unlinking's notice. */
export const DELETED_USER_ID = '00000000-0000-0000-0000-000000000000';

const switchesSchema = z.object({
  allowLive: z.boolean(),
  shareHistory: z.boolean(),
  shareBodyStats: z.boolean(),
  shareByDefault: z.boolean()
});

/** Devices read their saved profile with it, so a new field needs a default. */
export const userSchema = switchesSchema.extend({
  id: idSchema,
  email: z.string(),
  emailConfirmed: z.boolean(),
  role: z.enum(ROLES),
  /** Both null until first run is done. */
  displayName: z.string().nullable(),
  username: z.string().nullable(),
  units: z.enum(UNITS),
  timeZone: z.string(),
  trainerId: idSchema.nullable(),
  createdAt: instantSchema
});

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const profileSchema = switchesSchema.extend({
  role: z.enum(ROLES).exclude(['client']),
  displayName: text(LIMITS.displayName, 'display_name').min(
    1,
    because('display_name')
  ),
  username: z
    .string()
    .trim()
    .toLowerCase()
    .min(LIMITS.username.min, because('bad_username'))
    .max(LIMITS.username.max, because('bad_username'))
    .regex(/^[\w.-]*$/, because('bad_username')),
  units: z.enum(UNITS),
  timeZone: z.string().max(64).refine(isTimeZone, because('bad_time_zone'))
});

export type User = z.output<typeof userSchema>;
export type Profile = z.output<typeof profileSchema>;
