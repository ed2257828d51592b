export const history = {
  calendar: {
    previous: 'Previous month',
    next: 'Next month',
    jump: 'Go to month',
    jumpFrom: '{{month}}, go to another month',
    year: 'Year',
    today: 'Today',
    goToToday: 'Go to today',
    markedDay: '{{date}}, {{workouts}}',
    markedMonth: '{{month}}, has workouts'
  },
  totals: { workouts: 'Workouts', time: 'Time', volume: 'Volume' },
  latest: 'See your latest, in {{month}}',
  wholeMonth: 'Whole month',
  logPast: 'Log a past workout',
  empty: {
    ever: 'Finished workouts appear here.',
    month: 'No workouts in {{month}}.',
    day: 'No workout on this day.'
  },
  marks: { external: 'External', autoClosed: 'Auto-closed' },
  sets: {
    working_one: 'Set {{first}}',
    working_other: 'Sets {{first}}–{{last}}',
    warmup_one: 'Warm-up',
    warmup_other: '{{count}} warm-ups',
    drop: 'Drop set',
    failure: 'To failure',
    planned: 'Planned: {{targets}}',
    ofPlanned: '{{done}} of {{planned}} sets',
    superset: 'Superset',
    notDone: 'Not done',
    swapped: 'Swapped'
  },
  detail: {
    times: '{{start}} – {{end}}',
    external:
      'Imported from your health store. It doesn’t count towards personal bests.',
    autoClosed:
      'Closed when a later workout began on another device. Every set was kept.',
    repeat: 'Repeat workout',
    saveAsTemplate: 'Save as a template',
    delete: 'Delete workout',
    confirmDelete: {
      title: 'Delete this workout?',
      message_zero: 'It will be removed from your history.',
      message_one: 'Its set will be removed from your history and bests.',
      message_other:
        'Its {{count, number}} sets will be removed from your history and bests.'
    },
    deleted: 'Workout deleted',
    missing: 'This workout was deleted, or hasn’t reached this device yet.',
    openHistory: 'Go to History'
  },
  editor: {
    title: 'Edit workout',
    pastTitle: 'Past workout',
    name: 'Name',
    note: 'Note',
    addNote: 'Add a note',
    date: 'Date',
    start: 'Start',
    end: 'End',
    am: 'AM',
    pm: 'PM',
    half: '{{label}}: {{half}}, switch',
    nights_one: 'Ends the next day',
    nights_other: 'Ends {{count}} days later',
    duration: 'Duration: {{duration}}',
    noDuration: 'Duration: –',
    empty: 'Add the exercises that you did.',
    scheduled: 'Was it a scheduled workout?',
    saved: 'Workout saved',
    unticked: {
      title_one: 'Leave out {{count}} unticked set?',
      title_other: 'Leave out {{count}} unticked sets?',
      message: 'Only ticked sets are saved.',
      confirm: 'Leave out'
    }
  },
  unsaved: 'Unsaved changes'
} as const;
