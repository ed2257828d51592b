import { pastImportsQuery } from '@/features/import/past-imports';
import { shiftDate } from '@ironcue/domain/dates';
import { editSession, heaviest, started } from '@test/mobile/db/support';
import { openImporter } from '@test/mobile/features/import/support';
import { inDays, link, logWorkout } from '@test/support/coaching';
import { createLifter, it } from '@test/support/sync';
import { THREE_DAYS } from '@test/support/training-logs';
import { expect, vi } from 'vitest';

async function inTurn(...devices) {
  for (const device of devices) {
    await device.syncOnce();
  }
}

const march = ({ store }) => store.history.month('2025-03');

it('adds nothing, and undoes no edit, when a device that has not synced imports the same file', async ({
  server,
  lifter
}) => {
  const phone = await openImporter(server, lifter);
  const tablet = await openImporter(server, lifter);

  await phone.importLog();

  const [first, second] = await march(phone);

  await editSession(phone.store, first.sessionId, { name: 'Mine' });
  await phone.store.workouts.remove(second.sessionId);
  await tablet.importLog();
  await inTurn(phone, tablet, phone);

  expect(await march(tablet)).toMatchObject([{ name: 'Mine' }, {}]);
  expect(await march(phone)).toEqual(await march(tablet));
});

it('imports again, in another unit, past another device’s undo', async ({
  server,
  lifter
}) => {
  const phone = await openImporter(server, lifter);
  const tablet = await openImporter(server, lifter);
  const { past } = await phone.importLog(THREE_DAYS, 'lb');

  await inTurn(phone);
  await phone.flow.undo(past);
  await inTurn(phone, tablet);
  expect(await lifter.ids('/sessions')).toEqual([]);
  expect(await lifter.ids('/sets')).toEqual([]);

  await tablet.importLog(THREE_DAYS, 'kg');
  await inTurn(tablet, phone);

  expect(await march(phone)).toHaveLength(3);
  expect(await heaviest(phone.store)).toBe(120);
  expect(phone.store.customExercises()).toMatchObject([{ archived: false }]);
});

async function importAndUndo(server, lifter) {
  const phone = await openImporter(server, lifter);
  const { past } = await phone.importLog(THREE_DAYS, 'lb');

  await inTurn(phone);
  await phone.flow.undo(past);
  await inTurn(phone);
}

it('outlasts an undo that the device had not pulled', async ({
  server,
  lifter
}) => {
  await importAndUndo(server, lifter);

  const tablet = await openImporter(server, lifter);
  const { past } = await tablet.importLog(THREE_DAYS, 'kg');
  const weights = async () =>
    (await lifter.get('/sets')).body.items
      .map(set => set.weight)
      .sort((a, b) => a - b);

  tablet.network.setOnline(true);
  await expect
    .poll(weights, { timeout: 10_000 })
    .toEqual([40, 45, 80, 100, 110, 120]);
  expect(await march(tablet)).toHaveLength(3);
  expect(await pastImportsQuery.read(tablet.store)).toMatchObject([
    { status: 'added' }
  ]);

  await tablet.flow.undo(past);
  expect(await march(tablet)).toEqual([]);
});

it('says so if that undo wins because the app was closed first', async ({
  server,
  lifter
}) => {
  await importAndUndo(server, lifter);

  const { importLog, close, storage } = await openImporter(server, lifter);

  await importLog();
  await close();

  const tablet = await openImporter(server, lifter, { storage });

  await inTurn(tablet);
  expect(await pastImportsQuery.read(tablet.store)).toMatchObject([
    { status: 'undoneElsewhere' }
  ]);
});

it('does not bring back what this device undid before it synced', async ({
  server,
  lifter
}) => {
  const phone = await openImporter(server, lifter);
  const { past } = await phone.importLog();
  const survey = vi.spyOn(phone.store.bulk, 'survey');
  const add = vi.spyOn(phone.store.bulk, 'add');

  await phone.flow.undo(past);
  phone.network.setOnline(true);
  await vi.waitFor(() => expect(survey).toHaveResolved(), 10_000);

  expect(add).not.toHaveBeenCalled();
});

it('keeps a whole workout that an offline device renamed before the undo', async ({
  server,
  lifter
}) => {
  const phone = await openImporter(server, lifter);
  const tablet = await openImporter(server, lifter);
  const { past } = await phone.importLog();
  const [{ sessionId }] = await march(phone);

  await inTurn(phone, tablet);
  await editSession(tablet.store, sessionId, { name: 'Mine' });
  await phone.flow.undo(past);
  await inTurn(phone, tablet, phone);

  expect(await march(phone)).toMatchObject([{ name: 'Mine' }]);
  expect((await phone.store.workouts.get(sessionId)).sets).toHaveLength(3);
});

it.for(['active', 'finished'])(
  'sends today’s %s workout ahead of an import',
  async (state, { server, lifter }) => {
    const phone = await openImporter(server, lifter);

    await phone.importLog(
      Array.from({ length: 300 }, (_, day) => [
        shiftDate('2024-01-01', day),
        'Squat (Barbell)',
        100,
        5
      ])
    );
    await phone.store.workouts.create(started('today', { state }));
    await phone.syncOnce();

    const [first, ...later] = phone.requests.filter(({ body }) => body);

    expect(first.body.changes.map(({ id }) => id)).toContain('today.1');
    expect(later).not.toHaveLength(0);
    expect(phone.sync.state()).toMatchObject({ unsent: 0, setAside: [] });
  }
);

it('tells neither friends nor the trainer, who sees older workouts only if history is shared', async ({
  server,
  lifter
}) => {
  const trainer = await createLifter(server, { role: 'trainer' });
  const phone = await openImporter(server, lifter);
  const shown = () => trainer.ids(`/sessions?userId=${lifter.user.id}`);
  const inbox = async () => (await trainer.get('/notifications')).body.items;

  await lifter.patch('/users/me', { shareByDefault: true });
  await link(trainer, lifter, { shareHistory: false });
  await server.context.db.$client.query(
    `update users set linked_at = now() - interval '10 days' where id = $1`,
    [lifter.user.id]
  );

  const before = await inbox();

  await phone.importLog([
    ...THREE_DAYS,
    [inDays(-1), 'Squat (Barbell)', 150, 1]
  ]);
  await phone.syncOnce();

  expect(await shown()).toHaveLength(1);
  expect(await lifter.ids('/feed-items')).toEqual([]);

  await lifter.patch('/users/me', { shareHistory: true });
  expect(await shown()).toHaveLength(4);

  // A logged workout's notice shows that the imported ones have been looked at too.
  const { session } = await logWorkout(lifter);

  await vi.waitFor(
    async () => expect(JSON.stringify(await inbox())).toContain(session.id),
    10_000
  );
  expect(await inbox()).toHaveLength(before.length + 1);
});
