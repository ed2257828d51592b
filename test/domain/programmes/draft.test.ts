import { PROBLEMS } from '@ironcue/domain/problems';
import {
  changesAnything,
  firstMissing,
  firstUnscalable,
  programmeDraftOf,
  programmeDraftSchema,
  programmeOf,
  templatesById
} from '@ironcue/domain/programmes/draft';
import {
  insertWeeks,
  moveDay,
  removeWeek,
  replaceTemplate,
  REST_WEEK
} from '@ironcue/domain/programmes/weeks';
import { programmeSchema } from '@ironcue/domain/records/programme';
import { expect, it } from 'vitest';

const legs = { id: 'legs', name: 'Legs', items: [] };
const programme = programmeSchema.parse({
  name: 'Block',
  source: 'ai',
  weeks: 3,
  deloadWeeks: [3],
  days: [
    { week: 1, day: 1, templateId: 'legs' },
    { week: 1, day: 4, templateId: 'constructor', loadPercent: 90 },
    { week: 3, day: 2, templateId: 'constructor', loadPercent: 60 }
  ]
});
const draft = programmeDraftOf(programme);

function daysOf(weeks) {
  return programmeOf({ ...draft, weeks }).days.map(day =>
    Object.values(day).join(' ')
  );
}

it('gives a programme back whole from its kept draft', () => {
  expect(programmeOf(programmeDraftSchema.parse(draft))).toEqual(programme);
});

it('sees no change in the order of days, outer spaces or an untouched template', () => {
  const reordered = { ...programme, days: [...programme.days].reverse() };

  expect(
    changesAnything(
      { ...draft, name: ' Block ', templates: [legs] },
      reordered,
      [legs]
    )
  ).toBe(false);
});

it.each([
  ['a new name', { name: 'Other' }],
  ['an empty week', { weeks: [...draft.weeks, REST_WEEK] }],
  ['an edited template', { templates: [{ ...legs, name: 'Lower' }] }],
  ['a new template', { templates: [{ ...legs, id: 'new' }] }]
])('sees %s as a change', (_, change) => {
  expect(changesAnything({ ...draft, ...change }, programme, [legs])).toBe(
    true
  );
});

it('renumbers days and deloads as weeks come and go', () => {
  const longer = insertWeeks(draft.weeks, [REST_WEEK], 1);

  expect(programmeOf({ ...draft, weeks: longer }).deloadWeeks).toEqual([4]);
  expect(daysOf(removeWeek(draft.weeks, 0))).toEqual(['2 2 constructor 60']);
});

it('keeps to 1 to 52 weeks', () => {
  const year = insertWeeks(draft.weeks, Array(49).fill(REST_WEEK));

  expect(() => insertWeeks(year, [REST_WEEK])).toThrow(PROBLEMS.weeks_range);
  expect(() => removeWeek([REST_WEEK], 0)).toThrow(PROBLEMS.weeks_range);
});

it('moves a day, swapping with a workout that is in the way', () => {
  expect(daysOf([moveDay(draft.weeks[0], 1, 7)])).toEqual([
    '1 4 constructor 90',
    '1 7 legs 100'
  ]);
  expect(daysOf([moveDay(draft.weeks[0], 1, 4)])).toEqual([
    '1 1 constructor 90',
    '1 4 legs 100'
  ]);
});

it('finds a deleted template, and mends its days by replacing or resting', () => {
  expect(firstMissing(draft.weeks, templatesById([legs]))).toBe('constructor');
  expect(daysOf(replaceTemplate(draft.weeks, 'constructor', 'legs'))).toEqual([
    '1 1 legs 100',
    '1 4 legs 90',
    '3 2 legs 60'
  ]);
  expect(daysOf(replaceTemplate(draft.weeks, 'constructor', null))).toEqual([
    '1 1 legs 100'
  ]);
});

it.each([
  [60, {}, 'Legs'],
  [100, {}, undefined],
  [60, { targetWeight: 80 }, undefined],
  [60, { targetPercent: 75 }, undefined]
])(
  'finds a load that would change nothing: %i%% of %j',
  (loadPercent, item, name) => {
    const weeks = [{ days: [{ templateId: 't', loadPercent }] }];
    const templates = new Map([['t', { name: 'Legs', items: [{}, item] }]]);

    expect(firstUnscalable(weeks, templates)).toBe(name);
  }
);
