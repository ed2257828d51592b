import {
  overallAdherence,
  searchClients
} from '@ironcue/domain/coaching/roster';
import { expect, test } from 'vitest';

test('overall adherence weighs each workout alike', () => {
  expect(
    overallAdherence([
      { done: 9, missed: 0 },
      { done: 0, missed: 1 }
    ])
  ).toBe(90);
});

test('overall adherence is null while nothing was due', () => {
  expect(overallAdherence([{ done: 0, missed: 0 }])).toBeNull();
});

const zoe = { displayName: 'Zoë O’Hara', username: 'deadlifts' };
const li = { displayName: '李明', username: null };

test.each([
  [" o'hara ZOE", [zoe]],
  ['@dead', [zoe]],
  ['明', [li]],
  ['null', []],
  [' ', [zoe, li]]
])('searching clients for "%s" finds those meant', (query, found) => {
  expect(searchClients([zoe, li], query)).toEqual(found);
});
