import { leakedTo, MARKS, marksIn, MAY_SEE } from '@test/server/access/marks';
import { filled, send } from '@test/server/access/requests';
import { OTHERS, READS, ROOM } from '@test/server/access/table';
import { it } from '@test/server/access/world';
import { pushAll } from '@test/support/api-client';
import {
  inDays,
  logWorkout,
  saveProgramme,
  saveTemplate
} from '@test/support/coaching';
import { openSocket } from '@test/support/live';
import { aSet, changeOf } from '@test/support/records';
import { expect, onTestFinished } from 'vitest';

/** Each kind of the owner's data that an actor can get at, with the requests that show it. */
async function reachOf(world, actor: string) {
  const reach = {};

  for (const row of READS.filter(({ allowed }) => allowed.includes(actor))) {
    for (const kind of marksIn(await send(world, actor, row))) {
      (reach[kind] ??= []).push(row.request);
    }
  }

  return reach;
}

function only(kinds: string[]) {
  return Object.fromEntries(kinds.map(kind => [kind, expect.anything()]));
}

async function edit(owner, path: string, fields: object) {
  const updatedAt = new Date().toISOString();
  const { body } = await owner.get(path);

  return owner.put(path, {
    ...body,
    ...fields,
    updatedAt,
    privacyAt: updatedAt
  });
}

it.for(['owner', 'trainer'])(
  'the %s gets all that they may see',
  async (actor, { world }) => {
    expect(await reachOf(world, actor)).toEqual(only(MAY_SEE[actor]));
  }
);

it.for([
  ['shareHistory', 'earlier'],
  ['shareBodyStats', 'bodyStat'],
  ['allowLive', 'live'],
  ['liveEnabled', 'live']
])(
  'with %s off, the trainer loses "%s" by every route',
  async ([name, kind], { world }) => {
    const { owner } = world.actors;
    const off = { [name]: false };

    await (name === 'liveEnabled'
      ? edit(owner, '/sessions/live', off)
      : owner.patch('/users/me', off));

    expect(await reachOf(world, 'trainer')).toEqual(
      only(MAY_SEE.trainer.filter(each => each !== kind))
    );
  }
);

it.for(OTHERS)(
  'a shared workout is in the feed of the friend alone: %s',
  async (actor, { world }) => {
    const { body } = await world.actors[actor].get('/feed-items');

    expect(body.items).toHaveLength(actor === 'friend' ? 1 : 0);
  }
);

it.for(OTHERS)(
  'records that point at the owner’s give the %s nothing',
  async (actor, { world }) => {
    const { owner, [actor]: account } = world.actors;
    const ownersView = () =>
      Promise.all(
        ['/sets', '/personal-bests', '/assignments'].map(
          async path => (await owner.get(path)).body
        )
      );
    const before = await ownersView();
    const templateId = await saveTemplate(account, {
      items: [{ exerciseId: 'unused' }]
    });
    const programmeId = await saveProgramme(account, 'plan');
    const clientIds = [account.user.id];

    await logWorkout(account, [{ exerciseId: 'unused' }], {
      templateId: 'plan',
      assignmentId: world.values.assignment
    });
    await pushAll(
      account,
      ['recent', 'live'].map(sessionId =>
        changeOf('sets', aSet({ sessionId, weight: 900 }))
      )
    );

    const replies = [
      await account.post('/assignments', {
        clientIds,
        templateId,
        dueDate: inDays(1)
      }),
      await account.post('/assignments', {
        clientIds,
        programmeId,
        startDate: inDays(1)
      }),
      await account.post('/assignment-updates', { templateId: 'plan' }),
      await account.get('/personal-bests'),
      await account.get('/sync/pull'),
      await account.get('/users/me/export')
    ];

    expect(leakedTo(actor, replies)).toEqual([]);
    expect((await world.changedRows()).filter(world.isOwners)).toEqual([]);
    expect(await ownersView()).toEqual(before);
    expect(world.loggedErrors()).toEqual([]);
  }
);

it('a trainer cannot uncover a private exercise by assigning its id', async ({
  world
}) => {
  const { trainer } = world.actors;
  const reply = await trainer.post('/assignments', {
    clientIds: [world.values.owner],
    templateId: await saveTemplate(trainer, {
      items: [{ exerciseId: 'unused' }]
    }),
    dueDate: inDays(1)
  });

  expect(leakedTo('trainer', reply)).toEqual([]);
  expect(await reachOf(world, 'trainer')).toEqual(only(MAY_SEE.trainer));
});

it('of all who listen to a workout, only the trainer hears it', async ({
  world
}) => {
  const { owner } = world.actors;
  const room = filled(world, 'owner', ROOM);
  const devices = {};
  const heard = {};

  for (const actor of ['owner', ...OTHERS]) {
    const device = await openSocket(world.server.url, world.actors[actor]);

    devices[actor] = device;
    heard[actor] = [];
    device.socket.onAny((name, body) => heard[actor].push({ name, body }));
    onTestFinished(() => void device.socket.close());
    await device.ask('join', room);
    await device.ask('training');
  }

  const trainerHears = (...names: string[]) =>
    expect
      .poll(() => heard.trainer.map(({ name }) => name), { timeout: 20_000 })
      .toEqual(expect.arrayContaining(names));

  await edit(owner, '/sets/live-squat', { completed: true });
  await edit(owner, '/sessions/live', { note: MARKS.live.text });
  await devices.owner.send(room, 'hr', { bpm: 140 });
  await devices.owner.ask('rest', { ...room, msLeft: 60_000 });
  await devices.owner.ask('answer', { eventId: 'cue', accepted: true });
  await trainerHears('live', 'session', 'pulse', 'presence', 'answer');
  await edit(owner, '/sessions/live', {
    state: 'discarded',
    name: MARKS.discarded.text
  });
  await trainerHears('closed', 'training');

  for (const actor of OTHERS) {
    // Its reply comes after anything that was sent to this socket before.
    await devices[actor].ask('leave', room);
  }

  expect(marksIn(heard.trainer)).toEqual(['live']);
  expect(OTHERS.filter(actor => heard[actor].some(({ body }) => body))).toEqual(
    ['trainer']
  );
});
