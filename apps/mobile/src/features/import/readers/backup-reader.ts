import type { Destination, Reader } from '@/features/import/import.types';
import {
  arrivalsOf,
  trainingArrivals
} from '@/features/import/readers/arrivals';
import { openBackup } from '@ironcue/domain/export/open-backup';
import { restoreBackup } from '@ironcue/domain/export/restore';
import type { Pace } from '@ironcue/domain/import/reading.types';

export async function openBackupReader(
  bytes: Uint8Array,
  { store, userId }: Destination,
  pace?: Pace
): Promise<Reader> {
  const backup = await openBackup(bytes, pace);

  return {
    questions: [],
    async read() {
      const training = (await store.workouts.active()) !== null;
      const restored = restoreBackup(backup, { userId, training });
      const { workouts } = restored;
      const dates = workouts.map(({ session }) => session.localDate).sort();

      return {
        source: 'Ironcue',
        totals: {
          workouts: workouts.length,
          sets: workouts.reduce((sum, { sets }) => sum + sets.length, 0),
          firstDate: dates[0] ?? null,
          lastDate: dates.at(-1) ?? null
        },
        skipped: backup.skipped,
        changed: [],
        matches: [],
        arrivals: async () =>
          trainingArrivals(restored).concat(
            arrivalsOf('templates', restored.templates),
            arrivalsOf('programmes', restored.programmes),
            arrivalsOf('body-stats', restored.bodyStats),
            arrivalsOf('heart-rate-chunks', restored.heartRateChunks)
          )
      };
    }
  };
}
