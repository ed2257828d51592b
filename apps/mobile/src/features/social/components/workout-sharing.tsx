// PLACEHOLDER
import type { Workout } from '@ironcue/domain/training/workout';
import type { ReactNode } from 'react';

export function WorkoutSharing(_: { workout: Workout }): ReactNode {
  return null;
}
