import type { TrackingOf } from '@ironcue/domain/training/performance';
import { isInHistory, type Workout } from '@ironcue/domain/training/workout';
import type { Context } from '@server/context';
import { loadExercises } from '@server/features/exercises/exercises.service';
import {
  findCompletedSets,
  findFinishedSessions
} from '@server/features/workouts/workouts.repository';

/**
 * A user's finished workouts with their completed sets, oldest first. With
 * `exerciseId`, only that exercise's sets and the workouts that have any.
 */
export async function loadFinishedWorkouts(
  context: Context,
  userId: string,
  exerciseId?: string
): Promise<{ workouts: Workout[]; trackingOf: TrackingOf }> {
  const { db } = context;
  const [{ trackingOf }, sets] = await Promise.all([
    loadExercises(context, userId),
    findCompletedSets(db, userId, { exerciseId })
  ]);
  const sessions = await findFinishedSessions(
    db,
    userId,
    exerciseId ? [...sets.keys()] : undefined
  );
  const workouts = sessions
    .map(session => ({ session, sets: sets.get(session.id) ?? [] }))
    .filter(isInHistory);

  return { workouts, trackingOf };
}
