import {
  clientBodyStatsQuery,
  clientPerformancesQuery,
  clientStandingsQuery,
  clientWorkoutsSinceQuery,
  readClientWorkouts,
  reviewedWorkoutQuery
} from '@/features/clients/client-training.repository';
import { useAccount } from '@/providers/account-context';
import { serverKey, useServerQuery } from '@/providers/server-query';
import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import type { ClientDetail } from '@ironcue/domain/coaching/client';
import type {
  ExerciseStanding,
  ReviewedWorkout
} from '@ironcue/domain/coaching/client-training';
import type { BodyStat } from '@ironcue/domain/records/body-stat';
import type { Performance } from '@ironcue/domain/training/performance';
import {
  summarise,
  type WorkoutSummary
} from '@ironcue/domain/training/summary';
import type { Workout } from '@ironcue/domain/training/workout';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult
} from '@tanstack/react-query';

/** Newest first, a page at a time. */
export function useClientSessions(
  client: ClientDetail
): UseInfiniteQueryResult<WorkoutSummary[]> {
  const { api } = useAccount();
  const { trackingOf } = indexExercises(client.exercises);

  return useInfiniteQuery({
    queryKey: serverKey('client', client.id, 'workout-pages'),
    queryFn: ({ pageParam }) => readClientWorkouts(api, client.id, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) =>
      pages.flatMap(({ items }) =>
        items.map(workout => summarise(workout, trackingOf))
      )
  });
}

export function useReviewedWorkout(
  clientId: string,
  sessionId: string
): UseQueryResult<ReviewedWorkout> {
  return useServerQuery(reviewedWorkoutQuery(clientId, sessionId));
}

export function useClientWorkoutsSince(
  clientId: string,
  from: string
): UseQueryResult<Workout[]> {
  return useServerQuery(clientWorkoutsSinceQuery(clientId, from));
}

export function useClientStandings(
  clientId: string
): UseQueryResult<ExerciseStanding[]> {
  return useServerQuery(clientStandingsQuery(clientId));
}

export function useClientPerformances(
  clientId: string,
  exerciseId: string
): UseQueryResult<Performance[]> {
  return useServerQuery(clientPerformancesQuery(clientId, exerciseId));
}

export function useClientBodyStats(
  clientId: string
): UseQueryResult<BodyStat[]> {
  return useServerQuery(clientBodyStatsQuery(clientId));
}
