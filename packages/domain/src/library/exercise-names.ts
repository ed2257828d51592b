import { wordsOf } from '@ironcue/domain/catalogue/words';
import { Refusal } from '@ironcue/domain/problems';
import type { Exercise } from '@ironcue/domain/records/exercise';

// Unlike in search, word order counts: a high-to-low fly is no low-to-high fly.
function spellingOf(name: string): string {
  return wordsOf(name).join('') || name;
}

/**
 * Refuses a name that another exercise has. An exercise may keep its own, since
 * a new built-in one or an offline device can come to share it.
 */
export function checkNameIsFree(
  { id, name }: Pick<Exercise, 'id' | 'name'>,
  exercises: Exercise[]
): void {
  const spelling = spellingOf(name);
  const holders = exercises.filter(
    other => spellingOf(other.name) === spelling
  );

  if (holders.length > 0 && !holders.some(holder => holder.id === id)) {
    const archived = holders.every(holder => holder.archived);

    throw new Refusal(
      archived ? 'exercise_name_archived' : 'exercise_name_taken',
      'name'
    );
  }
}
