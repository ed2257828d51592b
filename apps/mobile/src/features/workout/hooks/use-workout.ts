import {
  activeWorkoutQuery,
  autoClosedQuery,
  editWorkout,
  finishWorkout,
  minimisedWorkoutQuery,
  workoutQuery
} from '@/features/workout/workout.repository';
import { useStore } from '@/providers/account-context';
import { useStoreQuery, useUrgentStoreQuery } from '@/providers/store-query';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';
import type { Workout } from '@ironcue/domain/training/workout';

/** Undefined until read; null if there is none. */
export function useWorkoutInProgress(): Workout | null | undefined {
  return useUrgentStoreQuery(activeWorkoutQuery);
}

export function useMinimisedWorkout(): Workout | null | undefined {
  return useStoreQuery(minimisedWorkoutQuery);
}

export function useWorkout(id: string): Workout | null | undefined {
  return useStoreQuery(workoutQuery(id));
}

export function useAutoClosed(): WorkoutSummary[] {
  return useStoreQuery(autoClosedQuery) ?? [];
}

/** Ends it at its last set. */
export function useFinishWorkout(id: string): () => Promise<void> {
  const store = useStore();

  return () => finishWorkout(store, id);
}

export function useEditWorkout(
  id: string
): (edit: (workout: Workout) => Workout) => Promise<Workout> {
  const store = useStore();

  return edit => editWorkout(store, id, edit);
}
