import { checkNameIsFree } from '@ironcue/domain/library/exercise-names';
import { PROBLEMS } from '@ironcue/domain/problems';
import { ownExercise } from '@test/domain/catalogue/own-exercise';
import { expect, it } from 'vitest';

it.each(['Pull-Up', 'pull up', 'PULLUP', 'Púll–Up'])(
  'refuses %s beside Pull-Up',
  name => {
    expect(() =>
      checkNameIsFree({ id: 'new', name }, [ownExercise('Pull-Up')])
    ).toThrow(PROBLEMS.exercise_name_taken);
  }
);

it.each([
  ['High to Low Fly', 'Low to High Fly'],
  ['???', '!!!'],
  ['深蹲', '卧推']
])('tells %s from %s', (name, other) => {
  expect(() =>
    checkNameIsFree({ id: 'new', name }, [ownExercise(other)])
  ).not.toThrow();
});

it('lets an exercise keep a name that another has come to share', () => {
  const mine = ownExercise('Keg Hoist');

  expect(() =>
    checkNameIsFree(mine, [{ ...mine, id: 'other' }, mine])
  ).not.toThrow();
});
