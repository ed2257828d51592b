import { groupBy } from '@ironcue/domain/collections';
import type { Span } from '@ironcue/domain/health/span';
import type { Sample } from '@ironcue/domain/heart-rate/chunk';
import type { SessionData } from '@ironcue/domain/records/session';
import {
  endOf,
  isInHistory,
  type Workout
} from '@ironcue/domain/training/workout';

/** A workout that changed since the health store last heard of it. */
export interface HealthNote {
  sessionId: string;
  finishedHere: boolean;
  /** Counts up, which tells a note from the same one made again. */
  changes: number;
}

/** What a health store gets of a workout. Neither store takes sets. */
export interface OutgoingWorkout extends Span {
  sessionId: string;
  name: string;
  samples: Sample[];
}

// HealthKit's library takes one call for each reading.
const READING_STEP_MS = 5000;
// Health Connect refuses a session that ends as it starts.
const SHORTEST_MS = 1000;

/** An imported or external workout came from an app that told the store itself. */
export function isWritable(session: SessionData | null | undefined): boolean {
  return session?.state === 'finished' && session.origin === 'logged';
}

/** The first reading of each step, except where that would lose the maximum. */
function thinned(samples: Sample[]): Sample[] {
  const peak = samples.reduce((most, { bpm }) => Math.max(most, bpm), 0);
  const steps = groupBy(samples, ({ t }) => Math.floor(t / READING_STEP_MS));

  return [...steps.values()].map(
    step => step.find(({ bpm }) => bpm === peak) ?? step[0]!
  );
}

/** Null for a workout that does not belong in a health store. */
export function outgoingWorkout(
  workout: Workout | null,
  samples: Sample[]
): OutgoingWorkout | null {
  if (!workout || !isWritable(workout.session) || !isInHistory(workout)) {
    return null;
  }

  const { id, name, startedAt } = workout.session;
  const start = Date.parse(startedAt);
  const end = Math.max(Date.parse(endOf(workout)), start + SHORTEST_MS);

  return {
    sessionId: id,
    name,
    startedAt,
    endedAt: new Date(end).toISOString(),
    // The stores' time ranges leave out their last instant.
    samples: thinned(samples.filter(({ t }) => t >= start && t < end))
  };
}
