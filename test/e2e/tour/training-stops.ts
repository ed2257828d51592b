import { PROGRAMME_ID } from '@dev/server/demo/strength-block';
import { checkbox } from '@test/e2e/support/controls';
import { IDS, NAMES } from '@test/e2e/tour/names';
import { choose, press, type Stop } from '@test/e2e/tour/stop';
import { inDays } from '@test/support/coaching';

export const TRAINING_STOPS: Stop[] = [
  { route: 'Today', who: 'lifter', path: 'today', heading: 'Today' },
  {
    route: 'Library',
    who: 'lifter',
    path: 'library',
    heading: 'Library',
    views: {
      muscles: [press('Muscle')],
      'new exercise': [press('New exercise')],
      'body map': [press('Body map')]
    }
  },
  {
    route: 'ExerciseDetail',
    who: 'lifter',
    path: 'exercises/bench-press',
    heading: 'Bench Press'
  },
  {
    route: 'History',
    who: 'lifter',
    path: 'history',
    heading: 'History',
    views: { months: [press(/go to another month$/)] }
  },
  {
    route: 'Progress',
    who: 'lifter',
    path: 'progress',
    heading: 'Progress',
    views: {
      range: [press(/^Range: /)],
      bests: [choose('Bests')],
      achievements: [choose('Achievements')],
      body: [choose('Body')],
      measurement: [press('Add measurement')]
    }
  },
  {
    route: 'Summary',
    who: 'lifter',
    path: `summary/${IDS.session}`,
    heading: 'Workout complete',
    views: { sharing: [press('Share to other apps')] }
  },
  {
    route: 'SessionDetail',
    who: 'lifter',
    path: `sessions/${IDS.session}`,
    heading: NAMES.workout
  },
  {
    route: 'SessionDetail',
    variant: 'external',
    who: 'lifter',
    path: `sessions/${IDS.externalSession}`,
    heading: NAMES.externalWorkout
  },
  {
    route: 'SessionEditor',
    who: 'lifter',
    path: `sessions/${IDS.session}/edit`,
    heading: 'Edit workout',
    views: { date: [press(/^Date: /)] }
  },
  {
    route: 'PastWorkout',
    who: 'lifter',
    path: `past-workout/${inDays(-3)}`,
    heading: 'Past workout'
  },
  {
    route: 'TemplateEditor',
    who: 'lifter',
    path: `template/${IDS.template}`,
    heading: 'Template',
    views: { targets: [press(/^Bench Press/)] }
  },
  {
    route: 'Programmes',
    who: 'lifter',
    path: 'programmes',
    heading: 'Programmes'
  },
  {
    route: 'ProgrammeEditor',
    who: 'lifter',
    path: `programme/${PROGRAMME_ID}`,
    heading: 'Programme',
    views: {
      day: [press(/^Week 1, day 1/)],
      repeat: [press('Actions for week 1'), press('Repeat week')]
    }
  },
  { route: 'AiBuild', who: 'lifter', path: 'ai-build', heading: 'AI build' },
  {
    route: 'Workout',
    who: 'liveClient',
    path: 'workout',
    heading: NAMES.liveWorkout,
    views: {
      'exercise menu': [press('Squat options')],
      order: [press('Squat options'), press('Reorder exercises')],
      effort: [press('Squat set 1 options'), press('Rate effort (RPE)')],
      plates: [press('Squat set 1 options'), press('Plate calculator')],
      exercises: [press('Add exercise')],
      rest: [
        page =>
          checkbox(page, /^Squat set [23] done$/)
            .and(page.locator('[aria-checked="false"]'))
            .first()
            .click(),
        press(/^Rest, /)
      ],
      finishing: [press('Finish')]
    }
  },
  {
    route: 'Today',
    variant: 'mid-workout',
    who: 'liveClient',
    path: 'today',
    heading: 'Today'
  }
];
