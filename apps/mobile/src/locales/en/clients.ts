export const clients = {
  count_one: '{{count, number}} client',
  count_other: '{{count, number}} clients',
  unnamed: 'New client',
  percent: '{{value}}%',
  noPercent: '–',
  adherence: '{{value}}% adherence',
  noAdherence: 'No adherence yet',
  tally: '{{done}} of {{due}} done',
  offline: {
    waiting: 'Offline. This loads when you’re back online.',
    stale: 'Offline. This may be out of date.',
    failed: 'Couldn’t refresh. This may be out of date.'
  },
  list: {
    attention: 'Needs attention',
    onTrack: 'On track',
    assignToMany: 'Assign to many',
    search: 'Search clients',
    noMatch: 'No client has that name.',
    clearSearch: 'Clear search',
    empty:
      'No clients yet. Give someone an invite code to start coaching them.',
    trained: 'Trained {{date}}',
    lastTrained: 'trained {{date}}',
    neverTrained: 'No sessions yet',
    next: 'due {{date}}',
    nothingNext: 'nothing due'
  },
  attention: {
    notSynced: 'Not synced since {{date}}',
    missed_one: 'Missed the last workout',
    missed_other: 'Missed the last {{count}} workouts',
    ending: 'Programme ends {{date}}',
    ended: 'Programme ended {{date}}'
  },
  tomorrow: 'tomorrow',
  invite: {
    open: 'Invite',
    title: 'Invite a client',
    how: 'Your client opens the invite’s link, or enters its code at sign-up or in Settings. It works once.',
    make: 'Make a code',
    makeAnother: 'Make another code',
    code: 'Invite code {{code}}',
    expires: 'Expires {{date}} at {{time}}',
    share: 'Share invite',
    shareOne: 'Share {{code}}',
    copy: 'Copy invite',
    copyOne: 'Copy {{code}}',
    copied: 'Invite copied',
    message:
      'Train with me on Ironcue: {{link}}\n\nOr enter the code {{code}} in the app, at sign-up or in Settings. {{expiry}}.',
    unused: 'Not used yet',
    revoke: 'Revoke',
    revokeOne: 'Revoke {{code}}',
    revokeTitle: 'Revoke {{code}}?',
    revokeMessage: 'Whoever has this code won’t be able to link with it.'
  },
  detail: {
    title: 'Client',
    panel: 'Client view',
    panels: {
      schedule: 'Schedule',
      sessions: 'Sessions',
      progress: 'Progress'
    },
    assign: 'Assign',
    gone: 'This person is no longer your client.',
    toClients: 'Go to Clients'
  },
  unlink: {
    action: 'Unlink client',
    title: 'Unlink {{name}}?',
    message:
      'You lose sight of their workouts, progress and comments at once. What you assigned for after today is cancelled. They keep their own log, and need a new invite code to link again.',
    confirm: 'Unlink',
    done: '{{name}} is no longer your client'
  },
  sharing: {
    action: 'What they share',
    title: 'What {{name}} shares',
    who: 'Only they can change this, in their Settings.',
    since: 'Workouts since {{date}}',
    shareHistory: 'Earlier workouts and bests',
    shareBodyStats: 'Body stats',
    allowLive: 'Live workouts',
    on: 'Shared',
    off: 'Not shared',
    noHistory: 'Workouts from before you linked on {{date}} aren’t shared.',
    noBodyStats:
      '{{name}} doesn’t share body stats. They can turn that on in Settings.'
  },
  sessions: {
    empty: 'Their finished workouts appear here.',
    more: 'Show earlier sessions',
    gone: 'This workout was deleted, or is no longer shared with you.',
    unfinished: 'This workout isn’t finished yet.'
  },
  progress: {
    noTrends: 'Trends appear once they finish a workout.',
    noBests: 'Bests appear once they finish a workout with weights or reps.',
    noBodyStats: 'They haven’t logged any body stats yet.'
  }
} as const;
