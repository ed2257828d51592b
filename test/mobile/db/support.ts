import { openStore, type AccountStore } from '@/db/open-store';
import { exerciseSchema } from '@ironcue/domain/records/exercise';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeStorage } from '@test/fakes/storage';
import { aWorkout } from '@test/support/records';

export const USER = 'user';

export async function openTestStore(
  storage = createFakeStorage(),
  clock = createFakeClock()
) {
  storage.restart();

  const store = await openStore({
    storage: (await storage.openAccount(USER))!,
    userId: USER,
    clock
  });

  return { store, storage, clock, heard: listenTo(store) };
}

export function listenTo(store: AccountStore) {
  const heard: string[][] = [];

  store.subscribe(topics => heard.push([...topics].sort()));

  return heard;
}

/** Its sets have the ids `<id>.0`, `<id>.1` and so on. */
export function workoutNamed(id: string, sets: object[] = [{}], session = {}) {
  return aWorkout(
    sets.map((set, index) => ({ id: `${id}.${index}`, ...set })),
    { id, ...session }
  );
}

export function started(id: string, session = {}) {
  return workoutNamed(id, [{ completed: false }, { completed: false }], {
    state: 'active',
    ...session
  });
}

export function anExercise(fields = {}) {
  return exerciseSchema.parse({
    name: 'Ring Dip',
    primaryMuscle: 'chest',
    equipment: 'other',
    ...fields
  });
}

export function editSet(store: AccountStore, setId: string, fields: object) {
  return store.workouts.update(setId.split('.')[0], workout => ({
    ...workout,
    sets: workout.sets.map(set =>
      set.id === setId ? { ...set, ...fields } : set
    )
  }));
}

export function tick(store: AccountStore, setId: string) {
  return editSet(store, setId, { completed: true });
}

export function deleteSet(store: AccountStore, setId: string) {
  return store.workouts.update(setId.split('.')[0], workout => ({
    ...workout,
    sets: workout.sets.filter(set => set.id !== setId)
  }));
}

export function editSession(store: AccountStore, id: string, fields: object) {
  return store.workouts.update(id, workout => ({
    ...workout,
    session: { ...workout.session, ...fields }
  }));
}

export async function findSet(store: AccountStore, setId: string) {
  const workout = await store.workouts.get(setId.split('.')[0]);

  return workout?.sets.find(({ id }) => id === setId);
}

export async function unsentOf({ replica }: AccountStore) {
  await replica.outbox.load();

  return (
    await Promise.all(replica.outbox.sendableKeys().map(replica.sendable))
  ).flat();
}

/** As if the server had applied every unsent change. */
export async function acceptAll({ replica }: AccountStore) {
  for (const key of replica.outbox.sendableKeys()) {
    await replica.merge(
      (await replica.sendable(key)).map(entry => ({ key, entry })),
      ({ entry: { unsent: _, ...accepted } }) => accepted
    );
  }
}

export async function heaviest(store: AccountStore, exerciseId = 'squat') {
  return (await store.history.standings()).get(exerciseId)?.bests.maxWeight
    ?.value;
}
