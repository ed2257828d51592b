import { idSchema } from '@ironcue/domain/fields';
import { sessionSchema } from '@ironcue/domain/records/session';
import { setSchema } from '@ironcue/domain/records/set-entry';
import { z } from 'zod';

/** For a copy of a workout that is kept apart from its records. */
export const workoutSchema = z.object({
  session: sessionSchema.safeExtend({ id: idSchema }),
  sets: z.array(setSchema.extend({ id: idSchema }))
});
