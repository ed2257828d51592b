import { achievementsQuery } from '@/features/progress/progress.repository';
import { shiftDate } from '@ironcue/domain/dates';
import { externalSession } from '@ironcue/domain/health/external';
import { strong } from '@test/domain/import/logs';
import { fileOf, openImporter } from '@test/mobile/features/import/support';
import { aWorkout } from '@test/support/records';
import { it } from '@test/support/sync';
import { arrivalsFor } from '@test/support/training-logs';
import { expect } from 'vitest';

function recording(activity, start, end) {
  const [startedAt, endedAt] = [start, end].map(time =>
    new Date(time).toISOString()
  );

  return {
    session: externalSession({ own: false, activity, startedAt, endedAt }),
    sets: []
  };
}

it.for([
  ['1h 5m', '2025-03-03T19:04'],
  ['2d 1h', '2025-03-05T19:00']
])(
  'shows a file’s workout of %s in place of the health store’s copy, until it is undone',
  async ([duration, end], { server, lifter }) => {
    const { store, flow, step } = await openImporter(server, lifter);
    const names = async () =>
      (await store.history.month('2025-03')).map(({ name }) => name);

    await store.bulk.add(
      arrivalsFor(
        recording('Running', '2025-03-03T17:30', '2025-03-03T18:05'),
        recording('Strength', '2025-03-03T18:00:20', end)
      )
    );
    await flow.open(
      fileOf(strong({ date: '2025-03-03 18:00', duration }).join('\n'))
    );
    await flow.answer(step().file, { weightUnit: 'kg' });
    await flow.confirm(step().preview);
    expect(await names()).toEqual(['Running', 'Legs']);

    await flow.undo(step().past);
    expect(await names()).toEqual(['Running', 'Strength']);
  }
);

it('credits old achievements to the old workouts, so that the next one announces none', async ({
  server,
  lifter
}) => {
  const { store, importLog, syncOnce } = await openImporter(server, lifter);
  const next = aWorkout([{ exerciseId: 'squat', weight: 100, reps: 5 }], {
    state: 'finished'
  });

  await importLog(
    Array.from({ length: 30 }, (_, day) => [
      shiftDate('2024-01-01', day),
      'Squat (Barbell)',
      140,
      5
    ])
  );
  await store.workouts.create(next);
  await syncOnce();

  const unlockers = (await achievementsQuery.read(store)).flatMap(
    ({ unlockedBy }) => unlockedBy?.sessionId ?? []
  );

  expect(await store.history.performances('squat')).toHaveLength(31);
  expect(unlockers.length).toBeGreaterThan(3);
  expect(unlockers).not.toContain(next.session.id);
  expect(await store.notifications.unread()).toBe(0);
});
