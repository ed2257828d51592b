import {
  addBlocks,
  existingBlock,
  moveBlock,
  patchBlock,
  removeBlock,
  restoreBlock,
  toggleSuperset
} from '@ironcue/domain/logging/block-edits';
import { rowNumbers } from '@ironcue/domain/logging/outline';
import { insertRow, tickSet } from '@ironcue/domain/logging/set-edits';
import {
  canRelabel,
  relabelBlock,
  swapBlock,
  swappedSlot
} from '@ironcue/domain/logging/swap';
import { blocksOf, newBlock } from '@ironcue/domain/training/workout';
import {
  aPlan,
  NOW,
  shown,
  SQUAT,
  underWay
} from '@test/domain/logging/support';
import { aSet } from '@test/support/records';
import { describe, expect, it } from 'vitest';

const sets = [
  { id: 'a1', completed: true },
  { id: 'a2' },
  { id: 'b1', exerciseId: 'deadlift' }
];

function blockWithSet(id, exerciseId) {
  return {
    blocks: [newBlock(id, exerciseId)],
    sets: [aSet({ id, exerciseId, blockId: id, completed: false })]
  };
}

function insert(workout, index) {
  return insertRow(
    workout,
    blocksOf(workout)[0],
    index,
    aSet({ id: 'new', completed: false })
  );
}

describe('rows', () => {
  it('go in at any place', () => {
    expect(shown(insert(underWay(sets), 0), 'id')[0]).toEqual([
      'new',
      'a1',
      'a2'
    ]);
    expect(shown(insert(underWay(sets), 1), 'id')[0]).toEqual([
      'a1',
      'new',
      'a2'
    ]);
  });

  it('are numbered apart from warm-ups', () => {
    expect(
      rowNumbers(['warmup', 'warmup', 'normal', 'drop'].map(kind => ({ kind })))
    ).toEqual([1, 2, 1, 2]);
  });

  it('stop at 1,000 with the reason', () => {
    expect(() => insert(underWay(Array(1000).fill({})), 0)).toThrow(
      'at most 1000 sets'
    );
  });
});

describe('blocks', () => {
  it('are two for the same exercise twice', () => {
    expect(
      shown(addBlocks(underWay(sets), blockWithSet('c', 'squat')), 'id')
    ).toEqual([['a1', 'a2'], ['b1'], ['c']]);
  });

  it('stop at 100 with the reason', () => {
    const blocks = Array.from({ length: 100 }, (_, index) =>
      newBlock(`block-${index}`, 'squat')
    );

    expect(() =>
      addBlocks(underWay([], { blocks }), blockWithSet('c', 'squat'))
    ).toThrow('at most 100 exercises');
  });

  it('can be edited when made up for stray sets, which they keep', () => {
    const stray = underWay(sets, { blocks: [] });

    expect(
      existingBlock(patchBlock(stray, 'squat', { note: 'Belt' }), 'squat').note
    ).toBe('Belt');
    expect(shown(moveBlock(stray, 'deadlift', 0), 'id')).toEqual([
      ['b1'],
      ['a1', 'a2']
    ]);
    expect(shown(removeBlock(stray, 'squat'), 'id')).toEqual([['b1']]);
    expect(shown(addBlocks(stray, blockWithSet('c', 'squat')), 'id')).toEqual([
      ['a1', 'a2'],
      ['b1'],
      ['c']
    ]);
  });

  it('come back in their place and superset, beside what was logged since', () => {
    const before = toggleSuperset(underWay(sets), 'block-squat');
    const since = tickSet(removeBlock(before, 'block-squat'), 'b1', NOW);

    expect(since.session.blocks).toMatchObject([{ supersetGroup: null }]);
    expect(blocksOf(restoreBlock(since, before, 'block-squat'))).toEqual(
      blocksOf(tickSet(before, 'b1', NOW))
    );
  });
});

describe('a swap', () => {
  const legPress = blockWithSet('c', 'leg-press');

  it('replaces an exercise that was not begun', () => {
    expect(
      shown(swapBlock(underWay(sets), 'block-deadlift', legPress), 'id')
    ).toEqual([['a1', 'a2'], ['c']]);
  });

  it('leaves done sets under their own exercise', () => {
    expect(
      shown(swapBlock(underWay(sets), 'block-squat', legPress), 'exerciseId')
    ).toEqual([['squat'], ['leg-press'], ['deadlift']]);
  });

  it('moves every set when asked to relabel', () => {
    const [block] = blocksOf(
      relabelBlock(
        underWay(sets),
        'block-squat',
        { id: 'c', exerciseId: 'leg-press' },
        NOW
      )
    );

    expect(block).toMatchObject({
      exerciseId: 'leg-press',
      sets: [
        { id: 'a1', completed: true, weight: 100, editedAt: NOW },
        { id: 'a2' }
      ]
    });
  });

  it('cannot relabel load as help or reps as time', () => {
    expect(
      ['bodyweight', 'assisted', 'timed'].map(tracking =>
        canRelabel(SQUAT, { ...SQUAT, tracking })
      )
    ).toEqual([true, false, false]);
  });

  it('carries over the sets and reps still planned, but not the load', () => {
    const block = {
      ...blocksOf(underWay(sets))[0],
      plan: aPlan({ targetWeight: 100 })
    };

    expect(
      swappedSlot(block, SQUAT, { ...SQUAT, id: 'leg-press' }).plan
    ).toEqual(aPlan({ targetSets: 1 }));
  });
});
