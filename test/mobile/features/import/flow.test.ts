import { rememberChoice } from '@/features/import/matches.repository';
import { PAST_IMPORTS } from '@/features/import/past-imports';
import '@/locales/i18n';
import { shiftDate } from '@ironcue/domain/dates';
import { LIMITS } from '@ironcue/domain/limits';
import { heaviest, unsentOf } from '@test/mobile/db/support';
import { fileOf, openImporter } from '@test/mobile/features/import/support';
import { aWorkout } from '@test/support/records';
import { it } from '@test/support/sync';
import { strongLog, THREE_DAYS } from '@test/support/training-logs';
import { expect, vi } from 'vitest';

it('asks for the unit, then previews without storing anything', async ({
  server,
  lifter
}) => {
  const { flow, step, store } = await openImporter(server, lifter);

  await flow.open(fileOf(strongLog(THREE_DAYS)));
  expect(step().answers).toEqual({});
  expect(step().file.questions).toMatchObject([{ about: 'weightUnit' }]);

  await flow.answer(step().file, { weightUnit: 'kg' });
  expect(step().preview).toMatchObject({
    source: 'Strong',
    fresh: { sessions: 3, sets: 6, exercises: 1 },
    skipped: [{ line: 5 }]
  });
  expect(await unsentOf(store)).toEqual([]);
});

it('refuses a file with the cause, and a large one unread', async ({
  server,
  lifter
}) => {
  const { flow, step } = await openImporter(server, lifter);
  const read = vi.fn();

  await flow.open({ name: 'a.csv', size: LIMITS.csvImportBytes + 1, read });
  expect(step().failure.cause).toMatch('larger than 25 MB');
  expect(read).not.toHaveBeenCalled();

  await flow.open(fileOf('Item,Price\nMilk,2'));
  expect(step().failure.cause).toMatch('isn’t a training log');

  await flow.open(fileOf('{"a":1}', 'a.json'));
  expect(step().failure.cause).toMatch('Ironcue');
});

it('drops a file whose reading was cancelled', async ({ server, lifter }) => {
  const { flow, step } = await openImporter(server, lifter);
  const opening = flow.open(fileOf(strongLog(THREE_DAYS)));

  flow.show({ name: 'choosing' });
  await opening;

  expect(step()).toEqual({ name: 'choosing' });
});

it('completes an import that a full device stopped, as one thing to undo', async ({
  server,
  lifter
}) => {
  const { flow, step, store, storage, preview, importLog } = await openImporter(
    server,
    lifter
  );
  const rows = Array.from({ length: 60 }, (_, day) => [
    shiftDate('2024-01-01', day),
    'Squat (Barbell)',
    100,
    5
  ]);
  const ready = await preview(rows);

  storage.failAt(100);
  await flow.confirm(ready);
  expect(step().failure.cause).toMatch('Free some space');

  storage.mend();

  const { past, added } = await importLog(rows);

  expect(added.sessions).toBe(20);
  expect(await store.local.get(PAST_IMPORTS)).toMatchObject([
    { workouts: 60, state: 'added' }
  ]);

  await flow.undo(past);
  expect(await store.history.months()).toEqual([]);
  expect(await store.local.get(PAST_IMPORTS)).toEqual([]);
});

it('keeps a custom exercise that has been logged since', async ({
  server,
  lifter
}) => {
  const { flow, step, store, importLog } = await openImporter(server, lifter);
  const { past } = await importLog();
  const [{ id }] = store.customExercises();

  await store.workouts.create(aWorkout([{ exerciseId: id }]));
  await flow.undo(past);

  expect(step().kept).toEqual({ exercises: 1 });
  expect(store.customExercises()).toMatchObject([{ archived: false }]);
});

it('follows an earlier choice of exercise on another device', async ({
  server,
  lifter
}) => {
  const phone = await openImporter(server, lifter);
  const tablet = await openImporter(server, lifter);
  const [{ logged }] = (await phone.preview()).matches;

  await rememberChoice(phone.store, logged.key, 'deadlift');
  await phone.importLog();
  await phone.syncOnce();
  await tablet.syncOnce();

  const { added } = await tablet.importLog([
    ...THREE_DAYS,
    ['2025-03-10', 'Garage Heave', 50, 8]
  ]);

  expect(added).toEqual({ sessions: 1, sets: 1 });
  expect(await heaviest(tablet.store, 'deadlift')).toBe(50);
});

it('adds only the exercise that a later export has gained mid-workout', async ({
  server,
  lifter
}) => {
  const { store, importLog } = await openImporter(server, lifter);

  await importLog();

  const { added } = await importLog(
    THREE_DAYS.toSpliced(1, 0, ['2025-03-03', 'Deadlift (Barbell)', 180, 2])
  );

  expect(added).toEqual({ sets: 1 });
  expect(await heaviest(store, 'deadlift')).toBe(180);
});
