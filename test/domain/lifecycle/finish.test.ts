import {
  discarded,
  finished,
  reviewFinish,
  withSession
} from '@ironcue/domain/lifecycle/finish';
import { aWorkout } from '@test/support/records';
import { expect, it } from 'vitest';

const LAST_SET = '2026-03-02T17:40:00.000Z';
const SOON_AFTER = new Date('2026-03-02T17:55:00.000Z');
const active = aWorkout([{ completedAt: LAST_SET }, { completed: false }], {
  state: 'active'
});

it('offers the last set’s time only for a workout left open for hours', () => {
  expect(reviewFinish(active, SOON_AFTER)).toEqual({
    ticked: 1,
    unticked: 1,
    idleSince: null
  });
  expect(
    reviewFinish(active, new Date('2026-03-02T21:00:00.000Z')).idleSince
  ).toBe(LAST_SET);
});

it('finishes without touching a set, ticked or not', () => {
  const { session, sets } = finished(active, SOON_AFTER);

  expect(session).toMatchObject({
    state: 'finished',
    endedAt: SOON_AFTER.toISOString()
  });
  expect(sets).toBe(active.sets);
});

it('ends at the last set when given no time, or a clock that is behind', () => {
  expect(finished(active).session.endedAt).toBe(LAST_SET);
  expect(finished(active, new Date('2020-01-01')).session.endedAt).toBe(
    LAST_SET
  );
});

it('confirms an auto-closed workout, up to a set that arrived late', () => {
  const closed = withSession(active, {
    state: 'finished',
    autoClosed: true,
    endedAt: active.session.startedAt
  });

  expect(finished(closed).session).toMatchObject({
    autoClosed: false,
    endedAt: LAST_SET
  });
});

it('neither discards nor finishes again what was finished elsewhere', () => {
  const done = finished(active);

  expect(discarded(active).session.state).toBe('discarded');
  expect(discarded(done)).toBe(done);
  expect(finished(done, SOON_AFTER)).toBe(done);
});
