import { adherenceOf } from '@ironcue/domain/coaching/adherence';
import { attentionOf } from '@ironcue/domain/coaching/attention';
import {
  inviteCodeSchema,
  makeInviteCode
} from '@ironcue/domain/coaching/invite';
import { groupBy } from '@ironcue/domain/collections';
import { shiftDate } from '@ironcue/domain/dates';
import { expect, it } from 'vitest';

const today = '2027-03-31';
const day = offset => shiftDate(today, offset);
const on = (offset, status) => ({ dueDate: day(offset), status });

it('makes every character of a code equally likely', () => {
  let next = 200;
  const everyByteInTurn = count =>
    Uint8Array.from({ length: count }, () => next++ % 256);
  const codes = Array.from({ length: 124 }, () =>
    makeInviteCode(everyByteInTurn)
  );
  const counts = [...groupBy(codes.join(''), char => char).values()].map(
    ({ length }) => length
  );

  expect(counts).toEqual(Array(31).fill(24));
  expect(inviteCodeSchema.array().parse(codes).join('')).not.toMatch(/[ILO01]/);
});

it('counts 30 days for adherence, with workouts done early and without pending ones', () => {
  const outcomes = [
    on(-30, 'missed'),
    on(-29, 'missed'),
    on(-1, 'done'),
    on(0, 'pending'),
    on(1, 'done')
  ];

  expect(adherenceOf(outcomes, today)).toEqual({
    done: 2,
    missed: 1,
    adherencePct: 67
  });
  expect(adherenceOf([on(0, 'pending')], today).adherencePct).toBeNull();
});

it.each([
  [
    'a miss that was followed by a workout',
    { assignments: [on(-3, 'missed'), on(-1, 'done')] },
    []
  ],
  [
    'a miss seen by a later sync',
    { assignments: [on(-3, 'missed')] },
    ['missed']
  ],
  [
    'a miss since the last sync',
    { assignments: [on(-3, 'missed')], lastSyncDate: day(-3) },
    ['notSynced', 'missed']
  ],
  ['a silent week', { lastSyncDate: day(-7) }, ['notSynced']],
  [
    'a programme with a week left',
    { last: { dueDate: day(7), programme: { name: 'A' } } },
    ['programmeEnding']
  ],
  [
    'a programme long over',
    { last: { dueDate: day(-15), programme: { name: 'A' } } },
    []
  ],
  ['a last single workout', { last: { dueDate: day(1), programme: null } }, []]
])('judges %s', (_, situation, reasons) => {
  const found = attentionOf({
    today,
    lastSyncDate: today,
    assignments: [],
    last: null,
    ...situation
  });

  expect(found.map(({ reason }) => reason)).toEqual(reasons);
});
