import { startingItems } from '@/features/templates/templates.repository';
import { trackingOf } from '@test/domain/templates/support';
import { openTestStore, workoutNamed } from '@test/mobile/db/support';
import { expect, it } from 'vitest';

it.each([
  ['lifter', { targetSets: 1, targetReps: 2, targetWeight: 180 }],
  ['client', { targetSets: 1, targetReps: 2, targetWeight: 180 }],
  ['trainer', { targetSets: 3, targetReps: 8, targetWeight: null }]
])('starts a %s who last squatted 180 kg × 2 on %o', async (role, targets) => {
  const { store } = await openTestStore();

  await store.workouts.create(workoutNamed('own', [{ weight: 180, reps: 2 }]));

  expect(
    await startingItems(store, { role }, ['squat'], trackingOf)
  ).toMatchObject([targets]);
});
