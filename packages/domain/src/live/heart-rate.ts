/** A monitor reports about once a second, so this long a silence means that it has stopped. */
export const STALE_MS = 10_000;
const TRACE_MS = 10 * 60_000;

export interface Reading {
  id: string;
  atMs: number;
  bpm: number;
}

export interface HeartRate {
  /** The last ten minutes, oldest first. One a second, however many are sent. */
  trace: Reading[];
  latest: Reading;
  count: number;
  total: number;
  max: number;
}

function secondOf({ atMs }: Reading): number {
  return Math.floor(atMs / 1000);
}

export function withReading(
  heartRate: HeartRate | null,
  reading: Reading
): HeartRate {
  const { trace = [], count = 0, total = 0, max = 0 } = heartRate ?? {};

  if (
    heartRate &&
    (reading.atMs < heartRate.latest.atMs ||
      trace.some(({ id }) => id === reading.id))
  ) {
    return heartRate;
  }

  return {
    trace: [
      ...trace.filter(
        held =>
          reading.atMs - held.atMs <= TRACE_MS &&
          secondOf(held) < secondOf(reading)
      ),
      reading
    ],
    latest: reading,
    count: count + 1,
    total: total + reading.bpm,
    max: Math.max(max, reading.bpm)
  };
}

export function isCurrent({ latest }: HeartRate, now: Date): boolean {
  return now.getTime() - latest.atMs < STALE_MS;
}

export function averageOf({ total, count }: HeartRate): number {
  return Math.round(total / count);
}
