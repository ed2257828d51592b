import {
  indexExercises,
  type ExerciseIndex
} from '@ironcue/domain/catalogue/exercise-index';
import { instructionsOf } from '@ironcue/domain/catalogue/instructions';
import {
  searchExercises,
  type ExerciseSearch
} from '@ironcue/domain/catalogue/search';
import { Refusal } from '@ironcue/domain/problems';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { Context } from '@server/context';
import { findCustomExercises } from '@server/features/exercises/exercises.repository';
import { slicePage, type Page, type PageQuery } from '@server/lib/cursor';

function withInstructions(exercise: Exercise): Exercise {
  return { ...exercise, instructions: instructionsOf(exercise) };
}

/** The catalogue together with the user's own exercises. */
export async function loadExercises(
  { db }: Context,
  userId: string
): Promise<ExerciseIndex> {
  return indexExercises(await findCustomExercises(db, userId));
}

export async function getExercise(
  context: Context,
  userId: string,
  id: string
): Promise<Exercise> {
  const exercise = (await loadExercises(context, userId)).get(id);

  if (!exercise) {
    throw new Refusal('not_found');
  }

  return withInstructions(exercise);
}

export async function listExercises(
  context: Context,
  userId: string,
  search: ExerciseSearch & PageQuery
): Promise<Page<Exercise>> {
  const { all } = await loadExercises(context, userId);
  const { items, nextCursor } = slicePage(searchExercises(all, search), search);

  return { items: items.map(withInstructions), nextCursor };
}
