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
import type { Executor } from '@server/db/prepared';
import type { Scope } from '@server/features/access/access.types';
import { findCustomExercises } from '@server/features/exercises/exercises.repository';
import { slicePage, type Page, type PageQuery } from '@server/lib/cursor';

function withInstructions(exercise: Exercise): Exercise {
  return { ...exercise, instructions: instructionsOf(exercise) };
}

/** The catalogue together with the custom exercises in scope. */
export async function loadExercises(
  db: Executor,
  scope: Scope
): Promise<ExerciseIndex> {
  return indexExercises(await findCustomExercises(db, scope));
}

export async function getExercise(
  { db }: Context,
  scope: Scope,
  id: string
): Promise<Exercise> {
  const exercise = (await loadExercises(db, scope)).get(id);

  if (!exercise) {
    throw new Refusal('not_found');
  }

  return withInstructions(exercise);
}

export async function listExercises(
  { db }: Context,
  scope: Scope,
  search: ExerciseSearch & PageQuery
): Promise<Page<Exercise>> {
  const { all } = await loadExercises(db, scope);
  const { items, nextCursor } = slicePage(searchExercises(all, search), search);

  return { items: items.map(withInstructions), nextCursor };
}
