import { toggleSuperset } from '@ironcue/domain/logging/block-edits';
import { nextSet, restsAfter } from '@ironcue/domain/logging/next-set';
import { tickSet } from '@ironcue/domain/logging/set-edits';
import { swapBlock } from '@ironcue/domain/logging/swap';
import { NOW, underWay } from '@test/domain/logging/support';
import { expect, it } from 'vitest';

const deadlifts = [
  { id: 'b1', exerciseId: 'deadlift' },
  { id: 'b2', exerciseId: 'deadlift' }
];

/** Ticks each suggested set in turn; a bar marks a rest. */
function walk(workout, first = nextSet(workout).id) {
  const steps = [];

  for (let id = first; id; id = nextSet(workout)?.id) {
    workout = tickSet(
      workout,
      id,
      new Date(Date.parse(NOW) + steps.length).toISOString()
    );
    steps.push(restsAfter(workout, id) ? `${id} |` : id);
  }

  return steps.join(' ');
}

it('goes through straight sets in order, resting after each', () => {
  expect(walk(underWay([{ id: 'a1' }, { id: 'a2' }, ...deadlifts]))).toBe(
    'a1 | a2 | b1 | b2 |'
  );
});

it('follows the user to a later exercise, then returns to what was passed over', () => {
  expect(walk(underWay([{ id: 'a1' }, ...deadlifts]), 'b1')).toBe(
    'b1 | b2 | a1 |'
  );
});

it('alternates through a superset after its warm-ups, resting between rounds', () => {
  const workout = underWay([
    { id: 'w', kind: 'warmup' },
    { id: 'a1' },
    { id: 'a2' },
    { id: 'a3' },
    ...deadlifts
  ]);

  expect(walk(toggleSuperset(workout, 'block-squat'))).toBe(
    'w | a1 b1 | a2 b2 | a3 |'
  );
});

it('completes a round that was begun with its second exercise', () => {
  const workout = underWay([{ id: 'a1' }, { id: 'a2' }, ...deadlifts]);

  expect(walk(toggleSuperset(workout, 'block-squat'), 'b1')).toBe(
    'b1 a1 | a2 b2 |'
  );
});

it.each([
  ['block-squat', 'c2 b2 | c3 b3 |'],
  ['block-deadlift', 'a2 c2 | a3 c3 |']
])(
  'keeps a superset’s rounds when %s is swapped part-way',
  (blockId, steps) => {
    const done = { completed: true, completedAt: '2026-03-02T17:10:00.000Z' };
    const workout = underWay([
      { id: 'a1', ...done },
      { id: 'a2' },
      { id: 'a3' },
      { id: 'b1', exerciseId: 'deadlift', ...done },
      { id: 'b2', exerciseId: 'deadlift' },
      { id: 'b3', exerciseId: 'deadlift' }
    ]);
    const { session, sets } = underWay([
      { id: 'c2', exerciseId: 'leg-press' },
      { id: 'c3', exerciseId: 'leg-press' }
    ]);
    const swapped = swapBlock(toggleSuperset(workout, 'block-squat'), blockId, {
      blocks: [{ ...session.blocks[0], supersetGroup: 0 }],
      sets
    });

    expect(walk(swapped)).toBe(steps);
  }
);

it('keeps short exercises of a giant set in the same rounds', () => {
  const workout = underWay([
    { id: 'a1' },
    { id: 'a2' },
    ...deadlifts,
    ...['c1', 'c2', 'c3', 'c4'].map(id => ({ id, exerciseId: 'plank' }))
  ]);

  expect(
    walk(
      toggleSuperset(toggleSuperset(workout, 'block-squat'), 'block-deadlift')
    )
  ).toBe('a1 b1 c1 | a2 b2 c2 | c3 | c4 |');
});

it('does not rest before a drop set', () => {
  expect(
    walk(underWay([{ id: 'a1' }, { id: 'drop', kind: 'drop' }, { id: 'a2' }]))
  ).toBe('a1 drop | a2 |');
});

it('never returns to a skipped warm-up', () => {
  expect(
    walk(underWay([{ id: 'w', kind: 'warmup' }, { id: 'a1' }]), 'a1')
  ).toBe('a1 |');
});
