import type { WorkoutSummary } from '@ironcue/domain/training/summary';

/** Instants in UTC. */
export interface Span {
  startedAt: string;
  endedAt: string;
}

export function spanOf({ startedAt, durationSeconds }: WorkoutSummary): Span {
  const end = new Date(Date.parse(startedAt) + durationSeconds * 1000);

  return { startedAt, endedAt: end.toISOString() };
}

/** Two recordings are of one workout if they share over half of the longer. */
export function isSameWorkout(a: Span, b: Span): boolean {
  const [aStart, aEnd] = [Date.parse(a.startedAt), Date.parse(a.endedAt)];
  const [bStart, bEnd] = [Date.parse(b.startedAt), Date.parse(b.endedAt)];
  const shared = Math.min(aEnd, bEnd) - Math.max(aStart, bStart);

  return shared * 2 > Math.max(aEnd - aStart, bEnd - bStart);
}
