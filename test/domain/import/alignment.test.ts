import { alignedWith } from '@ironcue/domain/import/alignment';
import { read, strong } from '@test/domain/import/logs';
import { describe, expect, it } from 'vitest';

const squat = [{ exercise: 'Squat', weight: 100 }];
const bench = [
  { exercise: 'Bench', weight: 60 },
  { exercise: 'Bench', weight: 70 }
];
const row = [{ exercise: 'Row', weight: 60 }];
const renamed = bench.map(set => ({ ...set, exercise: 'Bankdrücken' }));

async function workoutOf(rows) {
  return (await read(strong(...rows.flat()))).workouts[0];
}

async function added(stored, rows) {
  const { sets } = alignedWith(stored, await workoutOf(rows), key => key);

  return sets.filter(set => !stored.sets.some(({ id }) => id === set.id));
}

describe('a later export of a stored workout', () => {
  it.each([
    ['no change', [squat, bench], []],
    ['an exercise put in between', [squat, row, bench], ['row']],
    ['exercises swapped', [bench, squat], []],
    ['an exercise taken out', [bench], []],
    ['an exercise renamed', [squat, renamed], []],
    ['an exercise renamed and moved', [renamed, squat], []],
    ['one more set on a moved exercise', [bench, squat, squat], ['squat']]
  ])('adds only what is new after %s', async (_, rows, exercises) => {
    const sets = await added(await workoutOf([squat, bench]), rows);

    expect(sets.map(set => set.exerciseId)).toEqual(exercises);
  });

  it('adds nothing the second time', async () => {
    const { session, sets } = await workoutOf([squat, bench]);
    const rows = [row, squat, bench];
    const grown = [...sets, ...(await added({ session, sets }, rows))];

    expect(await added({ session, sets: grown }, rows)).toEqual([]);
  });

  it('keeps the ids of sets that the user deleted, so that they stay deleted', async () => {
    const workout = await workoutOf([row, bench]);
    const edited = { ...workout, sets: workout.sets.slice(1) };

    expect(alignedWith(edited, workout, key => key)).toEqual(workout);
  });
});
