import { fixedPlan } from '@dev/server/stand-in-model';
import { expandPlan } from '@ironcue/domain/ai-build/expand';
import { instructionsFor } from '@ironcue/domain/ai-build/instructions';
import { builtProgrammeSchema } from '@ironcue/domain/ai-build/request';
import { shortlistFor } from '@ironcue/domain/ai-build/shortlist';
import { weekPlanSchema } from '@ironcue/domain/ai-build/week-plan';
import { EQUIPMENT } from '@ironcue/domain/records/exercise';
import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { z } from 'zod';

const WISH = {
  goal: 'Strength',
  days: 4,
  weeks: 12,
  equipment: [...EQUIPMENT]
};

const wishes = fc.record({
  goal: fc.constant(WISH.goal),
  days: fc.integer({ min: 1, max: 7 }),
  weeks: fc.integer({ min: 1, max: 12 }),
  equipment: fc.subarray([...EQUIPMENT], { minLength: 1 })
});
const examples = EQUIPMENT.map(kind => [{ ...WISH, equipment: [kind] }]);

test('the short list has each chosen kind of equipment and no other', () => {
  fc.assert(
    fc.property(wishes, wish => {
      const list = shortlistFor(wish.equipment);
      const words = instructionsFor(wish).split(/[\s,]+/);

      expect(new Set(list.map(({ equipment }) => equipment))).toEqual(
        new Set(wish.equipment)
      );
      // About 1,200 tokens, which leaves a small context room for the reply.
      expect(instructionsFor(wish).length).toBeLessThan(3600);
      expect(words).toEqual(expect.arrayContaining(list.map(({ id }) => id)));
    }),
    { seed: 8, examples }
  );
});

test('a plan grows into a valid programme of the days and weeks asked for', () => {
  fc.assert(
    fc.property(wishes, wish => {
      const plan = weekPlanSchema(wish).parse(fixedPlan(wish));
      const built = expandPlan(plan, wish.weeks, randomUUID);

      expect(builtProgrammeSchema.parse(built)).toEqual(built);
      expect(built.days).toHaveLength(wish.days * wish.weeks);
      expect(new Set(built.days.map(day => day.templateId))).toEqual(
        new Set(built.templates.map(({ id }) => id))
      );
    }),
    { seed: 8, examples }
  );
});

test('loads rise by the step, with deloads, on days that leave rest between', () => {
  const { days } = expandPlan(fixedPlan(WISH), 5, randomUUID);

  expect(days.slice(0, 4).map(({ day }) => day)).toEqual([1, 2, 4, 5]);
  expect(
    days.filter(({ day }) => day === 1).map(day => day.loadPercent)
  ).toEqual([100, 102, 104, 62.4, 106]);
});

test('no week asks for more than can be lifted for its reps', () => {
  const exercises = [{ id: 'squat', sets: 3, reps: 10, percent: 90 }];
  const plan = {
    name: 'Eager',
    workouts: [{ name: 'Legs', exercises }],
    weeklyStep: 3,
    deloadEvery: 0
  };
  const percentOver = weeks =>
    expandPlan(plan, weeks, randomUUID).templates[0].items[0].targetPercent;

  expect(percentOver(1)).toBe(75);
  expect(percentOver(12)).toBe(56);
});

test('the JSON schema bounds everything and uses nothing that model servers skip', () => {
  const BOUNDS = { array: 'maxItems', integer: 'maximum', string: 'maxLength' };
  const unbounded = [];
  const written = JSON.stringify(
    z.toJSONSchema(weekPlanSchema(WISH)),
    (key, node) => {
      if (
        node.type &&
        node.type !== 'object' &&
        !node.enum &&
        !node[BOUNDS[node.type]]
      ) {
        unbounded.push(key);
      }

      return node;
    }
  );

  expect(unbounded).toEqual([]);
  expect(written).not.toMatch(/\$ref|uniqueItems|multipleOf|contains/);
});
