import { templateSchema } from '@ironcue/domain/records/template';
import {
  differsFrom,
  draftOf,
  insertItems,
  nameWithSuffix,
  newItem,
  swapItem,
  templateDraftSchema,
  templateOf
} from '@ironcue/domain/templates/draft';
import { moveSlot } from '@ironcue/domain/training/supersets';
import {
  aTemplate,
  exerciseOf,
  trackingOf
} from '@test/domain/templates/support';
import { aSet } from '@test/support/records';
import { expect, it } from 'vitest';

it('opens items in their stored order, with a key each even if orders repeat', () => {
  const { items } = draftOf(
    aTemplate({ order: 7 }, { order: 2, exerciseId: 'deadlift' }, { order: 7 })
  );

  expect(items.map(item => item.exerciseId)).toEqual([
    'deadlift',
    'squat',
    'squat'
  ]);
  expect(new Set(items.map(item => item.key)).size).toBe(3);
});

it('saves items in the order shown, without their keys', () => {
  const draft = draftOf(aTemplate({}, { exerciseId: 'deadlift' }));

  expect(templateOf({ ...draft, items: moveSlot(draft.items, 0, 1) })).toEqual(
    aTemplate({ exerciseId: 'deadlift' }, {})
  );
});

it('sees no change in an edit that was taken back', () => {
  const saved = aTemplate({ order: 3 }, { order: 9, exerciseId: 'deadlift' });
  const moved = moveSlot(draftOf(saved).items, 0, 1);

  expect(differsFrom(saved, { name: 'Lower', items: moved })).toBe(true);
  expect(
    differsFrom(saved, { name: 'Lower ', items: moveSlot(moved, 1, 0) })
  ).toBe(false);
});

it('keeps a draft whose name cannot be saved', () => {
  const draft = { ...draftOf(aTemplate({})), name: 'x'.repeat(61) };

  expect(templateDraftSchema.parse(draft)).toEqual(draft);
});

it('takes a 40th exercise and refuses a 41st', () => {
  const { items } = draftOf(aTemplate(...Array(39).fill({})));

  expect(insertItems(items, items.slice(0, 1))).toHaveLength(40);
  expect(() => insertItems(items, items.slice(0, 2))).toThrow('at most 40');
});

it('ends a superset that lost its partner, unless the partner is put back', () => {
  const { name, items } = draftOf(
    aTemplate({ supersetGroup: 0 }, { supersetGroup: 0 })
  );

  expect(
    templateOf({ name, items: [items[1]] }).items[0].supersetGroup
  ).toBeNull();
  expect(insertItems([items[1]], [items[0]], 0)).toEqual(items);
});

it('swaps an exercise, keeping the plan but never the old weight', () => {
  const [old] = draftOf(
    aTemplate({ targetRepsMax: 8, targetWeight: 140, restSeconds: 180 })
  ).items;
  const swapTo = (id, sets = []) =>
    swapItem(old, newItem(id, sets, trackingOf(id)), exerciseOf);

  expect(swapTo('bench-press', [aSet({ weight: 70 })])).toEqual({
    ...old,
    exerciseId: 'bench-press',
    targetWeight: 70
  });
  expect(swapTo('plank')).toMatchObject({
    targetReps: 0,
    targetRepsMax: null,
    targetWeight: null,
    targetSeconds: 30,
    restSeconds: 180
  });
  expect(swapTo('squat')).toBe(old);
});

it.each(['Push', 'x'.repeat(60), '💪'.repeat(30)])(
  'names a copy of %s within the limit',
  name => {
    expect(
      templateSchema.shape.name.parse(nameWithSuffix(name, ' copy'))
    ).toMatch(/\S copy$/);
  }
);
