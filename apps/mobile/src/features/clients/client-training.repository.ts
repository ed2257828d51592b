import { clientPath } from '@/features/clients/clients.repository';
import type { ServerQuery } from '@/providers/server-query';
import type { Api } from '@/services/api/api';
import { readAllPages } from '@/services/api/read-all-pages';
import { pageOf } from '@ironcue/domain/api';
import {
  performanceSchema,
  reviewedWorkoutSchema,
  standingSchema,
  type ExerciseStanding,
  type ReviewedWorkout
} from '@ironcue/domain/coaching/client-training';
import { idSchema } from '@ironcue/domain/fields';
import { newestFirst } from '@ironcue/domain/history/body-measures';
import {
  bodyStatSchema,
  type BodyStat
} from '@ironcue/domain/records/body-stat';
import type { Performance } from '@ironcue/domain/training/performance';
import type { Workout } from '@ironcue/domain/training/workout';
import { workoutSchema } from '@ironcue/domain/training/workout-schema';

const WORKOUTS_A_PAGE = 20;
const workoutPageSchema = pageOf(workoutSchema);

export function readClientWorkouts(
  api: Api,
  clientId: string,
  cursor: string | undefined
): Promise<{ items: Workout[]; nextCursor: string | null }> {
  return api.request({
    method: 'GET',
    path: clientPath(clientId, 'workouts'),
    query: { cursor, limit: WORKOUTS_A_PAGE },
    reply: workoutPageSchema
  });
}

export function clientWorkoutsSinceQuery(
  clientId: string,
  from: string
): ServerQuery<Workout[]> {
  return {
    key: ['client', clientId, 'workouts-since', from],
    read: api =>
      readAllPages(api, clientPath(clientId, 'workouts'), workoutSchema, {
        from
      })
  };
}

export function reviewedWorkoutQuery(
  clientId: string,
  sessionId: string
): ServerQuery<ReviewedWorkout> {
  return {
    key: ['client', clientId, 'reviewed-workout', sessionId],
    read: api =>
      api.request({
        method: 'GET',
        path: clientPath(clientId, 'workouts', sessionId),
        reply: reviewedWorkoutSchema
      })
  };
}

export function clientStandingsQuery(
  clientId: string
): ServerQuery<ExerciseStanding[]> {
  return {
    key: ['client', clientId, 'standings'],
    read: api =>
      readAllPages(api, clientPath(clientId, 'standings'), standingSchema)
  };
}

export function clientPerformancesQuery(
  clientId: string,
  exerciseId: string
): ServerQuery<Performance[]> {
  return {
    key: ['client', clientId, 'performances', exerciseId],
    read: api =>
      readAllPages(
        api,
        clientPath(clientId, 'performances', exerciseId),
        performanceSchema
      )
  };
}

export function clientBodyStatsQuery(userId: string): ServerQuery<BodyStat[]> {
  return {
    key: ['client', userId, 'body-stats'],
    read: async api =>
      newestFirst(
        await readAllPages(
          api,
          '/body-stats',
          bodyStatSchema.safeExtend({ id: idSchema }),
          { userId }
        )
      )
  };
}
