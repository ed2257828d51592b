import { builtInExercises } from '@ironcue/domain/catalogue/catalogue';
import { STAPLES } from '@ironcue/domain/catalogue/staples';
import { groupBy } from '@ironcue/domain/collections';
import type { Equipment, Exercise } from '@ironcue/domain/records/exercise';

const AT_LEAST = 3;

/**
 * The exercises that a model may choose from, few enough for a small context:
 * the common ones, topped up so that each muscle and kind of equipment has some.
 */
export function shortlistFor(equipment: Equipment[]): Exercise[] {
  const fitting = builtInExercises.filter(exercise =>
    equipment.includes(exercise.equipment)
  );
  const staples = STAPLES.flatMap(
    staple => fitting.find(({ id }) => id === staple) ?? []
  );
  const ranked = [...new Set([...staples, ...fitting])];
  const firstOfEach = (trait: 'primaryMuscle' | 'equipment'): Exercise[] =>
    [...groupBy(ranked, exercise => exercise[trait]).values()].flatMap(group =>
      group.slice(0, AT_LEAST)
    );

  return [
    ...new Set([
      ...staples,
      ...firstOfEach('primaryMuscle'),
      ...firstOfEach('equipment')
    ])
  ];
}
