import { browse } from '@/features/library/browse.utils';
import { builtInExercises } from '@ironcue/domain/catalogue/catalogue';
import { expect, it } from 'vitest';

function groupsAfter(doneIds: string[]) {
  const standings = new Map(
    doneIds.map(id => [id, { lastStartedAt: '2026-03-02T17:00:00.000Z' }])
  );
  const groups = browse(
    { offered: builtInExercises, archived: [], standings },
    { query: '' }
  );

  expect(groups.flatMap(({ exercises }) => exercises)).toHaveLength(
    builtInExercises.length
  );

  return Object.fromEntries(
    groups.map(({ name, exercises }) => [name, exercises.map(({ id }) => id)])
  );
}

it('opens on the common lifts, until the user’s own take their place', () => {
  const dozen = builtInExercises.slice(0, 12).map(({ id }) => id);

  expect(groupsAfter([]).common.slice(0, 2)).toEqual(['bench-press', 'squat']);
  expect(groupsAfter(['squat']).common.slice(0, 2)).toEqual([
    'bench-press',
    'deadlift'
  ]);
  expect(groupsAfter(dozen).common).toEqual([]);
});
