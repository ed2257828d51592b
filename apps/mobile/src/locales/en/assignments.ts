export const assignments = {
  stages: {
    done: 'Done',
    missed: 'Missed',
    overdue: 'Overdue',
    due: 'Due today',
    inProgress: 'In progress'
  },
  from: {
    trainer: 'From your trainer',
    formerTrainer: 'From a former trainer',
    programme: 'Your programme',
    own: 'Your plan'
  },
  week: 'week {{week}} of {{weeks}}',
  deload: 'deload',
  days: { '-1': 'Yesterday', '0': 'Today', '1': 'Tomorrow' },
  start: 'Start',
  startNow: 'Start now',
  resume: 'Resume',
  logPast: 'Log as already done',
  more_one: '1 more exercise',
  more_other: '{{count}} more exercises',
  superset: 'superset',
  row: '{{name}}, {{date}}',
  actionsFor: 'Actions for {{name}}',
  moreOverdue: '{{count}} more overdue',
  schedule: {
    title: 'Schedule',
    seeAll: 'See all',
    seeAllName: 'See all scheduled workouts',
    add: 'Plan a workout or programme',
    show: 'Workouts to show',
    views: { current: 'Current', past: 'Past' },
    weeks: { '-7': 'Last week', '0': 'This week', '7': 'Next week' },
    weekOf: 'Week of {{date}}',
    empty: 'Nothing is scheduled.',
    nothingAhead: 'Nothing is coming up.',
    noRecent: 'Nothing was due in the last {{days}} days.',
    noPast: 'Nothing was due before today.',
    earlier: 'Show earlier',
    plan: 'Plan a workout'
  },
  change: {
    open: 'Move or cancel',
    move: 'Move to another day',
    moveTitle: 'Move “{{name}}” to',
    moved: 'Moved to {{date}}',
    shift: 'Shift the programme',
    shiftWhy: 'Moves this workout and every later one',
    shiftTitle: 'Carry on with “{{name}}” on',
    later_one: 'Programme shifted 1 day later',
    later_other: 'Programme shifted {{count}} days later',
    earlier_one: 'Programme shifted 1 day earlier',
    earlier_other: 'Programme shifted {{count}} days earlier',
    keep: 'Keep it',
    cancel: {
      action: 'Cancel this workout',
      title: 'Cancel “{{name}}”?',
      message: 'The workout due on {{date}} leaves the schedule.',
      confirm: 'Cancel workout',
      done: 'Workout cancelled'
    },
    stop: {
      action: 'Stop the programme here',
      why: 'Cancels this workout and every later one',
      title: 'Stop “{{name}}”?',
      message:
        'The workout due on {{date}} and every later one leave the schedule. Done workouts stay.',
      confirm: 'Stop programme',
      done: 'Programme stopped'
    }
  },
  assign: {
    title: 'Assign',
    savesFirst: 'Your changes are saved first.',
    kind: 'What to schedule',
    template: {
      name: 'Workout',
      own: 'Plan workout',
      choose: 'Choose a template',
      search: 'Search templates',
      date: 'Date',
      none: 'A scheduled workout starts from a template, and you have none yet.',
      create: 'New template'
    },
    programme: {
      name: 'Programme',
      own: 'Start programme',
      choose: 'Choose a programme',
      search: 'Search programmes',
      date: 'Start date',
      none: 'You have no programmes yet.',
      create: 'New programme'
    },
    clients: 'Clients',
    chooseClients: 'Choose clients',
    searchClients: 'Search clients',
    noClients: 'You have no clients yet. Invite one from the Clients tab.',
    toClients: 'Go to Clients',
    needSource: 'Choose what to schedule.',
    needClient: 'Choose at least one client.',
    people_one: '{{name}}',
    people_other: '{{count}} clients',
    chosen: '{{chosen}} of {{all}} chosen',
    selectAll: 'Select all',
    selectNone: 'Select none',
    noMatch: 'No name matches that.',
    dates: 'Dates',
    span: '{{from}} to {{to}}',
    weekNumber: 'Week {{week}}',
    load: '{{percent}}%',
    allWeeks: 'Show all weeks',
    deletedTemplate: 'Deleted template',
    submit: 'Assign to {{people}}',
    assigned: '“{{name}}” assigned to {{people}}',
    planned: '“{{name}}” is on your schedule',
    offline: 'Offline. Scheduling needs a connection; your choices stay here.',
    unsent:
      'Your latest changes haven’t reached the server, so nothing was scheduled. Check your connection and try again.',
    refused:
      'The server refused a change that this needs, so nothing was scheduled. Settings shows which.',
    past: {
      title: 'Start in the past?',
      message_one:
        '1 workout is due on a day that is already over. It counts as missed until it is done.',
      message_other:
        '{{count}} workouts are due on days that are already over. They count as missed until they are done.',
      cancel: 'Go back',
      confirm: 'Keep this date'
    }
  },
  update: {
    title: 'Update scheduled workouts?',
    message:
      '“{{name}}” has changed since it was scheduled: {{effects}}. Workouts already started or done stay as they are.',
    changed_one: '1 workout to update',
    changed_other: '{{count, number}} workouts to update',
    added_one: '1 workout to add',
    added_other: '{{count, number}} workouts to add',
    removed_one: '1 workout to cancel',
    removed_other: '{{count, number}} workouts to cancel',
    people: 'for {{count}} people',
    cancel: 'Leave them',
    confirm: 'Update',
    done: 'Scheduled workouts updated'
  }
} as const;
