export const workout = {
  minimise: 'Minimise workout',
  menu: 'Workout actions',
  addExercise: 'Add exercise',
  empty: 'Add an exercise to log your first set.',
  return: 'Return to {{name}}',
  notSynced: 'Not synced yet',
  savedHere: 'Your sets are saved on this device and will sync when they can.',
  name: { action: 'Rename', title: 'Rename workout', field: 'Workout name' },
  note: {
    add: 'Add a note',
    edit: 'Edit note',
    title: 'Note',
    field: 'Workout note'
  },
  inProgress: {
    title: 'A workout is in progress',
    message_zero: 'Resume “{{name}}”, or discard it and start the new one.',
    message_one:
      '“{{name}}” has {{count}} logged set. Finishing saves it to History and leaves out any unticked sets.',
    message_other:
      '“{{name}}” has {{count, number}} logged sets. Finishing saves them to History and leaves out any unticked sets.',
    resume: 'Resume',
    finish: 'Finish it and start',
    discard: 'Discard and start'
  },
  discard: {
    action: 'Discard workout',
    title: 'Discard this workout?',
    message_zero: 'It won’t appear in your history.',
    message_one: 'The set you logged won’t be kept.',
    message_other: 'The {{count, number}} sets you logged won’t be kept.',
    confirm: 'Discard',
    done: '“{{name}}” discarded',
    kept: '“{{name}}” is saved in History'
  },
  keepGoing: 'Keep going',
  finish: {
    action: 'Finish',
    title: 'Finish this workout?',
    unticked_one: '{{count}} set isn’t ticked and will be left out.',
    unticked_other:
      '{{count, number}} sets aren’t ticked and will be left out.',
    idle: 'Your last set was {{day}} at {{time}}.',
    atLastSet: 'Finish at last set',
    now: 'Finish now',
    nothingDone: {
      title: 'No sets are ticked',
      message: 'Tick the sets you did, or discard this workout.'
    }
  },
  ended: {
    none: 'No workout is in progress.',
    finished: 'This workout was finished on another device.',
    discarded: 'This workout was discarded on another device.',
    summary: 'See summary',
    keep_one: 'Keep its set',
    keep_other: 'Keep its {{count, number}} sets',
    home: 'Go to Today'
  },
  discardedElsewhere: {
    title: '“{{name}}” was discarded on another device',
    message: 'That device may not have had every set. They are still here.'
  },
  autoClosed: {
    title: '“{{name}}” was closed for you',
    message:
      'Two devices each started a workout, and this was the earlier one. Every set is kept.',
    open: 'Open',
    confirm: 'Mark as finished'
  }
} as const;
