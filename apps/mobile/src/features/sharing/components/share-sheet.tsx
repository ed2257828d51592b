// PLACEHOLDER
import type { Workout } from '@ironcue/domain/training/workout';

/** Offers the workout to other apps, as a picture or as text. */
export function shareOutside(_: Workout): void {}
