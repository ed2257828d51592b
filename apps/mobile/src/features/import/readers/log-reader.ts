import type { Destination, Reader } from '@/features/import/import.types';
import {
  readOwnExercises,
  withEarlierChoices
} from '@/features/import/matches.repository';
import { partOf } from '@/features/import/pace.utils';
import { trainingArrivals } from '@/features/import/readers/arrivals';
import { proposeMatches } from '@ironcue/domain/import/matching';
import { openLog } from '@ironcue/domain/import/open-log';
import { readLog } from '@ironcue/domain/import/read-log';
import type { Pace } from '@ironcue/domain/import/reading.types';
import { recordsOf } from '@ironcue/domain/import/records';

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
      const matches = await withEarlierChoices(
        store,
        proposals,
        reading.workouts
      );

      return {
        source: reading.source,
        totals: reading.totals,
        skipped: reading.skipped,
        changed: reading.changed,
        // Names without a match are the ones worth a look.
        matches: matches.sort((a, b) => Number(!b.match) - Number(!a.match)),
        arrivals: async (chosen, building) =>
          trainingArrivals(await recordsOf(reading, chosen, building))
      };
    }
  };
}
