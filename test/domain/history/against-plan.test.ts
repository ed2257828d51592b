import {
  againstPlan,
  plannedExerciseOf
} from '@ironcue/domain/history/against-plan';
import { plannedSlots, repeatOf } from '@ironcue/domain/lifecycle/start';
import { addBlocks, removeBlock } from '@ironcue/domain/logging/block-edits';
import { relabelBlock, swapBlock } from '@ironcue/domain/logging/swap';
import { newBlock } from '@ironcue/domain/training/workout';
import { workoutSchema } from '@ironcue/domain/training/workout-schema';
import { aPlan, NOW } from '@test/domain/logging/support';
import { aTemplate } from '@test/domain/templates/support';
import { aSession, aSet, aWorkout } from '@test/support/records';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

const assigned = aTemplate(
  { targetWeight: 100 },
  { targetWeight: 80 },
  { exerciseId: 'deadlift', targetWeight: 140 }
);

/** Under way, with blocks 0 to 2. */
function begun(sets = []) {
  return aWorkout(sets, {
    state: 'active',
    blocks: plannedSlots(assigned).map((slot, id) => ({ ...slot, id: `${id}` }))
  });
}

function done(exerciseId, plan = aPlan({ targetSets: 2 })) {
  return {
    blocks: [{ ...newBlock(exerciseId, exerciseId), plan }],
    sets: [aSet({ exerciseId, blockId: exerciseId })]
  };
}

/** As it is stored: each block's exercise, then what was planned there. */
function reviewed({ session, sets }, plan = assigned) {
  return againstPlan(
    workoutSchema.parse({ session: { ...session, state: 'finished' }, sets }),
    plan
  ).map(
    block =>
      `${block.exerciseId} × ${block.sets.length}: ${plannedExerciseOf(block)} ${block.plan?.targetWeight}`
  );
}

it('lists a removed exercise as skipped, even if the plan has it twice', () => {
  expect(reviewed(removeBlock(begun([{ blockId: '1' }]), '0'))).toEqual([
    'squat × 1: squat 80',
    'deadlift × 0: deadlift 140',
    'squat × 0: squat 100'
  ]);
});

it('shows a swap against what was planned in its place, however many followed', () => {
  const once = swapBlock(begun(), '2', done('plank', null));
  const twice = swapBlock(once, 'plank', done('hip-thrust'));

  expect(reviewed(once).slice(2)).toEqual(['plank × 1: deadlift 140']);
  expect(reviewed(twice).slice(2)).toEqual([
    'plank × 1: deadlift 140',
    'hip-thrust × 1: deadlift null'
  ]);
});

it('shows sets moved to another exercise as a swap, with no assignment too', () => {
  const moved = relabelBlock(
    begun([{ blockId: '0' }]),
    '0',
    { id: 'new', exerciseId: 'leg-press' },
    NOW
  );

  expect(reviewed(moved, null)[0]).toBe('leg-press × 1: squat 100');
  expect(reviewed(repeatOf(moved, aSession(), randomUUID), null)[0]).toBe(
    'leg-press × 0: leg-press 100'
  );
});

it('takes an exercise that was removed and added again as the planned one, and no other as a swap', () => {
  const workout = [done('deadlift', null), done('dip')].reduce(
    addBlocks,
    removeBlock(begun(), '2')
  );

  expect(reviewed(workout).slice(2)).toEqual([
    'deadlift × 1: deadlift 140',
    'dip × 1: dip null'
  ]);
});
