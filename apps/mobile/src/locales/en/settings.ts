export const settings = {
  title: 'Settings',
  account: 'Account',
  handle: '@{{username}}',
  display: 'Display',
  training: 'Training',
  data: 'Your data',
  devices: 'Devices',
  import: 'Import',
  units: 'Units',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  sync: {
    title: 'Sync',
    now: 'Sync now',
    synced: 'Everything is synced',
    unsent_one: '{{count}} change not synced yet',
    unsent_other: '{{count, number}} changes not synced yet',
    refused_one: '{{count}} change couldn’t be synced',
    refused_other: '{{count, number}} changes couldn’t be synced',
    fetching: 'Fetching your history',
    phases: {
      syncing: 'Syncing…',
      offline: 'Offline. What you log is saved on this device.',
      retrying: 'Can’t sync right now. What you log is saved on this device.'
    },
    last: 'Last synced {{day}} at {{time}}',
    refusedHelp: 'They are still on this device. Edit them, or try again.',
    damaged: 'Some data on this device was damaged',
    damagedHelp:
      'What had synced comes back from your account. Changes that hadn’t may be missing.',
    resources: {
      exercises: 'Exercise',
      templates: 'Template',
      programmes: 'Programme',
      sessions: 'Workout',
      sets: 'Set',
      'body-stats': 'Body stat'
    }
  }
} as const;
