import { builtInExercises } from '@ironcue/domain/catalogue/catalogue';
import { proposeMatches } from '@ironcue/domain/import/matching';
import { measuresOf } from '@ironcue/domain/logging/measures';
import { ownExercise } from '@test/domain/catalogue/own-exercise';
import { records, strong } from '@test/domain/import/logs';
import { describe, expect, it } from 'vitest';

function logged(name, used = ['weight', 'reps'], category = '') {
  const measures = { weight: 0, reps: 0, seconds: 0, metres: 0 };

  used.forEach(measure => (measures[measure] = 1));

  return { key: name, name, sets: 1, measures, category, stated: {} };
}

async function proposal(exercise, own = []) {
  const [only] = await proposeMatches(
    { source: 'Strong', exercises: [exercise] },
    own
  );

  return only;
}

describe('a name', () => {
  it.each([
    ['Bench Press (Barbell)', 'bench-press'],
    ['Bench Press', 'bench-press'],
    ['Bench Press (Smith Machine)', 'smith-machine-bench-press'],
    ['Incline Bench DB', 'incline-dumbbell-bench-press'],
    ['dumbell RDLs', 'dumbbell-romanian-deadlift'],
    ['Pushups', 'push-up'],
    ['Lat Pull-down (Machine)', 'machine-lat-pulldown'],
    ['Chin Up (Assisted)', 'assisted-chin-up'],
    ['Cable Fly (Low to High)', 'low-cable-fly'],
    ['Cable Fly (High to Low)', 'cable-crossover'],
    ['Développé Couché Incliné (Haltère)', 'incline-dumbbell-bench-press'],
    ['Kreuzheben (Langhantel)', 'deadlift']
  ])('%s is %s', async (name, id) => {
    expect((await proposal(logged(name))).match?.id).toBe(id);
  });

  it.each([
    'Bench Press (Cable)',
    'Thruster (Kettlebell)',
    'Dumbbell Squat (Barbell)',
    'Paused Overhead Press',
    'Shrug',
    'Chest Supported Row',
    'Hip Extension',
    'Barbell',
    '💪'
  ])('%s has no match', async name => {
    expect((await proposal(logged(name))).match).toBeNull();
  });

  it('finds each catalogue exercise by its name and every alias', async () => {
    const names = builtInExercises.flatMap(exercise =>
      [exercise.name, ...exercise.aliases].map(name => ({
        ...logged(name, measuresOf(exercise)),
        key: exercise.id
      }))
    );
    const matches = await proposeMatches(
      { source: 'Strong', exercises: names },
      []
    );

    expect(
      matches
        .filter(each => each.match?.id !== each.logged.key)
        .map(each => each.logged.name)
    ).toEqual([]);
  });

  it('means the bodyweight version if it never had a weight', async () => {
    expect((await proposal(logged('Squats', ['reps']))).match.id).toBe(
      'bodyweight-squat'
    );
  });

  it('finds the user’s own exercise first, and one from an earlier import under a new name', async () => {
    const mine = ownExercise('Squat (Barbell)');
    const { custom } = await proposal(logged('Tyre Flip'));
    const renamed = { ...custom, name: 'Big Wheel', ownerId: 'me' };

    expect((await proposal(logged('Squat (Barbell)'), [mine])).match).toBe(
      mine
    );
    expect((await proposal(logged('Tyre Flip'), [renamed])).match).toBe(
      renamed
    );
  });

  it('does not match an exercise that would hide its values', async () => {
    expect(await proposal(logged('Plank', ['reps']))).toMatchObject({
      match: null,
      custom: { name: 'Plank (Strong)', tracking: 'bodyweight' }
    });
  });

  it('still matches with a stray value, which the note shows', async () => {
    const { workouts } = await records(
      strong(...Array(29).fill({}), { seconds: 45 })
    );

    expect(workouts[0].session.blocks).toMatchObject([
      { exerciseId: 'squat', note: '#30 45 s' }
    ]);
    expect(workouts[0].sets.at(-1).seconds).toBe(45);
  });
});

describe('a custom exercise', () => {
  it.each([
    [
      'Garage Row (Cable)',
      ['weight', 'reps'],
      '',
      'weightReps cable upperBack'
    ],
    ['Ring Dip (Assisted)', ['weight', 'reps'], '', 'assisted other chest'],
    ['Sofa Pushups', ['reps'], 'Triceps', 'bodyweight bodyweight triceps'],
    ['Calf Stretch', ['seconds'], '', 'timed bodyweight calves'],
    ['Skating', ['metres', 'seconds'], '', 'distance cardio quads'],
    ['Keg Haul', ['weight', 'metres'], 'Legs', 'distance other quads']
  ])('is made for %s', async (name, used, category, expected) => {
    const { match, custom } = await proposal(logged(name, used, category));

    expect(match).toBeNull();
    expect(
      `${custom.tracking} ${custom.equipment} ${custom.primaryMuscle}`
    ).toBe(expected);
  });
});
