import type { Exercise, ExerciseData } from '@ironcue/domain/records/exercise';
import type { Executor } from '@server/db/prepared';
import { assignments } from '@server/db/schema/assignments';
import { exercises } from '@server/db/schema/exercises';
import { sets } from '@server/db/schema/sets';
import { templates } from '@server/db/schema/templates';
import type { Scope } from '@server/features/access/access.types';
import { inScope } from '@server/features/access/visibility.repository';
import { dataOf, valueOf } from '@server/features/records/tables.repository';
import { sql } from 'drizzle-orm';

export async function findCustomExercises(
  db: Executor,
  scope: Scope
): Promise<(Exercise & { updatedAt: string })[]> {
  const rows = await db
    .select({
      id: exercises.id,
      updatedAt: valueOf(exercises.updatedAt),
      data: dataOf<ExerciseData>(exercises)
    })
    .from(exercises)
    .where(inScope('exercises', scope))
    .orderBy(exercises.id);

  return rows.map(({ data, ...row }) => ({
    ...row,
    ...data,
    ownerId: scope.userId
  }));
}

/** Those of `ids` that one of the user's sets, templates or assignments names. */
export async function findUsedExerciseIds(
  db: Executor,
  userId: string,
  ids: string[]
): Promise<Set<string>> {
  const naming = sql`jsonb_build_array(jsonb_build_object('exerciseId', wanted.id))`;
  const { rows } = await db.execute<{ id: string }>(sql`
    select wanted.id from unnest(${sql.param(ids)}::text[]) wanted (id)
    where exists (
      select from ${sets}
      where ${sets.userId} = ${userId} and ${sets.exerciseId} = wanted.id
    ) or exists (
      select from ${templates}
      where ${templates.userId} = ${userId}
        and ${templates.items} @> ${naming}
    ) or exists (
      select from ${assignments}
      where ${assignments.userId} = ${userId}
        and ${assignments.workout} -> 'items' @> ${naming}
    )`);

  return new Set(rows.map(({ id }) => id));
}
