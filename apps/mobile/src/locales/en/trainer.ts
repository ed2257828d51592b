export const trainer = {
  title: 'Coaching',
  yours: 'Your trainer',
  offline: 'Offline. Changes here need a connection.',
  code: {
    join: 'Join a trainer',
    joinDetail: 'Enter their invite code.',
    label: 'Invite code',
    optional: 'Invite code (optional)',
    hint: 'From your trainer. You choose what to share before linking.',
    action: 'Continue'
  },
  link: {
    title: 'Link with this trainer?',
    always:
      'They can assign you workouts, and see and comment on the workouts you do from now on, heart rate included. The rest is up to you, here or later in Settings.',
    action: 'Link'
  },
  linked: 'You’re linked with your trainer',
  sharing: {
    shareHistory: {
      title: 'Share earlier workouts',
      detail: 'Your workouts and bests from before the link.'
    },
    shareBodyStats: {
      title: 'Share body stats',
      detail: 'All your weight, body fat and waist entries.'
    },
    allowLive: {
      title: 'Allow live monitoring',
      detail:
        'They can watch your sets and heart rate as you train, and suggest changes.'
    }
  },
  unlink: {
    action: 'Unlink',
    title: 'Unlink from your trainer?',
    message:
      'They stop seeing your training at once, and the workouts they assigned for after today are cancelled. You keep your history and comments. Linking again takes a new code.',
    done: 'You’re no longer linked'
  },
  role: {
    trainer: {
      action: 'Become a trainer',
      detail: 'Invite clients and assign them workouts.',
      title: 'Become a trainer?',
      message:
        'You get a Clients tab and keep your own training. A trainer can’t join another trainer.',
      done: 'You’re now a trainer'
    },
    lifter: {
      action: 'Become a lifter',
      detail: 'Only while you have no clients.',
      title: 'Become a lifter?',
      message:
        'The Clients tab goes, and your invite codes stop working. You keep your training, templates and programmes.',
      done: 'You’re now a lifter'
    },
    confirm: 'Change role'
  }
} as const;
