import type { ReviewedWorkout } from '@ironcue/domain/coaching/client-training';
import type { Workout } from '@ironcue/domain/training/workout';
import type { Performance } from '@ironcue/domain/training/performance';
import { workoutSchema } from '@ironcue/domain/training/workout-schema';
import type { Context } from '@server/context';
import type { LinkedClient } from '@server/features/access/access.types';
import { findGiven } from '@server/features/assignments/assignments.repository';
import { loadExercises } from '@server/features/exercises/exercises.service';
import {
  getRecord,
  listRecords,
  type Filters
} from '@server/features/records/records.service';
import { bestsSeenByTrainer } from '@server/features/reviews/reports.service';
import { loadTotals } from '@server/features/totals/totals.service';
import { withSets } from '@server/features/workouts/workouts.service';
import type { Page, PageQuery } from '@server/lib/cursor';

/** Each can hold a thousand sets. */
const WORKOUTS_A_PAGE = 50;

const sessionSchema = workoutSchema.shape.session;

export async function listWorkouts(
  context: Context,
  client: LinkedClient,
  query: Filters & PageQuery
): Promise<Page<Workout>> {
  const { items, nextCursor } = await listRecords(context, client, 'sessions', {
    ...query,
    state: 'finished',
    limit: Math.min(query.limit, WORKOUTS_A_PAGE)
  });

  return {
    items: await withSets(
      context.db,
      client.userId,
      items.map(item => sessionSchema.parse(item))
    ),
    nextCursor
  };
}

export async function readWorkout(
  context: Context,
  client: LinkedClient,
  id: string
): Promise<ReviewedWorkout> {
  const { db } = context;
  const { userId } = client;
  const session = sessionSchema.parse(
    await getRecord(context, client, 'sessions', id)
  );
  const [[workout], exercises, assignment] = await Promise.all([
    withSets(db, userId, [session]),
    loadExercises(db, { userId }),
    session.assignmentId ? findGiven(db, client, session.assignmentId) : null
  ]);

  return {
    ...workout!,
    assigned: assignment?.workout ?? null,
    bests: await bestsSeenByTrainer(db, client, workout!, exercises)
  };
}

/** Oldest first. */
export async function listPerformances(
  context: Context,
  client: LinkedClient,
  exerciseId: string
): Promise<Performance[]> {
  const { workouts } = await loadTotals(context, client);

  return workouts.flatMap(({ performances }) =>
    performances.filter(performance => performance.exerciseId === exerciseId)
  );
}
