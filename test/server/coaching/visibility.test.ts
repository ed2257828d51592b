import { pageOf } from '@ironcue/domain/api';
import { clientDetailSchema } from '@ironcue/domain/coaching/client';
import {
  performanceSchema,
  reviewedWorkoutSchema,
  standingSchema
} from '@ironcue/domain/coaching/client-training';
import { workoutSchema } from '@ironcue/domain/training/workout-schema';
import {
  assignIn,
  editSession,
  it,
  itemsOf
} from '@test/server/coaching/support';
import {
  logWorkout,
  saveProgramme,
  saveTemplate
} from '@test/support/coaching';
import { changeOf } from '@test/support/records';
import { createLifter } from '@test/support/sync';
import { expect } from 'vitest';

const BEFORE = {
  startedAt: '2020-01-01T10:00:00.000Z',
  localDate: '2020-01-01'
};

/** A commented workout in which every id and text says "secret". */
async function logSecret(client, session) {
  await client.push(
    changeOf('exercises', {
      id: 'secret-lift',
      name: 'secret',
      primaryMuscle: 'abs',
      equipment: 'other'
    })
  );

  const workout = await logWorkout(
    client,
    [{ id: 'secret-set', exerciseId: 'secret-lift' }],
    { id: 'secret', ...session }
  );

  await client.post('/sessions/secret/comments', { text: 'secret' });

  return workout;
}

function pathsTo({ user: { id } }) {
  const records = [
    'sessions',
    'sessions/secret',
    'sessions/secret/comments',
    'sets',
    'sets/secret-set',
    'exercises',
    'exercises/secret-lift',
    'personal-bests',
    'achievements'
  ];
  const own = [
    '',
    '/workouts',
    '/workouts/secret',
    '/standings',
    '/performances/secret-lift'
  ];

  return [
    ...records.map(path => `/${path}?limit=1000&userId=${id}`),
    ...own.map(path => `/clients/${id}${path}`),
    '/clients',
    '/notifications',
    '/sync/pull'
  ];
}

/** The routes whose replies give the workout away. */
async function showing(reader, client) {
  const paths = pathsTo(client);
  const replies = await Promise.all(paths.map(path => reader.get(path)));

  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);

  return paths.filter((_, index) =>
    /secret|unlockedAt|"lastSessionAt":"/.test(
      JSON.stringify(replies[index].body)
    )
  );
}

it('shows a workout since the link to the trainer by every route, and to nobody else', async ({
  server,
  trainer,
  client,
  lifter
}) => {
  await logSecret(client, {});

  expect(await showing(trainer, client)).toEqual(pathsTo(client));
  expect(await showing(lifter, client)).toEqual([]);
  expect(
    await showing(await createLifter(server, { role: 'trainer' }), client)
  ).toEqual([]);
  expect((await client.get(`/sessions?userId=${trainer.user.id}`)).status).toBe(
    404
  );
});

it.for([
  { state: 'discarded' },
  { origin: 'external' },
  { autoClosed: true },
  { state: 'active', liveEnabled: false }
])(
  'hides %o even with everything shared',
  async (session, { trainer, client }) => {
    await client.patch('/users/me', {
      shareHistory: true,
      shareBodyStats: true,
      allowLive: true
    });
    await logSecret(client, session);

    expect(await showing(trainer, client)).toEqual([]);
  }
);

it('shows earlier workouts only while the history is shared', async ({
  trainer,
  client
}) => {
  await client.patch('/users/me', { shareHistory: true });
  await logSecret(client, BEFORE);
  expect(await showing(trainer, client)).toEqual(pathsTo(client));

  await client.patch('/users/me', { shareHistory: false });
  await client.post('/sessions/secret/comments', { text: 'secret again' });
  expect(await showing(trainer, client)).toEqual([]);
});

it('shows a workout in progress only while live monitoring is allowed', async ({
  trainer,
  client
}) => {
  await logSecret(client, { state: 'active', liveEnabled: true });
  expect(await showing(trainer, client)).toEqual([]);

  await client.patch('/users/me', { allowLive: true });
  expect(await itemsOf(trainer, '/clients')).toMatchObject([
    { liveSessionId: 'secret', lastSessionAt: null }
  ]);
  expect(await trainer.ids(`/sets?userId=${client.user.id}`)).toEqual([
    'secret-set'
  ]);
});

