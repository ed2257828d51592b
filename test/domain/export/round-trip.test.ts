import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import { writeCsv } from '@ironcue/domain/export/write-csv';
import { proposeMatches } from '@ironcue/domain/import/matching';
import { openLog } from '@ironcue/domain/import/open-log';
import { readLog } from '@ironcue/domain/import/read-log';
import { recordsOf } from '@ironcue/domain/import/records';
import { history } from '@test/domain/export/arbitraries';
import { joined } from '@test/fakes/files';
import { backupOf, bytesOf, restored } from '@test/support/backups';
import { assert, asyncProperty } from 'fast-check';
import { describe, expect, it } from 'vitest';

const RUNS = { seed: 20270109, numRuns: 100 };

function unstamped({ workouts, ...lists }) {
  return {
    workouts: workouts.map(({ session, sets }) => ({ session, sets })),
    ...Object.fromEntries(
      Object.entries(lists).map(([list, records]) => [
        list,
        records.map(({ id, data }) => ({ id, ...data }))
      ])
    )
  };
}

describe('export then import changes nothing', () => {
  it('as JSON', () =>
    assert(
      asyncProperty(history, async lists => {
        expect(unstamped(await restored(await backupOf(lists)))).toEqual(lists);
      }),
      RUNS
    ));

  it('as CSV', () =>
    assert(
      asyncProperty(history, async ({ workouts, exercises }) => {
        const csv = await joined(
          writeCsv([workouts], indexExercises(exercises))
        );
        const reading = await readLog(
          await openLog(bytesOf(csv)),
          {},
          new Date('2026-06-01')
        );
        const back = unstamped(
          await recordsOf(reading, await proposeMatches(reading, []))
        );
        const used = exercises.filter(({ id }) => csv.includes(`"${id}"`));

        expect([...reading.skipped, ...reading.changed]).toEqual([]);
        expect(back.workouts).toEqual(workouts);
        expect(new Set(back.exercises)).toEqual(new Set(used));
      }),
      RUNS
    ));
});
