import { averageOf, isCurrent } from '@ironcue/domain/live/heart-rate';
import { currentPlace } from '@ironcue/domain/live/place';
import {
  restSecondsLeft,
  roomFrom,
  wasOverridden,
  withEvent,
  withOutline,
  withPresence,
  workoutIn
} from '@ironcue/domain/live/room';
import { stepWeight } from '@ironcue/domain/live/steps';
import { fromKg, toKg } from '@ironcue/domain/units';
import { aWorkout } from '@test/support/records';
import { expect, it } from 'vitest';

const START = Date.parse('2026-03-02T17:00:00.000Z');
const stamp = seconds => new Date(START + seconds * 1000).toISOString();
// The watcher's clock is an hour fast.
const local = seconds => new Date(START + (3600 + seconds) * 1000);

const { session, sets } = aWorkout([{ id: 's' }], { state: 'active' });
const joined = roomFrom(
  {
    session: { ...session, updatedAt: stamp(0) },
    sets: [{ ...sets[0], updatedAt: stamp(0) }],
    events: [],
    exercises: [],
    restMsLeft: 90_000,
    serverTime: stamp(0)
  },
  local(0)
);

function withSet(room, seconds, fields) {
  const payload = { ...sets[0], ...fields, updatedAt: stamp(seconds) };

  return withEvent(room, { type: 'set', payload }, local(seconds));
}

function withBeat(room, [seconds, bpm, heardAt = seconds]) {
  const beat = {
    id: `${seconds}`,
    type: 'hr',
    payload: { bpm },
    at: stamp(seconds)
  };

  return withEvent(room, beat, local(heardAt));
}

it('never goes back to something older than it shows', () => {
  const deleted = withSet(joined, 5, { deleted: true });
  const older = { ...session, name: 'Old', updatedAt: stamp(-1) };

  expect(workoutIn(withSet(joined, -1, { reps: 1 })).sets).toMatchObject([
    { reps: 5 }
  ]);
  expect(workoutIn(withSet(deleted, 4, {})).sets).toEqual([]);
  expect(workoutIn(withSet(deleted, 6, {})).sets).toHaveLength(1);
  expect(withOutline(joined, { session: older }).session.name).toBe('');
  expect(withPresence(joined, { serverTime: stamp(-1) }, local(1))).toBe(
    joined
  );
});

it('counts a rest down whatever the watcher’s clock says', () => {
  expect(
    [6, 200].map(at => restSecondsLeft(joined.presence, local(at)))
  ).toEqual([84, 0]);
});

it('counts each reading once, and keeps ten minutes of trace', () => {
  const { heartRate } = [
    [1, 160],
    [700, 100],
    [700, 100],
    [650, 200],
    [701, 130]
  ].reduce(withBeat, joined);

  expect([averageOf(heartRate), heartRate.max]).toEqual([130, 160]);
  expect(heartRate.trace.map(({ bpm }) => bpm)).toEqual([100, 130]);
});

it('draws a flood of readings as one point a second', () => {
  const { heartRate } = Array.from({ length: 60 }, (_, at) => [
    at / 20,
    100 + at
  ]).reduce(withBeat, joined);

  expect(heartRate.trace.map(({ bpm }) => bpm)).toEqual([119, 139, 159]);
});

it('takes neither an old reading nor a delayed one as current', () => {
  const { heartRate } = withBeat(joined, [1, 120]);

  expect([5, 12].map(at => isCurrent(heartRate, local(at)))).toEqual([
    true,
    false
  ]);
  expect(isCurrent(withBeat(joined, [1, 120, 60]).heartRate, local(60))).toBe(
    false
  );
});

it('places the lifter at the next set, counting warm-ups apart', () => {
  const placeWith = rows => currentPlace(aWorkout(rows, { state: 'active' }));

  expect(
    placeWith([{ kind: 'warmup' }, {}, { completed: false }])
  ).toMatchObject({ warmup: false, number: 2, of: 2 });
  expect(placeWith([{}, { exerciseId: 'deadlift' }]).block.exerciseId).toBe(
    'deadlift'
  );
  expect(placeWith([])).toBeUndefined();
});

it('steps a weight on to the next 2.5 kg or 5 lb', () => {
  expect([stepWeight(100, true, 'kg'), stepWeight(101, false, 'kg')]).toEqual([
    102.5, 100
  ]);
  expect(fromKg(stepWeight(100, true, 'lb'), 'lb')).toBe(225);
  expect(stepWeight(toKg(225, 'lb'), false, 'lb')).toBe(toKg(220, 'lb'));
  expect([stepWeight(1, false, 'kg'), stepWeight(999, true, 'lb')]).toEqual([
    0, 1000
  ]);
});

it('shows an accepted change as overridden once another edit has won', () => {
  const cue = {
    id: 'c',
    sessionId: session.id,
    type: 'adjust',
    payload: { setId: 's', weight: 105 },
    at: stamp(10),
    accepted: true
  };
  const answered = withEvent(joined, cue, local(11));
  const applied = withSet(answered, 10, { weight: 105, reps: 3 });
  const edited = withSet(applied, 20, { weight: 90 });
  const next = { ...cue, id: 'd', payload: { setId: 's', weight: 90 } };

  expect(
    [applied, edited, withEvent(edited, next, local(21))].map(room =>
      wasOverridden(room, cue)
    )
  ).toEqual([false, true, false]);
});
