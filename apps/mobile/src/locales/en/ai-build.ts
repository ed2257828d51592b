export const aiBuild = {
  title: 'AI build',
  offer: 'Describe a goal and get a programme to edit.',
  goal: 'Goal',
  goalExample: 'Such as a stronger squat, in 45-minute workouts',
  goals: ['Get stronger', 'Build muscle', 'Get fit', 'Start lifting'],
  days: 'Days a week',
  weeks: 'Weeks',
  equipment: 'Equipment',
  privacy:
    'Only these four answers go to the model. Nothing is saved until you save the draft.',
  build: 'Build programme',
  building: 'Building your programme',
  waited: '{{seconds}} s of at most {{limit}}',
  draft: 'An AI draft, not saved yet. Check it before anyone trains by it.',
  startOver: 'Start over'
};
