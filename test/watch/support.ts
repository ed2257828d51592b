import '@/locales/i18n';

import { saveSignIn } from '@/features/auth/saved-sign-in.repository';
import { currentExercises } from '@/features/library/library.repository';
import { accompanyWatch } from '@/features/watch/companion.service';
import { openStore } from '@/db/open-store';
import { faceOf } from '@ironcue/domain/watch/wrist';
import { startWatch } from '@ironcue/watch/watch.store';
import { createFakeStorage } from '@test/fakes/storage';
import { createFakeTokens } from '@test/fakes/tokens';
import { createLocalWatchLink } from '@test/fakes/watch-link';
import { workoutNamed } from '@test/mobile/db/support';
import { randomUUID } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';
import { createStore } from 'zustand/vanilla';

export const START = Date.parse('2026-03-02T17:10:00.000Z');

const USER = {
  email: 'maya@example.com',
  emailConfirmed: true,
  role: 'lifter',
  displayName: null,
  username: null,
  units: 'kg',
  timeZone: 'UTC',
  trainerId: null,
  allowLive: false,
  shareHistory: false,
  shareBodyStats: false,
  shareByDefault: false,
  createdAt: '2026-01-01T00:00:00.000Z'
};

export { settle };

/** A phone in the workout `legs`, and the watch app, over the local link. Time moves only by `pass`. */
export async function startPair(sets: object[] = [{}, {}, {}], session = {}) {
  const times = { now: START, watchAheadMs: 0 };
  const clock = { now: () => new Date(times.now) };
  const watchClock = { now: () => new Date(times.now + times.watchAheadMs) };
  const link = createLocalWatchLink();
  const storage = createFakeStorage();
  const services = { watch: link, storage, tokens: createFakeTokens(), clock };
  const unsaved: unknown[] = [];
  const sync = createStore(() => ({ lastSyncedAt: USER.createdAt }));
  const monitor = createStore(() => ({ reading: null }));

  async function openPhone(ownerId: string) {
    const store = await openStore({
      storage: (await storage.openAccount(ownerId))!,
      userId: ownerId,
      clock
    });

    await saveSignIn(services, {
      token: 'token',
      user: { ...USER, id: ownerId }
    });

    const companion = accompanyWatch({
      services,
      store,
      sync: { state: sync.getState, subscribe: sync.subscribe },
      monitor,
      ownerId,
      units: 'kg',
      exerciseOf: id => currentExercises(store).get(id)!,
      onUnsaved: error => unsaved.push(error)
    });

    await settle();

    return { store, companion };
  }

  function openWatch() {
    return startWatch({
      link: link.wrist,
      clock: watchClock,
      newId: randomUUID
    });
  }

  link.setReach('near');

  const pair = {
    ...(await openPhone('maya')),
    watch: openWatch(),
    link,
    storage,
    clock,
    times,
    unsaved,
    sync,
    hear: (bpm: number | null) =>
      monitor.setState({ reading: bpm && { t: times.now, bpm } }),
    face: () => faceOf(pair.watch.state.getState().wrist, 0, watchClock.now()),
    sets: async () => (await pair.store.workouts.get('legs'))!.sets,
    ticked: async () =>
      (await pair.sets()).flatMap(set => (set.completed ? set.id : [])).sort(),
    pass(seconds: number) {
      times.now += seconds * 1000;
    },
    async edit(change) {
      await pair.store.workouts.update('legs', change);
      await settle();
    },
    async setReach(reach) {
      link.setReach(reach);
      await settle();
    },
    async tapAfter(seconds: number) {
      pair.pass(seconds);

      const { subject } = pair.face();
      const kept =
        typeof subject !== 'string' && (await pair.watch.tick(subject));

      await settle();

      return kept;
    },
    async signOut() {
      await services.tokens.clear();
      await pair.companion.stop();
      await settle();
    },
    async restartPhone(ownerId = 'maya') {
      await pair.companion.stop();
      storage.restart();
      Object.assign(pair, await openPhone(ownerId));
    },
    async restartWatch() {
      pair.watch.stop();
      pair.watch = openWatch();
      await settle();
    }
  };

  await pair.store.workouts.create(
    workoutNamed(
      'legs',
      sets.map(set => ({ completed: false, ...set })),
      { state: 'active', ...session }
    )
  );
  await settle();

  return pair;
}
