import {
  agendaOf,
  groupSchedule,
  sessionLinksOf,
  stageOf
} from '@ironcue/domain/coaching/agenda';
import { shiftDate } from '@ironcue/domain/dates';
import { expect, test } from 'vitest';

const THURSDAY = '2027-01-07';
const MONDAY = '2027-01-04';

function due(days: number, fields = {}) {
  return {
    id: String(days),
    dueDate: shiftDate(THURSDAY, days),
    status: 'pending',
    sessionId: null,
    trainerId: null,
    templateId: 'legs',
    programme: null,
    ...fields
  };
}

function shown(assignments, day = {}) {
  const { featured, rows, moreOverdue } = agendaOf(assignments, {
    today: THURSDAY,
    inProgressId: null,
    sessionIds: [],
    ...day
  });

  return [featured?.id, rows.map(({ id }) => id), moreOverdue];
}

function weeks(assignments, view) {
  return groupSchedule(assignments, view, MONDAY).map(group => [
    group.week,
    ...group.assignments.map(({ id }) => id)
  ]);
}

test('a workout is overdue by the device’s date before the server marks it missed', () => {
  const assignments = [
    due(-1),
    due(-1, { status: 'missed' }),
    due(0),
    due(1),
    due(1, { status: 'done' })
  ];

  expect(assignments.map(each => stageOf(each, THURSDAY))).toEqual([
    'overdue',
    'missed',
    'due',
    'upcoming',
    'done'
  ]);
});

test('Today features what is due and lists the nearest two on either side', () => {
  expect(shown([-9, -5, -2, 0, 1, 3, 5].map(days => due(days)))).toEqual([
    '0',
    ['-5', '-2', '1', '3'],
    1
  ]);
});

test('the workout in progress is featured, and today’s stays listed', () => {
  expect(shown([due(0), due(3)], { inProgressId: '3' })).toEqual([
    '3',
    ['0'],
    0
  ]);
});

test('a done workout is listed only if it was due or finished today', () => {
  const done = [-3, -2, 0].map(days =>
    due(days, { status: 'done', sessionId: `session${days}` })
  );

  expect(shown(done, { sessionIds: ['session-2'] })).toEqual([
    undefined,
    ['-2', '0'],
    0
  ]);
});

test('the schedule keeps only undone workouts from earlier weeks, and the past runs backwards', () => {
  const past = [
    due(-12),
    due(-5, { status: 'done' }),
    due(-3, { status: 'done' })
  ];

  expect(weeks([...past, due(3), due(4)], 'current')).toEqual([
    [null, '-12'],
    [MONDAY, '-3', '3'],
    ['2027-01-11', '4']
  ]);
  expect(weeks(past, 'past')).toEqual([
    [MONDAY, '-3'],
    ['2026-12-28', '-5'],
    ['2026-12-21', '-12']
  ]);
});

test('a session names the template only if it is the user’s own, at full load', () => {
  const assignments = [
    due(0),
    due(0, { trainerId: 'dana' }),
    due(0, { programme: { loadPercent: 60 } })
  ];

  expect(assignments.map(each => sessionLinksOf(each).templateId)).toEqual([
    'legs',
    null,
    null
  ]);
});
