import type { Destination, Reader } from '@/features/import/import.types';
import {
  earlierMatches,
  readOverlap,
  readOwnExercises,
  withEarlierChoices
} from '@/features/import/matches.repository';
import { partOf } from '@/features/import/pace.utils';
import { trainingArrivals } from '@/features/import/readers/arrivals';
import { alignedWith } from '@ironcue/domain/import/alignment';
import { proposeMatches } from '@ironcue/domain/import/matching';
import { openLog } from '@ironcue/domain/import/open-log';
import { readLog } from '@ironcue/domain/import/read-log';
import type { Pace } from '@ironcue/domain/import/reading.types';
import { recordsOf } from '@ironcue/domain/import/records';
import type { Workout } from '@ironcue/domain/training/workout';

export async function openLogReader(
  bytes: Uint8Array,
  { store, clock }: Destination,
  opening?: Pace
): Promise<Reader> {
  const log = await openLog(bytes, opening);

  return {
    questions: log.questions,
    async read(answers, pace) {
      const reading = await readLog(
        log,
        answers,
        clock.now(),
        partOf(pace, 0, 0.7)
      );
      const proposals = await proposeMatches(
        reading,
        await readOwnExercises(store),
        partOf(pace, 0.7, 1)
      );
      const ids = new Map(
        proposals.map(({ logged, match, custom }) => [
          logged.key,
          (match ?? custom).id
        ])
      );
      const overlap = await readOverlap(store, reading.workouts);
      const workouts: Workout[] = [];

      for (const read of reading.workouts) {
        const stored = overlap.get(read.session.id);

        // Ironcue's own CSV states its ids.
        workouts.push(
          stored && reading.source !== 'Ironcue'
            ? alignedWith(stored, read, key => ids.get(key))
            : read
        );
        await pace?.(1);
      }

      const matches = await withEarlierChoices(
        store,
        proposals,
        await earlierMatches(workouts, overlap, pace)
      );

      return {
        source: reading.source,
        totals: reading.totals,
        skipped: reading.skipped,
        changed: reading.changed,
        // Names without a match are the ones worth a look.
        matches: matches.sort((a, b) => Number(!b.match) - Number(!a.match)),
        arrivals: async (chosen, building) =>
          trainingArrivals(
            await recordsOf({ ...reading, workouts }, chosen, building)
          )
      };
    }
  };
}
