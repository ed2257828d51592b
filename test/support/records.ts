import { sessionSchema } from '@ironcue/domain/records/session';
import { setSchema } from '@ironcue/domain/records/set-entry';
import { newBlock, type Workout } from '@ironcue/domain/training/workout';
import { randomUUID } from 'node:crypto';

/** A finished, hour-long session unless told otherwise. */
export function aSession({
  id = randomUUID(),
  startedAt = '2026-03-02T17:00:00.000Z',
  state = 'finished',
  ...fields
} = {}) {
  const endedAt =
    state === 'active'
      ? null
      : new Date(Date.parse(startedAt) + 3_600_000).toISOString();

  return {
    id,
    ...sessionSchema.parse({
      startedAt,
      endedAt,
      state,
      localDate: startedAt.slice(0, 10),
      ...fields
    })
  };
}

/** A completed Squat of 100 kg × 5 unless told otherwise. */
export function aSet({ id = randomUUID(), ...fields } = {}) {
  const defaults = {
    sessionId: 'session',
    exerciseId: 'squat',
    order: 0,
    weight: 100,
    reps: 5,
    completed: true
  };

  return { id, ...setSchema.parse({ ...defaults, ...fields }) };
}

/** `aWorkout([{ weight: 110 }, { exerciseId: 'deadlift' }])`: a block for each exercise. */
export function aWorkout(sets: object[] = [{}], session = {}): Workout {
  const drafts = sets.map((fields, order) => aSet({ order, ...fields }));
  const blocks = [...new Set(drafts.map(set => set.exerciseId))].map(
    exerciseId => newBlock(`block-${exerciseId}`, exerciseId)
  );
  const made = aSession({ blocks, ...session });

  return {
    session: made,
    sets: drafts.map(set => ({
      ...set,
      sessionId: made.id,
      blockId: set.blockId ?? `block-${set.exerciseId}`
    }))
  };
}

export function changeOf(
  resource: string,
  { id, ...data },
  updatedAt = new Date().toISOString()
) {
  return { resource, id, updatedAt, data };
}

/** A workout as `POST /sync/push` takes it, stamped with its own start. */
export function changesOf(
  { session, sets }: Workout,
  updatedAt = session.startedAt
) {
  return [
    changeOf('sessions', session, updatedAt),
    ...sets.map(set => changeOf('sets', set, updatedAt))
  ];
}
