import type { Exercise, ExerciseData } from '@ironcue/domain/records/exercise';
import type { Executor } from '@server/db/prepared';
import { exercises } from '@server/db/schema/exercises';
import { sets } from '@server/db/schema/sets';
import { templates } from '@server/db/schema/templates';
import { dataOf, valueOf } from '@server/features/records/tables.repository';
import { eq, sql } from 'drizzle-orm';

export async function findCustomExercises(
  db: Executor,
  userId: string
): Promise<(Exercise & { updatedAt: string })[]> {
  const rows = await db
    .select({
      id: exercises.id,
      updatedAt: valueOf(exercises.updatedAt),
      data: dataOf<ExerciseData>(exercises)
    })
    .from(exercises)
    .where(eq(exercises.userId, userId))
    .orderBy(exercises.id);

  return rows.map(({ data, ...row }) => ({ ...row, ...data, ownerId: userId }));
}

/** Those of `ids` that one of the user's sets or templates names. */
export async function findUsedExerciseIds(
  db: Executor,
  userId: string,
  ids: string[]
): Promise<Set<string>> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select wanted.id from unnest(${sql.param(ids)}::text[]) wanted (id)
    where exists (
      select from ${sets}
      where ${sets.userId} = ${userId} and ${sets.exerciseId} = wanted.id
    ) or exists (
      select from ${templates}
      where ${templates.userId} = ${userId}
        and ${templates.items} @> jsonb_build_array(jsonb_build_object('exerciseId', wanted.id))
    )`);

  return new Set(rows.map(({ id }) => id));
}
