import {
  beginEntry,
  enterValue,
  revertEntry
} from '@ironcue/domain/logging/entry';
import { tickSet } from '@ironcue/domain/logging/set-edits';
import { NOW, shown, underWay } from '@test/domain/logging/support';
import { expect, it } from 'vitest';

function typeWeights(workout, ...values) {
  const entry = beginEntry(workout, 'a', 'weight');

  return values.reduce(
    (edited, value) => enterValue(edited, entry, value, NOW),
    workout
  );
}

it('leads the unticked rows below that repeated the old value', () => {
  const workout = underWay([
    {},
    { id: 'a' },
    { completed: true },
    {},
    { weight: 80 },
    {}
  ]);

  expect(shown(typeWeights(workout, 105), 'weight')).toEqual([
    [100, 105, 100, 105, 80, 100]
  ]);
});

it('leaves a row alone whose value the typing only passes through', () => {
  const workout = underWay([{ id: 'a', weight: 20 }, { weight: 10 }]);

  expect(shown(typeWeights(workout, 1, 10, 100), 'weight')).toEqual([
    [100, 10]
  ]);
});

it('leads neither working sets from a warm-up nor another exercise', () => {
  const workout = underWay([
    { id: 'a', kind: 'warmup' },
    {},
    { exerciseId: 'deadlift', kind: 'warmup' }
  ]);

  expect(shown(typeWeights(workout, 60), 'weight')).toEqual([[60, 100], [100]]);
});

it('marks only a done set as edited, and only if its value changes', () => {
  const workout = underWay([{ id: 'a', completed: true }, {}]);

  expect(shown(typeWeights(workout, 105), 'editedAt')).toEqual([[NOW, null]]);
  expect(typeWeights(workout, 100)).toBe(workout);
});

it('leaves no prefix behind when the text is refused', () => {
  const workout = underWay([
    { id: 'a', weight: 60, completed: true },
    { weight: 60 }
  ]);

  expect(
    revertEntry(
      typeWeights(workout, 1, 10, 100),
      beginEntry(workout, 'a', 'weight')
    )
  ).toEqual(workout);
});

it('lets go of a row that is ticked meanwhile', () => {
  const workout = underWay([{ id: 'a' }, { id: 'b' }]);
  const entry = beginEntry(workout, 'a', 'weight');

  expect(
    shown(enterValue(tickSet(workout, 'b', NOW), entry, 90, NOW), 'weight')
  ).toEqual([[90, 100]]);
});

it('begins nothing on a set that is gone', () => {
  expect(beginEntry(underWay([{}]), 'a', 'weight')).toBeUndefined();
});

it('does not pass a failed attempt on to the rows below', () => {
  const workout = underWay([{ id: 'a' }, {}]);
  const entry = beginEntry(workout, 'a', 'reps');

  expect(shown(enterValue(workout, entry, 0, NOW), 'reps')).toEqual([[0, 5]]);
});
