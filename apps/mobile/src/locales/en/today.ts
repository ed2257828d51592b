export const today = {
  startEmpty: 'Start empty workout',
  resume: 'Resume workout',
  week: 'This week',
  trained: '{{date}}, trained',
  templates: 'Templates',
  new: 'New',
  newTemplate: 'New template',
  search: 'Search templates',
  noMatch: 'No template has that name.',
  clearSearch: 'Clear search',
  lastDone: 'last done {{date}}',
  start: 'Start {{name}}',
  noTemplates: 'Build a workout of your own to repeat.',
  empty: 'No workouts yet – build one or start empty.'
} as const;
