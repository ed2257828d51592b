import { BUCKETS, bucketOf } from '@/db/bundle';
import type { IndexValues } from '@/db/history/index-values';
import { byName, type Line } from '@/db/history/lines';
import {
  unpack,
  type PackedPerformance
} from '@/db/history/packed-performance';
import type { Digest } from '@/db/history/shelves';
import type { Tracking } from '@ironcue/domain/records/exercise';
import { standingOf, type Standing } from '@ironcue/domain/training/standing';

// In buckets, so that logging parses few besides its own and the library reads few keys.
const TABLES = 'standings/';

export function standingsTableOf(exerciseId: string): string {
  return TABLES + bucketOf(exerciseId);
}

export function standingFrom(
  exerciseId: string,
  { count, notable }: Digest,
  tracking: Tracking
): Standing | null {
  const standing = standingOf(
    unpack(exerciseId, notable as PackedPerformance[]),
    tracking
  );

  return standing && { ...standing, sessions: count };
}

export async function readStanding(
  index: IndexValues,
  exerciseId: string
): Promise<Standing | undefined> {
  const lines = await index.read<Line<Standing>[]>(
    standingsTableOf(exerciseId)
  );

  return lines?.find(([id]) => id === exerciseId)?.[1];
}

export async function readStandings(
  index: IndexValues
): Promise<Map<string, Standing>> {
  const tables = await Promise.all(
    Array.from({ length: BUCKETS }, (_, bucket) =>
      index.read<Line<Standing>[]>(TABLES + bucket)
    )
  );

  return new Map(tables.flatMap(lines => lines ?? []).sort(byName));
}