it('takes a workout away when its date is edited to before the link', async ({
  trainer,
  client
}) => {
  await editSession(client, await logSecret(client, {}), BEFORE);

  expect(await showing(trainer, client)).toEqual([]);
});

it('ends every read at unlinking', async ({ trainer, client }) => {
  await logSecret(client, {});
  await client.delete('/users/me/trainer');

  expect(await showing(trainer, client)).toEqual([]);
});

it('shows body stats only while they are shared', async ({
  trainer,
  client
}) => {
  const path = `/body-stats?userId=${client.user.id}`;

  await client.push(
    changeOf('body-stats', { id: 'stat', date: '2020-01-01', weightKg: 80 })
  );
  expect((await trainer.get(path)).status).toBe(404);
  await client.patch('/users/me', { shareBodyStats: true });
  expect(await trainer.ids(path)).toEqual(['stat']);
});

it('never shows a client’s templates, programmes, inbox or own schedule', async ({
  trainer,
  client
}) => {
  const [own] = await assignIn(client, client, 1);
  const query = `?userId=${client.user.id}`;

  await client.patch('/users/me', { shareHistory: true });
  await saveProgramme(client, await saveTemplate(client, { id: 't' }), {
    id: 'p'
  });

  for (const path of [
    'templates',
    'templates/t',
    'programmes',
    'programmes/p',
    'notifications',
    `assignments/${own.id}`
  ]) {
    expect((await trainer.get(`/${path}${query}`)).status).toBe(404);
  }

  expect(await trainer.ids(`/assignments${query}`)).toEqual([]);
  expect(await itemsOf(trainer, '/clients')).toMatchObject([{ next: null }]);
});

it('gives workouts, trends and standings in the shapes that the app parses', async ({
  trainer,
  client
}) => {
  const read = async (path, schema) =>
    schema.parse((await trainer.get(`/clients/${client.user.id}${path}`)).body);

  await logWorkout(client, [{ weight: 200 }], BEFORE);

  const first = await logWorkout(client);
  const second = await logWorkout(client, [
    { weight: 110 },
    { completed: false }
  ]);
  const page = await read('/workouts?limit=1', pageOf(workoutSchema));

  expect(page.items).toEqual([{ ...second, sets: [second.sets[0]] }]);
  expect(
    await read(`/workouts?cursor=${page.nextCursor}`, pageOf(workoutSchema))
  ).toEqual({ items: [first], nextCursor: null });
  expect(
    (await read(`/workouts/${second.session.id}`, reviewedWorkoutSchema)).bests
  ).toMatchObject([{ kind: 'maxWeight' }, { kind: 'est1RM' }]);
  expect(
    (await read('/performances/squat', pageOf(performanceSchema))).items
  ).toMatchObject([{ volumeKg: 500 }, { volumeKg: 550 }]);
  expect(
    (await read('/standings', pageOf(standingSchema))).items
  ).toMatchObject([{ sessions: 2, bests: { maxWeight: { value: 110 } } }]);
  expect(await read('', clientDetailSchema)).toMatchObject({
    displayName: 'Chris',
    units: 'kg',
    lastSessionAt: second.session.startedAt
  });
});

it('gives a workout the plan that this trainer assigned, and never the client’s own', async ({
  trainer,
  client
}) => {
  async function planShown(author) {
    const [{ id }] = await assignIn(author, client, 0);
    const { session } = await logWorkout(client, [{}], { assignmentId: id });
    const path = `/clients/${client.user.id}/workouts/${session.id}`;

    return (await trainer.get(path)).body.assigned;
  }

  expect(await planShown(trainer)).toMatchObject({
    items: [{ exerciseId: 'squat', targetWeight: 100 }]
  });
  expect(await planShown(client)).toBeNull();
});

it('shows a custom exercise that a shared workout swapped for another', async ({
  trainer,
  client
}) => {
  const path = `/exercises/secret-lift?userId=${client.user.id}`;

  await logSecret(client, BEFORE);
  expect((await trainer.get(path)).status).toBe(404);

  await logWorkout(client, [{}], {
    blocks: [
      {
        id: 'block-squat',
        exerciseId: 'squat',
        plannedExerciseId: 'secret-lift'
      }
    ]
  });
  expect((await trainer.get(path)).status).toBe(200);
});
