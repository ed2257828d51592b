import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import { templateSchema } from '@ironcue/domain/records/template';

export const { get: exerciseOf, trackingOf } = indexExercises([]);

/** Each item is 3 × 5 of Squat unless told otherwise. */
export function aTemplate(...items: object[]) {
  return templateSchema.parse({
    name: 'Lower',
    items: items.map((fields, order) => ({
      exerciseId: 'squat',
      order,
      targetSets: 3,
      targetReps: 5,
      ...fields
    }))
  });
}

export function anItem(fields = {}) {
  return aTemplate(fields).items[0];
}
