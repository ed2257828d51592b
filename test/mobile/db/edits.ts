import type { AccountStore } from '@/db/open-store';
import { TRACKINGS } from '@ironcue/domain/records/exercise';
import { SET_KINDS } from '@ironcue/domain/records/set-entry';
import {
  anExercise,
  deleteSet,
  editSession,
  editSet,
  workoutNamed
} from '@test/mobile/db/support';
import {
  array,
  boolean,
  constant,
  constantFrom,
  nat,
  oneof,
  record
} from 'fast-check';

export const WORKOUT_IDS = ['a', 'b', 'constructor', '__proto__'];

// Few values, so that ties, shared months and repeated edits are common.
const id = constantFrom(...WORKOUT_IDS);
const set = record({
  exerciseId: constantFrom('squat', 'deadlift', 'own'),
  weight: constantFrom(0, 20, 100, 102.058),
  reps: constantFrom(0, 1, 5, 13),
  kind: constantFrom(...SET_KINDS),
  completed: oneof(constant(true), boolean())
});
const session = record({
  localDate: constantFrom(
    '2024-12-31',
    '2025-01-01',
    '2025-01-20',
    '2026-06-01'
  ),
  state: constantFrom(
    'finished',
    'finished',
    'finished',
    'active',
    'discarded'
  ),
  origin: constantFrom('logged', 'logged', 'imported', 'external')
}).map(fields => ({
  ...fields,
  startedAt: `${fields.localDate}T10:00:00.000Z`,
  endedAt: null
}));

export const anEdit = oneof(
  {
    weight: 3,
    arbitrary: record({
      do: constant('create'),
      id,
      session,
      sets: array(set, { maxLength: 5 })
    })
  },
  {
    weight: 2,
    arbitrary: record({ do: constant('edit set'), id, nth: nat(2), set })
  },
  record({ do: constant('delete set'), id, nth: nat(2) }),
  record({ do: constant('edit session'), id, session }),
  record({ do: constant('remove'), id }),
  record({
    do: constant('track'),
    tracking: constantFrom(...TRACKINGS, 'assisted')
  }),
  record({ do: constant('remove exercise') })
);

export async function applyEdit(store: AccountStore, edit) {
  const { id } = edit;
  const exists = id && (await store.workouts.get(id));
  const setId = `${id}.${edit.nth}`;

  await {
    create: () =>
      store.workouts.create(workoutNamed(id, edit.sets, edit.session)),
    'edit set': () => exists && editSet(store, setId, edit.set),
    'delete set': () => exists && deleteSet(store, setId),
    'edit session': () => exists && editSession(store, id, edit.session),
    remove: () => store.workouts.remove(id),
    track: () =>
      store.exercises.put('own', anExercise({ tracking: edit.tracking })),
    'remove exercise': () => store.exercises.remove('own')
  }[edit.do]();
}
