import {
  applyRevision,
  beginRevision,
  hasChanges,
  revisionSchema
} from '@ironcue/domain/history/revision';
import { withSession } from '@ironcue/domain/lifecycle/finish';
import {
  moveBlock,
  patchBlock,
  removeBlock
} from '@ironcue/domain/logging/block-edits';
import {
  findSet,
  patchSet,
  tickSet,
  untickSet,
  withoutSets,
  withSets
} from '@ironcue/domain/logging/set-edits';
import { blocksOf, newBlock } from '@ironcue/domain/training/workout';
import { aWorkout } from '@test/support/records';
import { expect, it } from 'vitest';

const STORED = aWorkout([
  { id: 'a', completedAt: '2026-03-02T17:10:00Z' },
  { id: 'b' },
  { id: 'hidden', completed: false },
  { id: 'skipped', exerciseId: 'deadlift', completed: false },
  { id: 'bench', exerciseId: 'bench-press' }
]);

/** As after a reload: no record is the same object as a stored one. */
function revised(edit) {
  const revision = beginRevision(STORED, false);

  return revisionSchema.parse(
    JSON.parse(JSON.stringify({ ...revision, workout: edit(revision.workout) }))
  );
}

function merged(edit, latest = STORED) {
  return applyRevision(revised(edit), latest);
}

function plus(workout, fields) {
  return withSets(workout, [{ ...STORED.sets[1], order: 9, ...fields }]);
}

function idsOf({ sets }) {
  return sets.map(({ id }) => id);
}

it('changes nothing when nothing was edited', () => {
  expect(hasChanges(revised(workout => workout))).toBe(false);
  expect(merged(workout => workout)).toEqual(STORED);
});

it('keeps what another device edited, added, ticked and deleted', () => {
  let latest = withSession(plus(STORED, { id: 'late' }), { name: 'Theirs' });

  latest = patchSet(patchSet(latest, 'a', { reps: 8 }), 'hidden', {
    completed: true
  });
  latest = withoutSets(latest, [{ id: 'b' }]);

  expect(
    merged(workout => patchSet(workout, 'a', { weight: 110 }), latest)
  ).toEqual(patchSet(latest, 'a', { weight: 110 }));
});

it('removes only the sets that the user saw', () => {
  const result = merged(
    workout => removeBlock(workout, 'block-squat'),
    plus(STORED, { id: 'late' })
  );

  expect(idsOf(result)).toEqual(['hidden', 'skipped', 'bench', 'late']);
  expect(blocksOf(result).map(idsOf)).toEqual([['bench'], ['late']]);
});

it('keeps a set that one side deleted and the other changed', () => {
  const change = workout => patchSet(workout, 'b', { reps: 8 });
  const remove = workout => withoutSets(workout, [{ id: 'b' }]);

  expect(findSet(merged(remove, change(STORED)), 'b')).toMatchObject({
    reps: 8
  });
  expect(findSet(merged(change, remove(STORED)), 'b')).toMatchObject({
    reps: 8
  });
});

it('hides a set that was unticked, and leaves out a new row that never was', () => {
  const result = merged(workout =>
    plus(untickSet(workout, 'b'), { id: 'blank', completed: false })
  );

  expect(result).toEqual(untickSet(STORED, 'b'));
});

it('keeps the time of a set that was unticked and ticked again', () => {
  expect(
    merged(workout =>
      tickSet(untickSet(workout, 'a'), 'a', '2027-01-01T00:00:00.000Z')
    )
  ).toEqual(STORED);
});

it('reorders exercises around hidden and new ones, and keeps their new notes', () => {
  const [squat, ...others] = STORED.session.blocks;
  const latest = withSession(STORED, {
    blocks: [
      { ...squat, note: 'Theirs' },
      ...others,
      newBlock('block-dip', 'dip')
    ]
  });
  const { session } = merged(
    workout =>
      moveBlock(
        patchBlock(workout, 'block-bench-press', { note: 'Mine' }),
        'block-bench-press',
        0
      ),
    latest
  );

  expect(
    session.blocks.map(({ exerciseId, note }) => [exerciseId, note])
  ).toEqual([
    ['bench-press', 'Mine'],
    ['deadlift', ''],
    ['squat', 'Theirs'],
    ['dip', '']
  ]);
});

it('adds a set once, even if the same draft is saved twice', () => {
  const add = workout => plus(workout, { id: 'new' });

  expect(idsOf(merged(add, merged(add)))).toEqual([...idsOf(STORED), 'new']);
});
