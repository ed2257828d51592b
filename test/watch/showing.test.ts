import { changeRest } from '@/features/rest/rest.repository';
import { finished } from '@ironcue/domain/lifecycle/finish';
import { LIMITS } from '@ironcue/domain/limits';
import { tickSet } from '@ironcue/domain/logging/set-edits';
import { newBlock } from '@ironcue/domain/training/workout';
import { anExercise, workoutNamed } from '@test/mobile/db/support';
import { settle, startPair } from '@test/watch/support';
import { expect, it } from 'vitest';

it('shows the set to do, in the words of the phone', async () => {
  const pair = await startPair([{ kind: 'warmup', weight: 60 }, {}]);

  expect(pair.face().subject).toMatchObject({
    exercise: 'Squat',
    place: 'Warm-up 1 of 1',
    effort: expect.stringMatching(/^60\skg\s×\s5$/)
  });
  await pair.tapAfter(30);
  expect(pair.face().subject).toMatchObject({ place: 'Set 1 of 1' });
  await pair.tapAfter(30);
  expect(pair.face()).toMatchObject({ subject: 'allDone', setsDone: 2 });
  await pair.edit(finished);
  expect(pair.face()).toMatchObject({ subject: 'idle', rest: null });
});

it('alternates a superset out of range, resting only after each round', async () => {
  const pair = await startPair(
    [{}, {}, { exerciseId: 'deadlift' }, { exerciseId: 'deadlift' }],
    {
      blocks: ['squat', 'deadlift'].map(id => ({
        ...newBlock(`block-${id}`, id),
        supersetGroup: 1,
        restSeconds: 120
      }))
    }
  );

  await pair.setReach('away');
  await pair.tapAfter(30);
  expect(pair.face()).toMatchObject({ subject: { id: 'legs.2' }, rest: null });
  await pair.tapAfter(30);
  expect(pair.face()).toMatchObject({
    subject: { id: 'legs.1' },
    rest: { seconds: 120 }
  });
});

it('follows a rest skipped on the phone', async () => {
  const pair = await startPair();

  await pair.tapAfter(30);
  pair.pass(45);
  expect(pair.face().rest).toEqual({ seconds: 45, share: 0.5 });
  await changeRest(pair.store, () => null);
  await settle();
  expect(pair.face().rest).toBeNull();
});

it.each([
  [{ reps: 0 }, 'Fill in this set on your phone'],
  [{ weight: 0 }, 'Check this weight on your phone'],
  [{ weight: 999 }, 'Check this weight on your phone']
])(
  'leaves %o, which the phone would ask about, to the phone',
  async (set, obstacle) => {
    const pair = await startPair([set]);

    await pair.store.workouts.create(
      workoutNamed('before', [{}], { startedAt: '2026-03-01T10:00:00.000Z' })
    );
    await settle();
    expect(pair.face().subject).toMatchObject({ obstacle });
    expect(await pair.tapAfter(30)).toBe(false);
    expect(await pair.ticked()).toEqual([]);
  }
);

it('takes a set with no weight once the phone has ticked one like it', async () => {
  const pair = await startPair([{ weight: 0 }, { weight: 0 }]);

  await pair.edit(workout =>
    tickSet(workout, 'legs.0', workout.session.startedAt)
  );
  await pair.tapAfter(30);
  expect(pair.face()).toMatchObject({ subject: 'allDone', setsDone: 2 });
});

it('sends heart rate every few seconds, and never shows a stale one', async () => {
  const pair = await startPair();
  const before = pair.link.sentBy.phone.length;

  for (let bpm = 120; bpm < 130; bpm++) {
    pair.hear(bpm);
    await settle();
    pair.pass(1);
  }

  expect(pair.link.sentBy.phone.length - before).toBe(4);
  expect(pair.face().bpm).toBe(129);
  pair.pass(7);
  expect(pair.face().bpm).toBeNull();
});

it('keeps a steady heart rate live without a timer', async () => {
  const pair = await startPair();

  for (let second = 0; second < 20; second++) {
    pair.pass(1);
    pair.hear(120);
    await settle();
    expect(pair.face().bpm).toBe(120);
  }

  pair.hear(null);
  await settle();
  expect(pair.face().bpm).toBeNull();
});

it('keeps the workout while the phone app is closed, and drops it at sign-out', async () => {
  const pair = await startPair();

  await pair.companion.stop();
  await settle();
  expect(pair.face().subject).toMatchObject({ id: 'legs.0' });
  await pair.signOut();
  expect(pair.face().subject).toBe('signedOut');
  expect(pair.link.sentBy.phone.at(-1)).not.toMatch(/maya|squat/i);
});

it('repeats a snapshot only when the reach has changed, since the watch may answer each one', async () => {
  const pair = await startPair();
  const before = pair.link.sentBy.phone.length;

  await pair.setReach('near');
  expect(pair.link.sentBy.phone).toHaveLength(before);
  await pair.setReach('away');
  expect(pair.link.sentBy.phone).toHaveLength(before + 1);
});

it('counts revisions on through another account and a clock set back', async () => {
  const pair = await startPair();
  const old = pair.link.sentBy.phone.at(-1)!;

  pair.pass(-3600);
  await pair.restartPhone('noah');
  pair.link.deliverTo('watch', old);
  await settle();

  expect(pair.face().subject).toBe('idle');
});

it('fits the largest workout into one message', async () => {
  const exerciseId = 'e'.repeat(100);
  const pair = await startPair(
    Array.from({ length: LIMITS.sessionSets }, (_, index) => ({
      id: String(index).padStart(100, '0'),
      exerciseId: 'squat'
    }))
  );

  await pair.store.exercises.put(
    exerciseId,
    anExercise({ name: '重'.repeat(LIMITS.name) })
  );
  await pair.edit(workout => ({
    ...workout,
    sets: workout.sets.map(set => ({ ...set, exerciseId }))
  }));

  const text = pair.link.sentBy.phone.at(-1)!;

  expect(text).toContain('重');
  expect(JSON.parse(text).workout.more).toBe(true);
  // As UTF-16, the larger of the two forms that a property list can take.
  expect(text.length * 2).toBeLessThan(65_536);
});
