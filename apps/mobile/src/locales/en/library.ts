export const library = {
  muscles: {
    chest: 'Chest',
    shoulders: 'Shoulders',
    biceps: 'Biceps',
    triceps: 'Triceps',
    forearms: 'Forearms',
    abs: 'Abs',
    obliques: 'Obliques',
    traps: 'Traps',
    upperBack: 'Upper back',
    lats: 'Lats',
    lowerBack: 'Lower back',
    glutes: 'Glutes',
    quads: 'Quads',
    hamstrings: 'Hamstrings',
    adductors: 'Adductors',
    calves: 'Calves'
  },
  equipment: {
    barbell: 'Barbell',
    dumbbell: 'Dumbbell',
    kettlebell: 'Kettlebell',
    machine: 'Machine',
    cable: 'Cable',
    smithMachine: 'Smith machine',
    ezBar: 'EZ bar',
    trapBar: 'Trap bar',
    band: 'Band',
    bodyweight: 'Bodyweight',
    cardio: 'Cardio',
    other: 'Other'
  },
  tracking: {
    weightReps: { label: 'Weight and reps', detail: 'Like a squat or a curl' },
    bodyweight: {
      label: 'Reps, with optional added weight',
      detail: 'Like a pull-up or a dip'
    },
    assisted: {
      label: 'Reps, with help',
      detail: 'Like an assisted pull-up: less weight is better'
    },
    timed: { label: 'Time', detail: 'Like a plank' },
    distance: { label: 'Distance', detail: 'Like a run or a carry' }
  },
  unknown: 'Unknown exercise',
  own: 'Custom',
  bests: {
    maxWeight: 'Heaviest weight',
    est1RM: 'Estimated 1RM',
    maxReps: 'Most reps',
    longestSeconds: 'Longest time',
    longestMetres: 'Longest distance',
    leastHelp: 'Least help',
    mostAdded: 'Most added weight',
    added: '+{{load}}',
    inRow: 'best {{value}}',
    helpInRow: 'least help {{value}}'
  },
  browse: {
    search: 'Search exercises',
    searchHint: 'Search by name or muscle',
    searchHintShort: 'Name or muscle',
    searchHintShortest: 'Search',
    clearSearch: 'Clear search',
    muscle: 'Muscle',
    equipment: 'Equipment',
    removeFilter: 'Remove filter: {{name}}',
    recent: 'Recent',
    common: 'Common lifts',
    own: 'Custom',
    archived: 'Archived',
    others: 'Other exercises',
    create: 'Create “{{name}}”',
    clearFilters: 'Clear filters',
    createOwn: 'Create an exercise',
    noMatch: 'No exercise matches that name.',
    noneFiltered: 'No exercise matches these filters.',
    noneRecent:
      'Exercises show here once you have finished a workout with them.',
    noneOwn: 'Missing an exercise? Add your own.'
  },
  picker: {
    title: 'Add exercises',
    choose: 'Choose exercises',
    add_one: 'Add {{count, number}} exercise',
    add_other: 'Add {{count, number}} exercises'
  },
  map: {
    toggle: 'Body map',
    side: 'Side of the body',
    front: 'Front',
    back: 'Back'
  },
  detail: {
    title: 'Exercise',
    own: 'Custom exercise',
    missing:
      'This exercise isn’t on this device. If you made it on another, it shows once both have synced.',
    openLibrary: 'Open the library',
    figure: 'Muscles worked',
    instructions: 'How to do it',
    bests: 'Personal bests',
    sessions: 'Recent sessions',
    neverDone:
      'Finish a workout with this exercise to see your bests and sessions here.',
    archived:
      'Archived. It’s left out of search, but your workouts and templates keep it.',
    restore: 'Restore'
  },
  form: {
    new: 'New exercise',
    edit: 'Edit exercise',
    name: 'Name',
    primaryMuscle: 'Main muscle',
    secondaryMuscles: 'Also works',
    equipment: 'Equipment',
    tracking: 'What you log',
    instructions: 'Instructions',
    instructionsHint: 'Optional. Put each step on its own line.',
    choose: 'Choose',
    none: 'None',
    create: 'Create exercise'
  },
  retrack: {
    title: 'Change what you log?',
    message:
      'Sets already logged as “{{from}}” will be read as “{{to}}”. That can hide their numbers and change your bests and volume. Nothing is erased, and changing back undoes it.',
    confirm: 'Change'
  },
  archive: {
    title: 'Archive {{name}}?',
    message:
      'It’s in your workouts or templates, so it’s archived instead of deleted. They keep it, and you can restore it under Custom.',
    confirm: 'Archive',
    done: 'Exercise archived'
  },
  delete: {
    title: 'Delete {{name}}?',
    message: 'It leaves your library. No workout or template here uses it.',
    confirm: 'Delete',
    done: 'Exercise deleted'
  }
} as const;
