import { userSchema } from '@ironcue/domain/accounts/user';
import { z } from 'zod';

/** Whose log a device holds. Any release's saved profile has these. */
export const logOwnerSchema = userSchema.pick({
  id: true,
  email: true,
  createdAt: true
});

export const lostAccountSchema = z.object({ lost: z.boolean() });

export type LogOwner = z.output<typeof logOwnerSchema>;

/** Whether `user` has the address of `earlier`, and signed up after it. */
export function succeeds(user: LogOwner, earlier: LogOwner): boolean {
  return user.email === earlier.email && user.createdAt > earlier.createdAt;
}
