export const logging = {
  addSet: 'Add set',
  last: 'last: {{set}}',
  newBest: 'New best',
  best: 'Best',
  rpe: 'RPE {{rpe}}',
  rest: 'Rest {{rest}}',
  noRest: 'No rest timer',
  superset: 'Superset {{letter}}',
  targets: {
    sets: '{{sets}} × {{each}}',
    range: '{{from}}–{{to}}',
    percent: '{{percent}}% of 1RM'
  },
  columns: {
    set: 'Set',
    reps: 'Reps',
    seconds: 'Time',
    added: '+{{unit}}',
    help: '−{{unit}}'
  },
  row: {
    set: '{{exercise}} set {{number}}',
    warmup: '{{exercise}} warm-up {{number}}',
    weight: '{{row}} weight',
    reps: '{{row}} reps',
    seconds: '{{row}} time',
    metres: '{{row}} distance',
    done: '{{row}} done',
    options: '{{row}} options',
    best: '{{row}} is a new best'
  },
  missing: {
    weight: 'Enter the weight, or 0 for none.',
    reps: 'Enter the reps, or 0 for a failed attempt.',
    seconds: 'Enter the time.',
    metres: 'Enter the distance.'
  },
  notATime: 'Enter a time, such as 1:30.',
  kinds: {
    warmup: { letter: 'W', name: 'Warm-up', mark: 'Mark as warm-up' },
    drop: { letter: 'D', name: 'Drop set', mark: 'Mark as drop set' },
    failure: {
      letter: 'F',
      name: 'Taken to failure',
      mark: 'Mark as taken to failure'
    },
    normal: { mark: 'Mark as normal set' }
  },
  set: {
    rpe: 'Rate effort (RPE)',
    noRpe: 'Clear rating',
    rpeHelp: '10 is all you had. 9 leaves one rep, 8 leaves two, and so on.',
    copy: 'Copy set',
    plates: 'Plate calculator',
    delete: 'Delete set',
    deleted: '{{row}} deleted'
  },
  unlikely: {
    title: 'Is {{weight}} right?',
    message: 'That is more than twice your best {{exercise}}, {{best}}.',
    confirm: 'Yes, it’s right',
    cancel: 'Change it'
  },
  exercise: {
    options: '{{exercise}} options',
    note: 'Note',
    addNote: 'Add note',
    editNote: 'Edit note',
    rest: 'Rest timer',
    addWarmup: 'Add warm-up',
    link: 'Superset with next',
    unlink: 'Unlink from next',
    unlinkPrevious: 'Unlink from previous',
    moveUp: 'Move up',
    moveDown: 'Move down',
    reorder: 'Reorder exercises',
    swap: 'Swap exercise',
    about: 'About this exercise',
    remove: 'Remove exercise',
    removeTitle: 'Remove {{exercise}}?',
    removeSets_one: 'The set you logged goes with it.',
    removeSets_other: 'The {{count, number}} sets you logged go with it.',
    removeConfirm: 'Remove',
    removed: '{{exercise}} removed'
  },
  swap: {
    pick: 'Swap {{from}} for…',
    title_one: 'You have done {{count}} set of {{from}}',
    title_other: 'You have done {{count}} sets of {{from}}',
    message: 'What you did can stay as {{from}}, with {{to}} after it.',
    keep: 'Keep as {{from}}',
    relabel: 'Change to {{to}}'
  },
  progression: {
    more: 'You hit every rep last time. Try {{weight}}.',
    lessHelp: 'You hit every rep last time. Try {{weight}} of help.',
    noHelp: 'You hit every rep last time. Try it without help.',
    apply: 'Use',
    applyWeight: 'Use {{weight}}'
  },
  stopwatch: {
    name: 'Stopwatch',
    start: 'Start stopwatch',
    stop: 'Stop and log',
    cancel: 'Cancel stopwatch'
  }
} as const;
