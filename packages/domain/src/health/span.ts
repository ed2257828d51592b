/** Instants in UTC. */
export interface Span {
  startedAt: string;
  endedAt: string;
}

/** Two recordings are of one workout if they share over half of the longer. */
export function isSameWorkout(a: Span, b: Span): boolean {
  const [aStart, aEnd] = [Date.parse(a.startedAt), Date.parse(a.endedAt)];
  const [bStart, bEnd] = [Date.parse(b.startedAt), Date.parse(b.endedAt)];
  const shared = Math.min(aEnd, bEnd) - Math.max(aStart, bStart);

  return shared * 2 > Math.max(aEnd - aStart, bEnd - bStart);
}
