export const summary = {
  title: 'Workout complete',
  missing: 'This workout isn’t in your history.',
  duration: 'Duration',
  sets: 'Sets',
  volume: 'Volume',
  newBests: 'New bests',
  up: '+{{amount}}',
  down: '−{{amount}}',
  firsts_one: 'First bests for {{count}} exercise',
  firsts_other: 'First bests for {{count}} exercises'
} as const;
