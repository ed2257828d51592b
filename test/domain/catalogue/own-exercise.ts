import type { Exercise } from '@ironcue/domain/records/exercise';
import { exerciseSchema } from '@ironcue/domain/records/exercise';

export function ownExercise(
  name: string,
  fields: Partial<Exercise> = {}
): Exercise {
  return {
    ...exerciseSchema.parse({
      name,
      primaryMuscle: 'chest',
      equipment: 'other'
    }),
    id: `own-${name}`,
    ownerId: 'lifter',
    ...fields
  };
}
