import { fixedPlan } from '@dev/server/stand-in-model';
import { createCapturingLogger } from '@test/fakes/logger';
import { MARKS } from '@test/server/access/marks';
import { takeSnapshot } from '@test/server/access/snapshot';
import { PASSWORD, pushAll } from '@test/support/api-client';
import {
  assign,
  inDays,
  link,
  openInvite,
  saveProgramme,
  saveTemplate
} from '@test/support/coaching';
import { ask, befriend, feedOf } from '@test/support/friends';
import { FULL } from '@test/support/full-records';
import { openSocket } from '@test/support/live';
import { askForCode, lastCode } from '@test/support/mail';
import { aWorkout, changeOf, changesOf } from '@test/support/records';
import { startTestServer } from '@test/support/server';
import { test } from 'vitest';

const SHARE_ALL = { allowLive: true, shareHistory: true, shareBodyStats: true };

function exerciseChange(id: string, name: string) {
  return changeOf('exercises', {
    id,
    name,
    primaryMuscle: 'lats',
    equipment: 'cable'
  });
}

/** The session, its custom exercise, its first set and its heart rate all have the id `kind`. */
function saveWorkout(owner, kind: string, fields = {}) {
  const { text, weight, samples } = MARKS[kind];
  const now = new Date().toISOString();
  const workout = aWorkout(
    [
      { id: kind, exerciseId: kind, weight },
      { id: `${kind}-squat`, weight, completed: kind !== 'live' }
    ],
    { id: kind, name: text, startedAt: now, ...fields }
  );

  return pushAll(owner, [
    exerciseChange(kind, text),
    ...changesOf(workout, now),
    changeOf('heart-rate-chunks', {
      id: kind,
      sessionId: kind,
      startedAt: workout.session.startedAt,
      samples
    })
  ]);
}

/** Resolves to the first assignment's id. The template is then renamed, so only the owner's copies hold `name`. */
async function assignProgramme(author, owner, name: string) {
  const templateId = await saveTemplate(author, { id: 'given', name });
  const [{ id }] = await assign(author, owner, {
    programmeId: await saveProgramme(author, templateId, { id: 'given' }),
    startDate: inDays(-1)
  });

  await saveTemplate(author, { id: templateId });

  return id;
}

async function savePrivateData(owner) {
  await saveWorkout(owner, 'discarded', { state: 'discarded' });
  await saveWorkout(owner, 'external', { origin: 'external', shared: true });
  await saveWorkout(owner, 'autoClosed', { autoClosed: true });
  await saveTemplate(owner, { id: 'plan', name: MARKS.plan.text });
  await saveProgramme(owner, 'plan', { id: 'plan', name: MARKS.plan.text });
  await pushAll(owner, [
    exerciseChange('unused', MARKS.unusedExercise.text),
    changeOf('body-stats', {
      ...FULL['body-stats'],
      id: 'weigh-in',
      weightKg: MARKS.bodyStat.weight
    })
  ]);
}

/** Two trainers come and go, then one stays. Resolves to the ids that the server made. */
async function coach(server, { owner, trainer, formerTrainer, deleted }) {
  const former = MARKS.fromFormerLink.text;

  await saveWorkout(owner, 'earlier', { startedAt: `${inDays(-9)}T10:00:00Z` });
  await link(deleted, owner, SHARE_ALL);
  await befriend(deleted, owner);
  await deleted.delete('/users/me', { password: PASSWORD });
  await link(formerTrainer, owner, SHARE_ALL);
  await owner.post('/sessions/earlier/comments', { text: former });

  const formerAssignment = await assignProgramme(formerTrainer, owner, former);

  await owner.delete('/users/me/trainer');
  await link(trainer, owner, SHARE_ALL);
  await savePrivateData(owner);
  await saveWorkout(owner, 'recent', { shared: true });
  await saveWorkout(owner, 'live', { state: 'active', liveEnabled: true });
  await owner.post('/sessions/recent/comments', MARKS.comment);
  await owner.post('/sessions/earlier/comments', MARKS.earlier);
  await owner.post('/sessions/live/comments', MARKS.live);

  const { socket, send } = await openSocket(server.url, trainer);
  const room = { userId: owner.user.id, sessionId: 'live' };

  await send(room, 'message', { text: 'Brace' }, { ...room, id: 'cue' });
  socket.close();

  const ownPlan = { programmeId: 'plan', startDate: inDays(1) };

  return {
    formerAssignment,
    assignment: await assignProgramme(trainer, owner, MARKS.assigned.text),
    ownAssignment: (await assign(owner, owner, ownPlan))[0].id,
    invite: await openInvite(trainer)
  };
}

async function socialise({ owner, friend }, asker, blocked) {
  const friendship = (await befriend(friend, owner)).split('/').at(-1);
  const [{ id: feedItem }] = await feedOf(friend);

  await friend.put(`/feed-items/${feedItem}/like`);
  await owner.post('/blocked-users', { username: blocked.user.username });

  return {
    friendship,
    feedItem,
    friendRequest: (await ask(asker, owner)).body.id,
    blocked: blocked.user.id
  };
}

async function buildWorld(server) {
  const lifter = () => server.createAccount();
  const trainer = () => server.createAccount({ role: 'trainer' });
  const actors = {
    signedOut: server.anonymous,
    deleted: await trainer(),
    owner: await lifter(),
    trainer: await trainer(),
    friend: await lifter(),
    stranger: await lifter(),
    formerTrainer: await trainer(),
    otherTrainer: await trainer()
  };
  const { owner, otherTrainer } = actors;
  const bystander = await lifter();

  await link(otherTrainer, bystander, SHARE_ALL);

  for (const each of [otherTrainer, actors.friend, actors.stranger]) {
    await saveTemplate(each, { id: 'given' });
  }

  await owner.patch('/auth/credentials', {
    password: PASSWORD,
    newEmail: MARKS.email.text
  });

  const values = {
    owner: owner.user.id,
    username: owner.user.username,
    confirmCode: lastCode(server, MARKS.email.text),
    bystanderEmail: bystander.email,
    resetCode: await askForCode(server, '/auth/reset', bystander.email),
    ...(await coach(server, actors)),
    ...(await socialise(actors, await lifter(), bystander)),
    notification: (await owner.get('/notifications')).body.items[0].id
  };

  return {
    server,
    actors,
    values,
    ...(await takeSnapshot(server.context)),
    isOwners: row =>
      (row.user_id ? [row.user_id] : [row.id, row.from_id, row.to_id]).includes(
        values.owner
      )
  };
}

/** `it`, with an owner who has some of everything, and the people around them. Each test starts from the same rows. */
export const it = test.extend({
  built: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from it
    async ({}, provide) => {
      const { logger, lines } = createCapturingLogger();
      const model = { planWeek: async wish => fixedPlan(wish) };
      const server = await startTestServer({
        env: { TRUST_PROXY: '1' },
        services: { logger, model }
      });

      await provide({
        ...(await buildWorld(server)),
        /** Since the last call. */
        loggedErrors: () => lines.splice(0).filter(({ level }) => level >= 50)
      });
      await server.close();
    },
    { scope: 'file' }
  ],
  world: async ({ built }, provide) => {
    if ((await built.changedRows()).length > 0) {
      await built.reset();
    }

    await provide(built);
  }
});
