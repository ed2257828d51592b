export const templates = {
  editor: {
    newTitle: 'New template',
    title: 'Template',
    unsaved: 'unsaved changes',
    name: 'Template name',
    nameExample: 'Such as Push day',
    exercises: 'Exercises',
    empty: 'Add exercises, then tap one to set its targets.',
    add: 'Add exercise',
    leftOut: '{{reason}} Not added: {{names}}.',
    start: 'Start',
    saved: 'Template saved',
    duplicate: 'Duplicate',
    duplicateUnsaved: 'Your changes go into the copy only.',
    copySuffix: ' copy',
    duplicated: 'Duplicated. You’re now editing the copy.',
    deleted: 'Template deleted',
    gone: 'This template was deleted. Workouts done from it are still in History.',
    goneUnsaved:
      'This template was deleted on another device. Save to bring it back with your changes.',
    toToday: 'Back to Today'
  },
  delete: {
    title: 'Delete “{{name}}”?',
    message: 'Workouts done from it stay in your history.',
    usedBy_one:
      'The programme {{names}} uses it, and can’t be started or assigned until you replace it there.',
    usedBy_other:
      '{{count}} programmes use it: {{names}}. They can’t be started or assigned until you replace it in each.',
    quoted: '“{{name}}”',
    andMore: '{{named}} and {{more}} more'
  },
  row: {
    actions: 'Actions for {{name}}',
    targets: 'Edit targets',
    up: 'Move up',
    down: 'Move down',
    swap: 'Swap exercise',
    swapTitle: 'Swap {{name}}',
    remove: 'Remove',
    removed: '{{name}} removed',
    superset: 'Superset',
    unlinked: 'Link',
    link: 'Link {{name}} and {{next}} as a superset',
    rest: 'rest {{rest}}',
    noRest: 'no rest'
  },
  targets: {
    sets: 'Sets',
    reps: 'Reps',
    repsMax: 'Up to',
    repsMaxName: 'Up to reps',
    optional: 'Optional',
    load: 'Load by',
    loads: { weight: 'Weight', percent: '% of 1RM' },
    weights: {
      weightReps: 'Weight',
      bodyweight: 'Added weight',
      assisted: 'Assistance',
      timed: 'Weight',
      distance: 'Weight'
    },
    lastTime: 'Last used',
    percentSign: '%',
    rpe: 'RPE',
    time: 'Time',
    timeExample: 'm:ss',
    distance: 'Distance',
    rest: 'Rest',
    restName: 'Rest: {{rest}}',
    note: 'Note',
    next: 'Next exercise'
  },
  offer: {
    save: 'Save as template',
    saveWhy: 'Start this workout again from Today.',
    saveNew: 'Save as new',
    saved: 'Saved as a template',
    more: 'and {{more}} more',
    nothing: 'A template needs an exercise with a working set.',
    tooMany: '{{reason}} This workout has {{exercises}}.',
    title: 'Update “{{name}}”?',
    update: 'Update template',
    updated: '“{{name}}” updated',
    added: 'Add {{name}}',
    removed: 'Remove {{name}}',
    change: '{{before}} → {{after}}',
    rest: 'Rest for {{name}}',
    order: 'Use this order of exercises',
    supersets: 'Use this workout’s supersets'
  }
} as const;
