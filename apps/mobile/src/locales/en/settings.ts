import { privacy } from '@/locales/en/privacy';

export const settings = {
  title: 'Settings',
  account: 'Account',
  handle: '@{{username}}',
  display: 'Display',
  training: 'Training',
  data: 'Your data',
  devices: 'Devices',
  devicesDetail: 'Heart-rate monitor, health app and watch',
  import: 'Import',
  importDetail: 'Bring your history from another app',
  editProfile: 'Edit profile',
  version: 'Ironcue {{version}}',
  units: 'Units',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  password: {
    title: 'Change password',
    intro: 'A new password signs your other devices out.',
    current: 'Current password',
    done: 'Your password is changed.'
  },
  shareByDefault: {
    title: 'Share workouts with friends',
    detail: 'New workouts go to their feed. You can unshare each one.'
  },
  privacy,
  notifications: {
    title: 'Notifications',
    detail: 'Rest alert, reminders, coaching and friends',
    intro:
      'Choose what this device alerts you to. Updates still reach your inbox.',
    from: {
      clients: 'From your clients',
      trainer: 'From your trainer',
      friends: 'From friends'
    },
    kinds: {
      reminder: {
        title: 'Workout reminders',
        detail: 'On the morning that a workout is due'
      },
      rest: { title: 'Rest alert', detail: 'When it’s time for your next set' },
      workoutFinished: { title: 'Finished workouts' },
      workoutMissed: { title: 'Missed workouts' },
      assigned: { title: 'New assignments' },
      rescheduled: { title: 'Moved or cancelled workouts' },
      comment: { title: 'Comments' },
      clientJoined: { title: 'New clients' },
      clientLeft: { title: 'Clients who leave' },
      trainerLeft: { title: 'Being unlinked' },
      friendRequest: { title: 'Friend requests' },
      friendAccepted: { title: 'Accepted requests' },
      liked: { title: 'Likes' }
    }
  },
  deletion: {
    title: 'Delete account',
    final: 'This can’t be undone.',
    goes: 'Your workouts, templates, programmes, body stats and heart rate are deleted, with your friendships and all that you shared. Every device is signed out.',
    client: 'Your trainer stops seeing your training at once.',
    trainer:
      'Your clients are unlinked, and what you assigned for after today is cancelled. They keep their history, past assignments and your comments, without your name.',
    forgot: 'Forgot it? Sign out, then reset it.',
    copy: 'Keep a copy first',
    action: 'Delete my account',
    question: {
      title: 'Delete your account for good?',
      message: 'Nobody can bring your training back afterwards.',
      confirm: 'Delete',
      cancel: 'Keep account'
    },
    done: 'Your account is deleted.'
  },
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
      'body-stats': 'Body stat',
      'heart-rate-chunks': 'Heart rate'
    }
  }
} as const;
