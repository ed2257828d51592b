import { runNightly, startJobs } from '@server/jobs';
import {
  assignIn,
  eventsOf,
  it,
  itemsOf,
  setClock,
  statusOf
} from '@test/server/coaching/support';
import { bundled } from '@test/support/bundled';
import {
  assign,
  inDays,
  logWorkout,
  saveTemplate
} from '@test/support/coaching';
import { runEntryPoint } from '@test/support/entry-point';
import { io } from 'socket.io-client';
import { expect, onTestFinished, vi } from 'vitest';

it('marks what is overdue, tells the trainer once however often it runs, and reaches devices', async ({
  server,
  trainer,
  client
}) => {
  const [older, yesterday] = await assignIn(trainer, client, -3, -1, 0);
  const [own] = await assignIn(client, client, -2);
  const pulled = [];
  let page = await client.pull();

  await Promise.all([runNightly(server.context), runNightly(server.context)]);
  expect(await runNightly(server.context)).toBe(0);

  do {
    page = await client.pull(page.cursor, 1);
    pulled.push(
      page.changes.map(({ id, data }) => `${id} ${data.status}`).join()
    );
  } while (page.hasMore);

  expect(pulled.sort()).toEqual(
    [older, yesterday, own].map(({ id }) => `${id} missed`).sort()
  );
  expect(await eventsOf(trainer)).toEqual([
    {
      kind: 'workoutMissed',
      assignmentId: yesterday.id,
      name: 'Legs',
      dueDate: inDays(-1),
      count: 2
    }
  ]);
});

it.for([
  ['Pacific/Kiritimati', '2021-03-14T10:00:00Z'],
  ['Asia/Kathmandu', '2021-03-14T18:15:00Z'],
  // The clocks went forward there that day.
  ['America/Los_Angeles', '2021-03-15T07:00:00Z']
])(
  'waits for the day to end in %s',
  async ([timeZone, midnight], { server, trainer, client }) => {
    const [assignment] = await assign(trainer, client, {
      templateId: await saveTemplate(trainer),
      dueDate: '2021-03-14'
    });

    await client.patch('/users/me', { timeZone });
    setClock(server, new Date(Date.parse(midnight) - 60_000).toISOString());
    await runNightly(server.context);
    expect(await statusOf(client, assignment)).toBe('pending');

    server.clock.advance(60_000);
    await runNightly(server.context);
    expect(await statusOf(client, assignment)).toBe('missed');
  }
);

it('leaves a workout in progress alone', async ({
  server,
  trainer,
  client
}) => {
  const [assignment] = await assignIn(trainer, client, -1);

  await logWorkout(client, [{}], {
    assignmentId: assignment.id,
    state: 'active'
  });
  await runNightly(server.context);

  expect(await statusOf(client, assignment)).toBe('pending');
});

it('turns missed into done when the session arrives late, and takes the notice back', async ({
  server,
  trainer,
  client
}) => {
  const [assignment] = await assignIn(trainer, client, -1);

  await runNightly(server.context);
  await logWorkout(client, [{}], { assignmentId: assignment.id });

  expect(await itemsOf(client, '/assignments?status=done')).toHaveLength(1);
  expect(await eventsOf(trainer)).toMatchObject([{ kind: 'workoutFinished' }]);
});

it('runs once from its own entry point, and tells devices through the running server', async ({
  server,
  trainer,
  client
}) => {
  const [assignment] = await assignIn(trainer, client, -1);
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token: trainer.token }
  });
  const changed = vi.fn();

  onTestFinished(() => void socket.close());
  await expect.poll(() => socket.connected, { timeout: 20_000 }).toBe(true);
  socket.on('changed', changed);

  const nightly = runEntryPoint([await bundled('apps/server/src/nightly.ts')], {
    DATABASE_URL: server.context.settings.DATABASE_URL
  });

  expect(await nightly.exitCode, nightly.output()).toBe(0);
  expect(await statusOf(client, assignment)).toBe('missed');
  await expect
    .poll(() => changed.mock.calls, { timeout: 5000 })
    .not.toEqual([]);
});

it('is scheduled once by servers that start together, and one of them runs it', async ({
  server,
  trainer,
  client
}) => {
  const pool = server.context.db.$client;
  const stops = await Promise.all([
    startJobs(server.context),
    startJobs(server.context)
  ]);
  const [assignment] = await assignIn(trainer, client, -1);

  onTestFinished(
    async () => void (await Promise.all(stops.map(stop => stop())))
  );
  expect(
    (await pool.query(`select from pgboss.schedule where name = 'nightly'`))
      .rowCount
  ).toBe(1);
  await pool.query(`insert into pgboss.job (name) values ('nightly')`);
  await expect
    .poll(() => statusOf(client, assignment), {
      timeout: 30_000,
      interval: 300
    })
    .toBe('missed');
});
