import { reviewLeftovers } from '@server/features/reviews/reviews.service';
import {
  assignIn,
  editSession,
  eventsOf,
  inboxOf,
  it,
  remove,
  statusOf
} from '@test/server/coaching/support';
import { logWorkout } from '@test/support/coaching';
import { aSet, changeOf } from '@test/support/records';
import { expect, onTestFinished, vi } from 'vitest';

it('marks the assignment done and tells the trainer once, following late sets', async ({
  trainer,
  client
}) => {
  const [assignment] = await assignIn(trainer, client, 1);
  const workout = await logWorkout(client, [{}], {
    assignmentId: assignment.id,
    state: 'active'
  });
  const sessionId = workout.session.id;

  expect([await statusOf(client, assignment), await eventsOf(trainer)]).toEqual(
    ['pending', []]
  );
  await editSession(client, workout, { state: 'finished' });
  expect(
    (await client.get(`/assignments/${assignment.id}`)).body
  ).toMatchObject({ status: 'done', sessionId });

  const [notice] = await inboxOf(trainer);

  expect(notice).toMatchObject({
    fromName: 'Chris',
    readAt: null,
    event: { kind: 'workoutFinished', sessionId, sets: 1, volumeKg: 500 }
  });
  await trainer.post('/notifications/read', { ids: [notice.id] });
  await client.push(changeOf('sets', aSet({ id: 'late', sessionId })));
  expect(await inboxOf(trainer)).toMatchObject([
    {
      id: notice.id,
      createdAt: notice.createdAt,
      readAt: expect.any(String),
      event: { sets: 2, volumeKg: 1000 }
    }
  ]);

  await remove(client, 'sets', 'late');
  expect(await eventsOf(trainer)).toMatchObject([{ sets: 1 }]);
});

it('reopens the assignment and withdraws the notice when its last session is deleted', async ({
  trainer,
  client
}) => {
  const [assignment] = await assignIn(trainer, client, 0);

  for (const id of ['first', 'second']) {
    await logWorkout(client, [{}], { id, assignmentId: assignment.id });
  }

  await remove(client, 'sessions', 'first');
  expect(await statusOf(client, assignment)).toBe('done');
  await remove(client, 'sessions', 'second');
  expect([await statusOf(client, assignment), await eventsOf(trainer)]).toEqual(
    ['pending', []]
  );
});

it.for([
  { origin: 'imported' },
  { origin: 'external' },
  { state: 'discarded' }
])('counts %o for nothing', async (session, { trainer, client }) => {
  const [assignment] = await assignIn(trainer, client, 0);

  await logWorkout(client, [{}], { assignmentId: assignment.id, ...session });

  expect([await statusOf(client, assignment), await eventsOf(trainer)]).toEqual(
    ['pending', []]
  );
});

it('counts an auto-closed workout only once its owner finishes it', async ({
  trainer,
  client
}) => {
  const [assignment] = await assignIn(trainer, client, 0);
  const closed = await logWorkout(client, [{}], {
    assignmentId: assignment.id,
    state: 'active'
  });

  await logWorkout(client, [], { state: 'active' });
  expect([await statusOf(client, assignment), await eventsOf(trainer)]).toEqual(
    ['pending', []]
  );

  await editSession(client, closed, { state: 'finished' });
  expect(await statusOf(client, assignment)).toBe('done');
  expect(await eventsOf(trainer)).toHaveLength(1);
});

it('completes a lifter’s own assignment, and never someone else’s', async ({
  trainer,
  client,
  lifter
}) => {
  const [[theirs], [own]] = [
    await assignIn(trainer, client, 0),
    await assignIn(lifter, lifter, 0)
  ];

  await logWorkout(lifter, [{}], { assignmentId: theirs.id });
  await logWorkout(lifter, [{}], { assignmentId: own.id });

  expect([await statusOf(client, theirs), await statusOf(lifter, own)]).toEqual(
    ['pending', 'done']
  );
});

it('reports bests against what is shared and nothing else', async ({
  trainer,
  client
}) => {
  async function bestsAt(weight) {
    await logWorkout(client, [{ weight }, { weight: 500, kind: 'warmup' }]);

    return (await eventsOf(trainer))[0].bests.map(
      best => `${best.exerciseName} ${best.kind}`
    );
  }

  await logWorkout(client, [{ weight: 200 }], {
    startedAt: '2020-01-01T10:00:00.000Z'
  });
  await logWorkout(client, [{ weight: 300 }], { origin: 'external' });
  expect(await bestsAt(100)).toEqual([]);
  expect(await bestsAt(110)).toEqual(['Squat maxWeight', 'Squat est1RM']);

  await client.patch('/users/me', { shareHistory: true });
  expect(await bestsAt(200)).toEqual([]);
  expect(await bestsAt(210)).toHaveLength(2);
});

it('keeps the workout, and sends the notice later, if the server fails just after saving', async ({
  server,
  trainer,
  client
}) => {
  const [assignment] = await assignIn(trainer, client, 0);

  onTestFinished(() => void vi.restoreAllMocks());
  vi.spyOn(server.context.logger, 'error').mockReturnValueOnce();
  vi.spyOn(server.context.push, 'send').mockImplementationOnce(() => {
    throw new Error('killed');
  });
  await logWorkout(client, [{}], { id: 'kept', assignmentId: assignment.id });
  expect([await client.ids('/sessions'), await eventsOf(trainer)]).toEqual([
    ['kept'],
    []
  ]);

  await Promise.all([
    reviewLeftovers(server.context),
    reviewLeftovers(server.context)
  ]);
  expect(await eventsOf(trainer)).toMatchObject([{ sessionId: 'kept' }]);
  expect(await statusOf(client, assignment)).toBe('done');
});

it('ticks a coached set in three queries', async ({ server, client }) => {
  const { sets } = await logWorkout(client, [{ completed: false }], {
    state: 'active',
    assignmentId: 'any'
  });
  const borrowed = vi.fn();

  server.context.db.$client.on('acquire', borrowed);

  expect(
    await client.push(changeOf('sets', { ...sets[0], completed: true }))
  ).toMatchObject([{ status: 'applied' }]);
  expect(borrowed).toHaveBeenCalledTimes(3);
});
