import { matchPrevious } from '@ironcue/domain/training/previous';
import {
  moveSlot,
  tidySupersets,
  toggleLinkToNext
} from '@ironcue/domain/training/supersets';
import {
  blocksOf,
  isInHistory,
  newBlock
} from '@ironcue/domain/training/workout';
import { aSet, aWorkout } from '@test/support/records';
import { expect, test } from 'vitest';

function weightsByBlock(workout) {
  return blocksOf(workout).map(({ exerciseId, sets }) => [
    exerciseId,
    ...sets.map(set => set.weight)
  ]);
}

test('the same exercise twice makes two blocks', () => {
  const blocks = [newBlock('a', 'squat'), newBlock('b', 'squat')];
  const workout = aWorkout([{ blockId: 'b', weight: 60 }, { blockId: 'a' }], {
    blocks
  });

  expect(weightsByBlock(workout)).toEqual([
    ['squat', 100],
    ['squat', 60]
  ]);
});

test('a set whose block is unknown still shows, under its exercise', () => {
  const sets = [
    { blockId: 'a' },
    { blockId: 'lost', weight: 105 },
    { exerciseId: 'deadlift', weight: 140 }
  ];

  expect(
    weightsByBlock(aWorkout(sets, { blocks: [newBlock('a', 'squat')] }))
  ).toEqual([
    ['squat', 100, 105],
    ['deadlift', 140]
  ]);
});

test('a finished workout leaves out unticked sets, and an active one shows them', () => {
  const sets = [{}, { exerciseId: 'deadlift', completed: false }];

  expect(blocksOf(aWorkout(sets))).toHaveLength(1);
  expect(blocksOf(aWorkout(sets, { state: 'active' }))).toHaveLength(2);
});

test('an auto-closed workout is hidden while it is empty', () => {
  expect(
    isInHistory(aWorkout([{ completed: false }], { autoClosed: true }))
  ).toBe(false);
  expect(isInHistory(aWorkout([{}], { autoClosed: true }))).toBe(true);
});

test('an extra warm-up shifts no hint', () => {
  const previous = [
    aSet({ kind: 'warmup', weight: 60 }),
    aSet(),
    aSet({ kind: 'failure', weight: 105 })
  ];
  const rows = ['warmup', 'warmup', 'normal', 'normal', 'normal'].map(kind => ({
    kind
  }));

  expect(matchPrevious(rows, previous).map(set => set?.weight)).toEqual([
    60,
    undefined,
    100,
    105,
    undefined
  ]);
});

test('supersets join, split and dissolve', () => {
  const slots = groups => groups.map(supersetGroup => ({ supersetGroup }));

  expect(toggleLinkToNext(slots([0, 0, null]), 1)).toEqual(slots([0, 0, 0]));
  expect(toggleLinkToNext(slots([0, 0, 0, 0]), 1)).toEqual(slots([0, 0, 1, 1]));
  expect(moveSlot(slots([0, 0, null]), 0, 1)).toEqual(slots([0, 0, null]));
  expect(moveSlot(slots([0, 0, null]), 1, 2)).toEqual(
    slots([null, null, null])
  );
  expect(tidySupersets(slots([0, 1, 1]))).toEqual(slots([null, 0, 0]));
});
