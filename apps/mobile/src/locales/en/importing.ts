import { BACKUP_REFUSALS } from '@ironcue/domain/export/backup-notices';
import { FILE_REFUSALS, ROW_REASONS } from '@ironcue/domain/import/notices';

export const importing = {
  title: 'Import',
  heading: 'Bring your history',
  intro:
    'Your old workouts count for bests, charts and “last” hints. You’ll see a preview before anything is saved.',
  choose: 'Choose a file',
  offer: {
    title: 'Import your history',
    detail: 'From Strong, Hevy, FitNotes or Ironcue'
  },
  guides: {
    title: 'Get the file from your app',
    Strong: 'Profile › Settings › Export Strong Data (Export Data on Android)',
    Hevy: 'Profile › Settings › Export & Import Data › Export Workouts',
    FitNotes: 'Settings › Spreadsheet Export › Workout Data (on Android)',
    Ironcue:
      'Export from Settings. JSON restores all your training; CSV holds the workouts alone.'
  },
  past: {
    title: 'Imported on this device',
    adding: 'Stopped partway. Choose the file again to finish.',
    undoing: 'Only partly undone. Undo again to finish.',
    undoneElsewhere:
      'Undone on another device. Choose the file again to bring it back.'
  },
  work: {
    reading: 'Reading the file',
    importing: 'Importing',
    undoing: 'Undoing the import',
    percent: '{{percent}}%',
    nothingSaved: 'Nothing is saved yet.',
    goesOn: 'You can leave this screen. Keep Ironcue open until it’s done.'
  },
  failed: {
    reading: '{{fileName}} can’t be imported',
    importing: 'The import stopped partway',
    undoing: 'The undo stopped partway',
    full: 'This device couldn’t save any more. Free some space, then try again: it goes on from where it stopped.'
  },
  questions: {
    next: 'Preview',
    weightUnit: {
      title: 'Which unit are the weights in?',
      example: 'The file doesn’t say. One set reads “{{example}}”.'
    },
    distanceUnit: {
      title: 'Which unit are the distances in?',
      example: 'The file doesn’t say. One set reads “{{example}}”.'
    },
    dateOrder: {
      title: 'Does the day or the month come first?',
      example: 'Every date could be read both ways, such as “{{example}}”.'
    }
  },
  answers: {
    kg: 'Kilograms',
    lb: 'Pounds',
    km: 'Kilometres',
    mi: 'Miles',
    m: 'Metres',
    yd: 'Yards',
    dayFirst: 'Day first',
    monthFirst: 'Month first'
  },
  preview: {
    from: 'From {{source}}',
    workouts: 'Workouts',
    sets: 'Sets',
    skipped: 'Skipped',
    gain: 'To be added',
    noGain: 'Nothing in this file is new',
    here: 'Already here',
    hereDetail_one: '{{count, number}} workout, which won’t be overwritten',
    hereDetail_other: '{{count, number}} workouts, which won’t be overwritten',
    deleted: 'Deleted by you',
    deletedDetail_one: '{{count, number}} workout, which stays deleted',
    deletedDetail_other: '{{count, number}} workouts, which stay deleted',
    readAs: 'Read as',
    line: 'Line {{line}}',
    entry: 'Entry {{position}} of “{{list}}”',
    confirm_one: 'Import {{count, number}} workout',
    confirm_other: 'Import {{count, number}} workouts',
    confirmRest: 'Import what’s new',
    nothingNew: 'Nothing to import'
  },
  lists: {
    label: 'Details',
    matches: {
      title: 'Exercises',
      help: '{{matched, number}} of {{names, number}} found in your library. Tap a name to change where its sets go.'
    },
    skipped: {
      title: 'Skipped',
      help: 'These won’t be imported. To keep one, correct it in the file first.'
    },
    changed: {
      title: 'Adjusted',
      help: 'These will be imported with a change.'
    }
  },
  match: {
    as_one: '{{count, number}} set as {{name}}',
    as_other: '{{count, number}} sets as {{name}}',
    asNew_one: '{{count, number}} set as a new exercise',
    asNew_other: '{{count, number}} sets as a new exercise',
    pick: 'Choose from the library',
    makeCustom: 'Make it a custom exercise',
    tracking: 'Change what it tracks',
    muscle: 'Change its main muscle',
    measures: {
      weight: 'weight',
      reps: 'reps',
      seconds: 'time',
      metres: 'distance'
    },
    hidden: {
      title: 'Some values don’t fit',
      message:
        'These sets have values that {{name}} doesn’t track: {{measures}}. They’ll show only in the exercise’s note.',
      confirm: 'Use it anyway'
    }
  },
  imported: { title: 'Import complete', history: 'See history' },
  undo: {
    action: 'Undo import',
    named: 'Undo the import of {{fileName}}',
    title: 'Undo this import?',
    message:
      'What {{fileName}} added is removed from all your devices. Anything you’ve edited or used since then stays.'
  },
  undone: {
    title: 'Import undone',
    removed: 'Removed {{counts}}',
    nothing: 'Nothing was left to remove.',
    kept: 'Kept: edited or in use'
  },
  counts: {
    exercises_one: '{{count, number}} custom exercise',
    exercises_other: '{{count, number}} custom exercises',
    templates_one: '{{count, number}} template',
    templates_other: '{{count, number}} templates',
    programmes_one: '{{count, number}} programme',
    programmes_other: '{{count, number}} programmes',
    bodyStats_one: '{{count, number}} body stat',
    bodyStats_other: '{{count, number}} body stats',
    heartRate: 'heart rate'
  },
  refusals: { ...FILE_REFUSALS, ...BACKUP_REFUSALS },
  reasons: ROW_REASONS
} as const;
