import { builtInExercises } from '@ironcue/domain/catalogue/catalogue';
import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import { ownExercise } from '@test/domain/catalogue/own-exercise';
import { describe, expect, it } from 'vitest';

describe('indexExercises', () => {
  const own = ownExercise('élévation', { tracking: 'timed' });
  const archived = ownExercise('Old Press', { archived: true });
  const { all, get, trackingOf } = indexExercises([own, archived]);

  it('lists own exercises among the built-in ones, whatever their case and accents', () => {
    expect(all).toHaveLength(builtInExercises.length + 1);
    expect(all[0].name).toBe('Ab Wheel Rollout');
    expect(all[all.indexOf(own) + 1].name).toBe('Elliptical');
  });

  it('finds an archived exercise that it does not list', () => {
    expect(all).not.toContain(archived);
    expect(get(archived.id)).toBe(archived);
  });

  it.each([
    ['squat', 'weightReps'],
    ['pull-up', 'bodyweight'],
    ['assisted-dip', 'assisted'],
    ['plank', 'timed'],
    ['rowing-machine', 'distance'],
    [own.id, 'timed']
  ])('tracks %s as %s', (id, tracking) => {
    expect(trackingOf(id)).toBe(tracking);
  });

  it.each(['gone', 'constructor', '__proto__'])(
    'takes the unknown id %s for weight and reps',
    id => {
      expect(get(id)).toBeUndefined();
      expect(trackingOf(id)).toBe('weightReps');
    }
  );

  it('lets no custom exercise take the place of a built-in one', () => {
    const index = indexExercises([ownExercise('Mine', { id: 'squat' })]);

    expect(index.get('squat').name).toBe('Squat');
    expect(index.all).toHaveLength(builtInExercises.length);
  });
});
