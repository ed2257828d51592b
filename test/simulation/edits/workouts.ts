import { compareText } from '@ironcue/domain/collections';
import {
  discarded,
  finished,
  withSession
} from '@ironcue/domain/lifecycle/finish';
import type { Workout } from '@ironcue/domain/training/workout';
import { intentOf, type Edit, type Hand } from '@test/simulation/edits/edit';
import { pickFrom } from '@test/simulation/world';
import { aSession, aSet } from '@test/support/records';

const LIFTS = [
  { weight: 100, reps: 5 },
  { weight: 110, reps: 2 },
  { weight: 60, reps: 15 },
  { weight: 0, reps: 8 },
  { weight: 200, reps: 0 },
  { weight: 140, reps: 3, kind: 'warmup' },
  { weight: 150, reps: 3, completed: false }
];

/** What each running app's Undo would bring back. */
const lastRemoved = new WeakMap<object, Workout['session']>();

function setIn(sessionId: string, { step, value, now }: Hand) {
  return aSet({
    id: `set-${step}`,
    sessionId,
    exerciseId: value % 2 ? 'custom-0' : 'squat',
    order: step,
    completedAt: now.toISOString(),
    ...LIFTS[value % LIFTS.length]
  });
}

function intentsOf({ session, sets }: Workout) {
  return [
    intentOf('sessions', session),
    ...sets.map(set => intentOf('sets', set))
  ];
}

async function create(hand: Hand, fields: object) {
  const session = aSession({ id: `session-${hand.step}`, ...fields });
  const workout = { session, sets: [setIn(session.id, hand)] };

  await hand.store.workouts.create(workout);

  return intentsOf(workout);
}

/** Mostly the one in progress, so that devices meet on the same records. */
async function pickWorkout({ store: { workouts }, pick }: Hand) {
  const held = await Promise.all(
    (await workouts.ids()).sort().map(workouts.get)
  );

  return (
    (pick < 3 && (await workouts.active())) ||
    pickFrom(held.filter(Boolean), pick)
  );
}

function pickSet({ sets }: Workout, { pick }: Hand) {
  return pickFrom(
    sets.toSorted((a, b) => compareText(a.id, b.id)),
    pick
  );
}

function updating(change: (workout: Workout, hand: Hand) => Workout): Edit {
  return async hand => {
    const before = await pickWorkout(hand);

    if (!before) {
      return start(hand);
    }

    const after = change(before, hand);
    const gone = before.sets.filter(
      ({ id }) => !after.sets.some(set => set.id === id)
    );

    await hand.store.workouts.update(before.session.id, () => after);

    return [
      ...intentsOf(after),
      ...gone.map(({ id }) => ({ resource: 'sets', id, data: null }))
    ];
  };
}

async function start(hand: Hand) {
  const assignments = await hand.store.assignments.between('2000-01-01');

  return create(hand, {
    state: 'active',
    liveEnabled: true,
    startedAt: hand.now.toISOString(),
    assignmentId: pickFrom(assignments, hand.pick)?.id
  });
}

export const WORKOUT_EDITS = {
  start,
  logPast: hand =>
    create(hand, { startedAt: `${2025 - hand.pick}-12-31T10:00:00.000Z` }),
  addSet: updating(({ session, sets }, hand) => ({
    session,
    sets: [...sets, setIn(session.id, hand)]
  })),
  editSet: updating((workout, hand) => ({
    ...workout,
    sets: workout.sets.map(set =>
      set === pickSet(workout, hand)
        ? { ...setIn(set.sessionId, hand), id: set.id }
        : set
    )
  })),
  removeSet: updating((workout, hand) => ({
    ...workout,
    sets: workout.sets.filter(set => set !== pickSet(workout, hand))
  })),
  finish: updating((workout, { now }) => finished(workout, now)),
  discard: updating(discarded),
  rename: updating((workout, { owner, step }) =>
    withSession(workout, { name: `${owner} ${step}` })
  ),
  share: updating(workout =>
    withSession(workout, { shared: !workout.session.shared })
  ),

  async removeWorkout(hand) {
    const { session } = (await pickWorkout(hand)) ?? {};

    if (session) {
      await hand.store.workouts.remove(session.id);
      lastRemoved.set(hand.store, session);

      return [{ resource: 'sessions', id: session.id, data: null }];
    }
  },

  async undoRemove({ store }) {
    const session = lastRemoved.get(store);

    if (lastRemoved.delete(store)) {
      const isBack = await store.workouts.get(session.id);

      await store.workouts.create({ session, sets: [] });

      return isBack ? [] : [intentOf('sessions', session)];
    }
  },

  async recordHeartRate(hand) {
    const { session } = (await pickWorkout(hand)) ?? {};

    if (session) {
      const chunk = {
        id: `${session.id}.${hand.value % 2}`,
        sessionId: session.id,
        startedAt: session.startedAt,
        samples: `03c${'0ah'.repeat(hand.step)}`
      };

      await hand.store.heartRate.put([chunk]);

      return [intentOf('heart-rate-chunks', chunk)];
    }
  }
} satisfies Record<string, Edit>;
