export const programmes = {
  title: 'Programmes',
  new: 'New programme',
  seeAll: 'See all',
  seeAllName: 'See all programmes',
  empty: 'Plan weeks of workouts, with loads that rise as you go.',
  search: 'Search programmes',
  noMatch: 'No programme has that name.',
  clearSearch: 'Clear search',
  weeks_one: '{{count, number}} week',
  weeks_other: '{{count, number}} weeks',
  percent: '{{load}}%',
  percentRange: '{{min}}–{{max}}%',
  editor: {
    newTitle: 'New programme',
    title: 'Programme',
    name: 'Programme name',
    nameExample: 'Such as Strength block',
    hint: 'Day 1 is the start date. A load of 100% is the template as written.',
    unscalable:
      '“{{name}}” has no weights or percentages, so its load changes nothing. Give its exercises some, or they start from last time.',
    start: 'Start',
    assign: 'Assign',
    saved: 'Programme saved',
    deleted: 'Programme deleted',
    duplicated: 'Duplicated with its templates. You’re now editing the copy.',
    deleteMessage:
      'Its templates stay, and so do the workouts already scheduled from it.',
    gone: 'This programme was deleted. Workouts already scheduled from it stay.',
    goneUnsaved:
      'This programme was deleted on another device. Save to bring it back with your changes.'
  },
  week: {
    title: 'Week {{week}}',
    actions: 'Actions for week {{week}}',
    rest: 'No workouts',
    add: 'Add week',
    deload: 'Deload',
    mark: 'Mark as deload',
    markDetail: 'Lowers its load to {{load}}.',
    unmark: 'Unmark deload',
    unmarkDetail: 'Raises its load to {{load}}.',
    copy: 'Copy week',
    copyTitle: 'Copy week {{week}} to',
    copyAfter: 'A new week after it',
    copyLast: 'A new week at the end',
    replaces: 'Replaces {{workouts}}',
    copied: 'Copied to week {{week}}',
    remove: 'Remove week',
    removed: 'Week {{week}} removed'
  },
  repeat: {
    action: 'Repeat week',
    detail: 'Adds weeks like it, with a step in load.',
    title: 'Repeat week {{week}}',
    times: 'Weeks to add',
    step: 'Load step',
    deloads: 'Deload every',
    never: 'Never',
    weekLoad: 'Week {{week}}: {{load}}',
    confirm_one: 'Add {{count, number}} week',
    confirm_other: 'Add {{count, number}} weeks'
  },
  day: {
    short: 'Day {{day}}',
    title: 'Week {{week}}, day {{day}}',
    name: 'Week {{week}}, day {{day}}: {{plan}}',
    rest: 'Rest',
    load: 'Load',
    loadHint: 'Scales the template’s weights and percentages.',
    unscaled:
      'This template sets no weights or percentages, so the load changes nothing.',
    change: 'Change workout',
    edit: 'Edit template',
    move: 'Move to another day',
    swaps: 'Swaps with {{name}}',
    clear: 'Make it a rest day',
    everywhere: {
      title: 'Change it on every day?',
      message: 'This workout is on {{days}} days of the programme.',
      one: 'This day only',
      all: 'All {{days}} days'
    }
  },
  template: {
    noMatch: 'No template has that name.',
    unnamed: 'Day {{day}} workout',
    savedWith: 'Saved with the programme, as one of your templates.',
    shared: 'Saved with the programme. It changes wherever you use it.'
  },
  missing: {
    name: 'Deleted template',
    message_one: 'The template for {{count, number}} day was deleted.',
    message_other: 'The template for {{count, number}} days was deleted.',
    replace: 'Replace',
    replaceTitle: 'Replace the deleted template',
    clear: 'Rest instead'
  }
} as const;
