import {
  itemsFromWorkout,
  reviseTemplate
} from '@ironcue/domain/templates/from-workout';
import { aTemplate, anItem, trackingOf } from '@test/domain/templates/support';
import { aWorkout } from '@test/support/records';
import { describe, expect, it } from 'vitest';

const THREE = [{}, {}, {}];

/** A block for each `[item, sets]`. */
function workoutOf(...done) {
  return aWorkout(
    done.flatMap(([{ exerciseId }, sets], index) =>
      sets.map(set => ({ exerciseId, blockId: `b${index}`, ...set }))
    ),
    {
      blocks: done.map(([item], index) => ({
        ...item,
        id: `b${index}`,
        plan: item
      }))
    }
  );
}

it('makes items of the exercises that had a working set', () => {
  const workout = workoutOf(
    [
      anItem({ exerciseId: 'deadlift', supersetGroup: 0 }),
      [{ kind: 'warmup' }, { completed: false }]
    ],
    [anItem({ supersetGroup: 0, restSeconds: 180, note: 'Belt' }), THREE]
  );

  expect(itemsFromWorkout(workout, trackingOf)).toEqual([
    anItem({ targetWeight: 100, restSeconds: 180, note: 'Belt' })
  ]);
});

describe('reviseTemplate', () => {
  const template = aTemplate(
    { targetWeight: 100, note: 'Belt' },
    { exerciseId: 'deadlift', targetPercent: 70 }
  );
  const [squat, deadlift] = template.items;
  const revise = (...done) =>
    reviseTemplate(template, workoutOf(...done), trackingOf);

  it('finds nothing to change in a workout done to plan, warm-ups aside', () => {
    expect(
      revise(
        [squat, [{ kind: 'warmup', weight: 60 }, ...THREE]],
        [deadlift, THREE]
      )
    ).toEqual({ items: template.items, changes: [] });
  });

  it('takes the new weight and keeps the template’s note', () => {
    const { items, changes } = revise(
      [{ ...squat, note: 'Felt heavy' }, Array(3).fill({ weight: 105 })],
      [deadlift, THREE]
    );

    expect(items).toEqual([{ ...squat, targetWeight: 105 }, deadlift]);
    expect(changes).toEqual([
      { kind: 'targets', before: squat, item: items[0] }
    ]);
  });

  it('keeps a skipped exercise and drops a removed one', () => {
    expect(
      revise([squat, THREE], [deadlift, [{ completed: false }]]).changes
    ).toEqual([]);
    expect(revise([squat, THREE])).toEqual({
      items: [squat],
      changes: [{ kind: 'removed', item: deadlift }]
    });
  });

  it('keeps a set that was only skipped, and drops a deleted one', () => {
    expect(
      revise([squat, [{}, {}, { completed: false }]], [deadlift, [{}, {}]])
        .items
    ).toMatchObject([{ targetSets: 3 }, { targetSets: 2 }]);
  });

  it('names each change of exercises, rest, order and supersets', () => {
    const { items, changes } = revise(
      [{ ...deadlift, restSeconds: 60 }, THREE],
      [{ ...squat, supersetGroup: 0 }, THREE],
      [anItem({ exerciseId: 'bench-press', supersetGroup: 0 }), THREE]
    );

    expect(
      items.map(item => [item.exerciseId, item.order, item.supersetGroup])
    ).toEqual([
      ['deadlift', 0, null],
      ['squat', 1, 0],
      ['bench-press', 2, 0]
    ]);
    expect(changes.map(({ kind }) => kind)).toEqual([
      'rest',
      'added',
      'order',
      'supersets'
    ]);
  });

  it('knows which of two items of one exercise was removed', () => {
    const twice = aTemplate(
      { targetSets: 1, targetReps: 1, note: 'Top set' },
      { targetWeight: 100, note: 'Back-off' }
    );

    expect(
      reviseTemplate(twice, workoutOf([twice.items[1], THREE]), trackingOf)
        .changes
    ).toEqual([{ kind: 'removed', item: twice.items[0] }]);
  });
});
