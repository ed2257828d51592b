import { localDateOf, shiftDate } from '@ironcue/domain/dates';
import {
  beginForgotten,
  forgottenSession
} from '@ironcue/domain/history/forgotten-workout';
import {
  applyRevision,
  beginRevision,
  detailProblems,
  hasChanges
} from '@ironcue/domain/history/revision';
import {
  readTimeOfDay,
  writeTimeOfDay
} from '@ironcue/domain/history/time-of-day';
import { summarise } from '@ironcue/domain/training/summary';
import { inEachZone } from '@test/domain/history/zones';
import { aWorkout } from '@test/support/records';
import { expect, it } from 'vitest';

const NOW = new Date('2027-01-07T12:00:00Z');
const LATE = aWorkout([{}], { startedAt: '2026-08-14T00:08:31.250+02:00' });

function typed(workout, details) {
  const revision = beginRevision(workout, false);

  return { ...revision, details: { ...revision.details, ...details } };
}

function saved(workout, details) {
  return applyRevision(typed(workout, details), workout);
}

function minutesOf(workout) {
  return summarise(workout, () => 'weightReps').durationSeconds / 60;
}

function startedHere(localTime: string) {
  return aWorkout([{}], {
    startedAt: new Date(localTime).toISOString(),
    localDate: localTime.slice(0, 10)
  });
}

inEachZone(({ changes }) => {
  it('keeps 00:08 on 14 August at UTC+2 on 14 August, to the millisecond', () => {
    expect(beginRevision(LATE, false).details.date).toBe('2026-08-14');
    expect(saved(LATE, { name: 'Late' }).session).toEqual({
      ...LATE.session,
      name: 'Late'
    });
  });

  it('moves the date, the start and the end together', () => {
    expect(saved(LATE, { date: '2026-08-10' }).session).toMatchObject({
      localDate: '2026-08-10',
      startedAt: '2026-08-09T22:08:31.250Z',
      endedAt: '2026-08-09T23:08:31.250Z'
    });
  });

  it('moves a start by the minutes typed, and neither the date nor the end', () => {
    const start = beginRevision(LATE, false).details.start.replace(
      ':08',
      ':02'
    );

    expect(saved(LATE, { start }).session).toEqual({
      ...LATE.session,
      startedAt: '2026-08-13T22:02:00.000Z'
    });
  });

  it.each(changes)(
    'keeps the time of day and the duration when moved over the clock change of %s',
    date => {
      const moved = saved(startedHere(`${shiftDate(date, -2)}T18:00`), {
        date
      });

      expect(moved.session.startedAt).toBe(
        new Date(`${date}T18:00`).toISOString()
      );
      expect(minutesOf(moved)).toBe(60);
    }
  );

  it('counts the real hours of a night in which the clocks change', () => {
    const hours = changes.map(
      date =>
        minutesOf(
          saved(startedHere(`${shiftDate(date, -1)}T22:00`), {
            end: '600',
            nights: 1
          })
        ) / 60
    );

    expect(hours).toEqual([7, 9]);
  });

  it('refuses an end before the start, unless it is on the next day', () => {
    const evening = startedHere('2026-06-01T18:00');
    const times = { start: '2330', end: '0045' };

    expect(detailProblems(typed(evening, times), NOW)).toEqual({
      end: 'end_before_start'
    });
    expect(minutesOf(saved(evening, { ...times, nights: 1 }))).toBe(75);
  });

  it('names the field that is in the future or unreadable', () => {
    const evening = startedHere('2026-06-01T18:00');
    const problems = details =>
      detailProblems(typed(evening, details), new Date('2026-06-02T12:00'));

    expect(problems({ date: '2026-06-03' })).toEqual({ date: 'future_date' });
    expect(problems({ date: '2026-06-02' })).toEqual({ start: 'future_time' });
    expect(problems({ nights: 1 })).toEqual({ end: 'future_time' });
    expect(problems({ start: '2575', name: 'x'.repeat(121) })).toEqual({
      start: 'bad_time_of_day',
      name: 'name_length'
    });
  });

  it('opens a forgotten workout on its day, never in the future', () => {
    const now = new Date('2026-06-02T00:20');
    const begin = date =>
      beginForgotten(
        { session: forgottenSession('new', date, now), sets: [] },
        false
      );

    for (const date of ['2026-06-02', '2009-01-01', '2026-03-08']) {
      const revision = begin(date);

      expect(localDateOf(new Date(revision.original.session.startedAt))).toBe(
        date
      );
      expect(detailProblems(revision, now)).toEqual({});
    }

    expect(detailProblems(begin('2026-06-03'), now)).toEqual({
      date: 'future_date'
    });
  });
});

it('takes the same time, typed again, as no change', () => {
  expect(
    hasChanges(typed(startedHere('2026-06-01T18:00:30'), { start: '1800' }))
  ).toBe(false);
});

it('keeps the duration of an auto-closed workout that is moved', () => {
  const closed = aWorkout([{ completedAt: '2026-03-02T18:30:00Z' }], {
    autoClosed: true
  });

  expect(minutesOf(saved(closed, { date: '2026-02-20' }))).toBe(90);
});

it.each([
  ['1830', 1110],
  ['18:30', 1110],
  ['7.05', 425],
  ['705', 425],
  ['7', 420],
  ['0008', 8],
  ['1208 am', 8],
  ['12 pm', 720],
  ['630 PM', 1110],
  ['1830 am', 1110],
  ['', null],
  ['24', null],
  ['1860', null],
  ['7:5', null],
  ['6o', null]
])('reads the time "%s" as minute %s', (text, minute) => {
  expect(readTimeOfDay(text)).toBe(minute);
});

it.each([true, false])(
  'reads back every time that it writes (twelve-hour: %s)',
  twelveHour => {
    const minutes = Array.from({ length: 1440 }, (_, minute) => minute);

    expect(
      minutes.map(minute => readTimeOfDay(writeTimeOfDay(minute, twelveHour)))
    ).toEqual(minutes);
  }
);
