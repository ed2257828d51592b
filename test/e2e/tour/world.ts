import { pushRecords } from '@dev/server/demo/demo-account';
import { PROGRAMME_ID, STRENGTH_BLOCK } from '@dev/server/demo/strength-block';
import { IDS, NAMES } from '@test/e2e/tour/names';
import { historyRecords, latestWorkoutRecords } from '@test/e2e/tour/records';
import { createAccount } from '@test/support/api-client';
import { assign, inDays, link, openInvite } from '@test/support/coaching';
import { ask, befriend, feedOf } from '@test/support/friends';
import { openSocket, startCoachedWorkout } from '@test/support/live';

async function addLifter(url: string, trainer) {
  const lifter = await createAccount(url, { displayName: NAMES.lifter });
  const comments = `/sessions/${IDS.session}/comments?userId=${lifter.user.id}`;

  await link(trainer, lifter, { shareHistory: true, shareBodyStats: true });
  await pushRecords({ url, ...lifter }, [
    ...STRENGTH_BLOCK,
    ...historyRecords(),
    ...latestWorkoutRecords()
  ]);
  await assign(trainer, lifter, {
    programmeId: PROGRAMME_ID,
    startDate: inDays(-1)
  });
  await trainer.post(comments, { key: 'first', text: 'A hundred at last!' });
  await lifter.post(comments, { key: 'second', text: 'One more was there.' });

  return lifter;
}

async function addFriends(url: string, lifter) {
  const friend = await createAccount(url, { displayName: NAMES.friend });

  await befriend(lifter, friend);
  await pushRecords({ url, ...friend }, latestWorkoutRecords());

  for (const { id } of await feedOf(friend)) {
    await friend.put(`/feed-items/${id}/like`);
  }
}

/** Mid-workout, with the trainer's suggestion waiting for an answer. */
async function addLiveClient(url: string, trainer) {
  const { client, key, workout } = await startCoachedWorkout(url, {
    trainer,
    profile: { displayName: NAMES.liveClient },
    session: { name: NAMES.liveWorkout },
    sets: [
      { kind: 'warmup', weight: 60, completed: true },
      { completed: true },
      {},
      {},
      { exerciseId: 'pull-up', weight: 0 },
      { exerciseId: 'plank', weight: 0, reps: 0, seconds: 60 }
    ]
  });
  const monitor = await openSocket(url, trainer);

  await monitor.ask('join', key);
  await monitor.send(key, 'message', { text: 'Chest up' }, key);
  await monitor.send(
    key,
    'adjust',
    { setId: workout.sets[3].id, reps: 6 },
    key
  );
  monitor.socket.close();

  return { ...client, sessionId: key.sessionId };
}

/** New accounts each time, through the API alone. Each stop names whose it is. */
export async function seedWorld(url: string) {
  const trainer = await createAccount(url, {
    role: 'trainer',
    displayName: NAMES.trainer
  });

  await pushRecords({ url, ...trainer }, STRENGTH_BLOCK);

  const lifter = await addLifter(url, trainer);
  const liveClient = await addLiveClient(url, trainer);

  await addFriends(url, lifter);
  await ask(liveClient, lifter);
  await openInvite(trainer);

  return {
    visitor: undefined,
    newcomer: await createAccount(url, { username: undefined }),
    lifter,
    liveClient,
    trainer
  };
}

export type World = Awaited<ReturnType<typeof seedWorld>>;
