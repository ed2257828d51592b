import { PLATE_SIZES, USUAL_PLATES } from '@ironcue/domain/plates/gear';
import { loadBar, stacksOf } from '@ironcue/domain/plates/loading';
import fc from 'fast-check';
import { expect, it } from 'vitest';

it.each([
  [
    'loads kilograms heaviest first',
    102.5,
    20,
    USUAL_PLATES.kg,
    [25, 15, 1.25],
    0
  ],
  ['loads pounds', 225, 45, USUAL_PLATES.lb, [45, 45], 0],
  [
    'passes over a heavy plate that leads nowhere',
    100,
    20,
    [25, 20],
    [20, 20],
    0
  ],
  ['goes over when that is nearer', 233, 45, USUAL_PLATES.lb, [45, 45, 5], 2],
  ['stays under on a tie', 62.5, 20, [20, 2.5], [20], -2.5],
  ['leaves the bar empty below its own weight', 15, 20, USUAL_PLATES.kg, [], 5],
  ['leaves the bar empty without plates', 60, 20, [], [], -40],
  ['takes a bar of any weight', 47.3, 7.3, USUAL_PLATES.kg, [20], 0]
])('%s', (_, target, bar, sizes, perSide, difference) => {
  expect(loadBar(target, bar, sizes)).toEqual({
    perSide,
    difference,
    total: target + difference
  });
});

it.each(['kg', 'lb'])('is exact in %s wherever the plates allow it', units => {
  const sum = plates => plates.reduce((total, size) => total + size, 0);

  fc.assert(
    fc.property(fc.array(fc.constantFrom(...PLATE_SIZES[units])), plates => {
      const { perSide, difference } = loadBar(20 + 2 * sum(plates), 20, [
        ...new Set(plates)
      ]);

      expect(difference).toBe(0);
      expect(sum(perSide)).toBe(sum(plates));
      expect(plates).toEqual(expect.arrayContaining(perSide));
    })
  );
});

it('counts plates by size once there are too many to show singly', () => {
  expect(stacksOf([25, 25])).toHaveLength(2);
  expect(stacksOf(loadBar(1000, 20, USUAL_PLATES.kg).perSide)).toEqual([
    { size: 25, count: 19 },
    { size: 15, count: 1 }
  ]);
});
