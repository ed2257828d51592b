import { findByName, sortByName } from '@ironcue/domain/names';
import { expect, it } from 'vitest';

const templates = ['Week 10 push', 'week 2 pull', 'Épaules', 'Arms'].map(
  name => ({ id: name, name })
);

it('sorts by name, whatever the case or accent, with numbers by value', () => {
  expect(sortByName(templates).map(({ name }) => name)).toEqual([
    'Arms',
    'Épaules',
    'week 2 pull',
    'Week 10 push'
  ]);
});

it.each([
  ['PUSH week', ['Week 10 push']],
  ['epau', ['Épaules']],
  ['legs', []]
])('finds %s', (query, names) => {
  expect(findByName(templates, query).map(({ name }) => name)).toEqual(names);
});
