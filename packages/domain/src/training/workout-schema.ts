import { idSchema } from '@ironcue/domain/fields';
import { sessionSchema } from '@ironcue/domain/records/session';
import { setSchema } from '@ironcue/domain/records/set-entry';
import type { Workout } from '@ironcue/domain/training/workout';
import { z } from 'zod';

/** For a workout that is kept or sent whole, apart from its records. */
export const workoutSchema = z.object({
  session: sessionSchema.safeExtend({ id: idSchema }),
  sets: z.array(setSchema.extend({ id: idSchema }))
}) satisfies z.ZodType<Workout>;
