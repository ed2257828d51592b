import type { Workout } from '@ironcue/domain/training/workout';
import { createContext, use } from 'react';

/** Takes a changed set to the rows and totals without drawing the screen around them. */
export const ShownWorkoutContext = createContext<Workout | null>(null);

export function useShownWorkout(): Workout {
  return use(ShownWorkoutContext)!;
}
