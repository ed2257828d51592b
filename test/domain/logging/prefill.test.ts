import {
  extraRow,
  extraWarmup,
  lastTimeAfter,
  prefillRows
} from '@ironcue/domain/logging/prefill';
import { matchPrevious } from '@ironcue/domain/training/previous';
import { fromKg } from '@ironcue/domain/units';
import { aPlan } from '@test/domain/logging/support';
import { aSet } from '@test/support/records';
import { describe, expect, it } from 'vitest';

const warmup = aSet({ kind: 'warmup', weight: 60, reps: 8 });
const first = aSet({ weight: 100, reps: 9 });
const second = aSet({ weight: 105, reps: 3, kind: 'failure' });
const previous = [warmup, first, second];

function brief({ kind, weight, reps }) {
  return `${kind} ${weight}×${reps}`;
}

function rows(sources) {
  return prefillRows({ plan: null, previous: [], units: 'kg', ...sources });
}

describe('a new block', () => {
  it('repeats last time with its warm-ups', () => {
    expect(rows({ previous }).map(brief)).toEqual([
      'warmup 60×8',
      'normal 100×9',
      'normal 105×3'
    ]);
  });

  it('takes the plan before last time', () => {
    expect(
      rows({ previous, plan: aPlan({ targetWeight: 110 }) }).map(brief)
    ).toEqual(['warmup 60×8', 'normal 110×5', 'normal 110×5']);
  });

  it('takes what the plan leaves open from last time, then from the row above', () => {
    expect(
      rows({ previous, plan: aPlan({ targetSets: 3 }) }).map(row => row.weight)
    ).toEqual([60, 100, 105, 105]);
  });

  it('starts a rep range at the reps already reached', () => {
    const plan = aPlan({ targetReps: 8, targetRepsMax: 10 });

    expect(
      rows({ previous: [first, second], plan }).map(row => row.reps)
    ).toEqual([9, 8]);
  });

  it('has one row with no plan or history, blank or like the row above', () => {
    expect(rows({}).map(brief)).toEqual(['normal 0×0']);
    expect(rows({ above: first }).map(brief)).toEqual(['normal 100×9']);
  });

  it.each([
    ['kg', 116.7, 92.5],
    ['lb', 116.7, 205],
    ['lb', 1400, 2200]
  ])(
    'rounds 80%% in %s of a 1RM of %d kg to %d',
    (units, oneRepMaxKg, weight) => {
      const [row] = rows({
        plan: aPlan({ targetPercent: 80 }),
        oneRepMaxKg,
        units
      });

      expect(fromKg(row.weight, units)).toBe(weight);
    }
  );
});

describe('last time', () => {
  it('is not shifted by an extra warm-up', () => {
    expect(matchPrevious([warmup, warmup, first], previous)).toEqual([
      warmup,
      undefined,
      first
    ]);
  });

  it('answers a second block with its own second block', () => {
    expect(lastTimeAfter([[first, first, first]], [[first], [second]])).toEqual(
      [[second]]
    );
  });

  it('carries on into a second block if it had only one', () => {
    expect(lastTimeAfter([[first]], [previous])).toEqual([[second]]);
  });
});

describe('an added row', () => {
  it('follows last time while today does', () => {
    expect(brief(extraRow([first], previous))).toBe('normal 105×3');
  });

  it('repeats the row above once today differs', () => {
    expect(brief(extraRow([aSet({ weight: 80 })], previous))).toBe(
      'normal 80×5'
    );
  });

  it('warms up as last time, then halfway to the working weight', () => {
    const options = { assisted: false, units: 'kg' };

    expect(brief(extraWarmup([first], previous, options))).toBe('warmup 60×8');
    expect(extraWarmup([warmup, first], previous, options).weight).toBe(80);
  });

  it('never warms up with less help than the work has', () => {
    expect(
      extraWarmup([aSet({ weight: 30 })], [], { assisted: true, units: 'kg' })
        .weight
    ).toBe(30);
  });
});
