import { bestSetIds } from '@ironcue/domain/logging/best-sets';
import {
  isUnlikelyWeight,
  lacksWeight
} from '@ironcue/domain/logging/plausibility';
import {
  applyProgression,
  progressionOf
} from '@ironcue/domain/logging/progression';
import { bestsOf } from '@ironcue/domain/training/bests';
import { performancesOf } from '@ironcue/domain/training/performance';
import { blocksOf } from '@ironcue/domain/training/workout';
import { fromKg, toKg } from '@ironcue/domain/units';
import {
  aPlan,
  NOW,
  shown,
  SQUAT,
  underWay
} from '@test/domain/logging/support';
import { aSet, aWorkout } from '@test/support/records';
import { describe, expect, it } from 'vitest';

function bestsAfter(sets, tracking = 'weightReps') {
  return bestsOf(
    performancesOf(aWorkout(sets), () => tracking),
    tracking
  );
}

describe('the best mark', () => {
  function marked(today, history, tracking = 'weightReps') {
    return [
      ...bestSetIds(
        aWorkout(today).sets,
        { ...SQUAT, tracking },
        bestsAfter(history, tracking)
      )
    ];
  }

  it('goes to each set that raises a best, not to one that ties it', () => {
    const today = [
      { id: 'tie' },
      { id: 'heavier', weight: 105 },
      { id: 'again', weight: 105 },
      { id: 'longer', weight: 50, reps: 20 }
    ];

    expect(marked(today, [{}])).toEqual(['heavier', 'longer']);
  });

  it('skips warm-ups, failed attempts, unticked rows and a first session', () => {
    expect(
      marked(
        [
          { weight: 200, kind: 'warmup' },
          { weight: 200, reps: 0 },
          { weight: 200, completed: false }
        ],
        [{}]
      )
    ).toEqual([]);
    expect(marked([{}, { weight: 110 }], [])).toEqual([]);
  });

  it('goes to less help', () => {
    expect(
      marked(
        [{ weight: 40 }, { id: 'less', weight: 20 }],
        [{ weight: 30 }],
        'assisted'
      )
    ).toEqual(['less']);
  });
});

describe('an unlikely weight', () => {
  const bests = bestsAfter([{ weight: 37.5 }]);

  it.each([
    [375, [], true],
    [75, [], false],
    [80, [{ weight: 70 }], true],
    [80, [{ weight: 80 }], false],
    [800, [{ weight: 80 }], true]
  ])('%d kg over a best of 37.5, after %j: %s', (weight, today, unlikely) => {
    expect(
      isUnlikelyWeight(aSet({ weight }), aWorkout(today), bests, 'weightReps')
    ).toBe(unlikely);
  });

  it('needs a best, and a load rather than help', () => {
    expect(isUnlikelyWeight(aSet(), aWorkout([]), {}, 'weightReps')).toBe(
      false
    );
    expect(isUnlikelyWeight(aSet(), aWorkout([]), bests, 'assisted')).toBe(
      false
    );
  });
});

describe('more weight', () => {
  function suggest(
    lastTime,
    { today = lastTime, plan = null, units = 'kg', ...exercise } = {}
  ) {
    const [block] = blocksOf(underWay(today));

    return progressionOf(
      { ...block, plan },
      aWorkout(lastTime).sets,
      { ...SQUAT, ...exercise },
      units
    );
  }

  function twice(set) {
    return [set, set];
  }

  it('is one step of the equipment, in the user’s units', () => {
    expect(suggest(twice({})).weight).toBe(102.5);
    expect(
      suggest(twice({ weight: 20 }), { equipment: 'dumbbell' }).weight
    ).toBe(22);
    expect(
      fromKg(
        suggest(twice({ weight: toKg(225, 'lb') }), { units: 'lb' }).weight,
        'lb'
      )
    ).toBe(230);
  });

  it('is less help when assisted, down to none', () => {
    expect(
      suggest(twice({ weight: 20 }), { tracking: 'assisted' }).weight
    ).toBe(17.5);
    expect(suggest(twice({ weight: 2 }), { tracking: 'assisted' }).weight).toBe(
      0
    );
  });

  it('restarts a rep range, and leaves warm-ups alone', () => {
    const today = [
      { id: 'w', kind: 'warmup' },
      { id: 'a', reps: 10 },
      { id: 'b', reps: 10 }
    ];
    const applied = applyProgression(
      underWay(today),
      suggest(today, { plan: aPlan({ targetReps: 8, targetRepsMax: 10 }) })
    );

    expect(shown(applied, 'weight')).toEqual([[100, 102.5, 102.5]]);
    expect(shown(applied, 'reps')).toEqual([[5, 8, 8]]);
  });

  it.each([
    ['reps fell off', [{}, { reps: 4 }], {}],
    ['there was one set', [{}], {}],
    ['a set was all-out', [{}, { rpe: 10 }], {}],
    [
      'the range was not topped',
      twice({}),
      { plan: aPlan({ targetRepsMax: 8 }) }
    ],
    [
      'the plan is a percentage',
      twice({}),
      { plan: aPlan({ targetPercent: 80 }) }
    ],
    ['today is heavier already', twice({}), { today: [{ weight: 105 }] }],
    ['the work has begun', twice({}), { today: [{ completed: true }, {}] }]
  ])('is not suggested when %s', (_, lastTime, options) => {
    expect(suggest(lastTime, options)).toBeUndefined();
  });
});

describe('a blank weight', () => {
  function asks(today, history = [{}], tracking = 'weightReps') {
    const workout = underWay(today);

    return lacksWeight(
      workout.sets.at(-1),
      workout,
      bestsAfter(history, tracking),
      tracking
    );
  }

  it('is asked for on a weighted lift, the first time too', () => {
    expect(asks([{ weight: 0 }])).toBe(true);
    expect(asks([{ weight: 0 }], [])).toBe(true);
    expect(asks([{ weight: 20 }])).toBe(false);
  });

  it('passes where none is usual', () => {
    const done = { weight: 0, completed: true, completedAt: NOW };

    expect(asks([{ weight: 0 }], [{}], 'bodyweight')).toBe(false);
    expect(asks([{ weight: 0, kind: 'warmup' }])).toBe(false);
    expect(asks([{ weight: 0 }], [{ weight: 0 }])).toBe(false);
    expect(asks([done, { weight: 0 }])).toBe(false);
  });
});
