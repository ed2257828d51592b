export const inbox = {
  title: 'Inbox',
  bell: 'Inbox, {{unread}} unread',
  unreadCount: '{{unread}} unread',
  capped: '{{most}}+',
  unread: 'Unread',
  markRead: 'Mark as read: {{title}}',
  markAllRead: 'Mark all as read',
  empty: {
    trainer:
      'You’ll hear here when a client joins, finishes or misses a workout, or comments on one.',
    client: 'News from your trainer and your friends will show here.',
    lifter:
      'Friend requests and likes show here. Link to a trainer in Settings to get their workouts and comments too.'
  },
  openSettings: 'Open Settings',
  allow: 'Allow notifications',
  allowDetail: 'Hear of updates when Ironcue is out of view.',
  channels: { coaching: 'Coaching and friends', reminder: 'Workout reminders' },
  aClient: 'A client',
  yourTrainer: 'Your trainer',
  finished: '{{who}} finished {{workout}}',
  best: '{{label}} {{value}}',
  newBest: 'New best on {{exercise}}: {{values}}',
  moreBests_one: 'and bests on {{count}} more exercise',
  moreBests_other: 'and bests on {{count}} more exercises',
  missed_one: '{{who}} missed {{workout}}',
  missed_other: '{{who}} missed {{count, number}} workouts',
  missedDue_one: 'It was due on {{date}}',
  missedDue_other: 'The latest was {{workout}}, due on {{date}}',
  assigned: '{{who}} assigned you {{workout}}',
  assignedDue_one: 'Due on {{date}}',
  assignedDue_other: '{{count, number}} workouts from {{date}}',
  moved_one: '{{who}} moved {{workout}}',
  moved_other: '{{who}} moved {{count, number}} workouts of {{workout}}',
  movedDue_one: 'From {{date}} to {{to}}',
  movedDue_other: 'The first goes from {{date}} to {{to}}',
  cancelled_one: '{{who}} cancelled {{workout}}',
  cancelled_other:
    '{{who}} cancelled {{count, number}} workouts of {{workout}}',
  cancelledDue_one: 'It was due on {{date}}',
  cancelledDue_other: 'The first was due on {{date}}',
  commented: '{{who}} commented on {{workout}}',
  clientJoined: {
    title: '{{who}} is now your client',
    body: 'Open to assign their first workout'
  },
  clientLeft: {
    title: 'A client is no longer linked to you',
    body: 'Their training has left your Clients list and this inbox'
  },
  trainerLeft: {
    title: 'You’re no longer linked to your trainer',
    body_zero: 'You keep your history and comments.',
    body_one:
      '{{count}} upcoming workout was cancelled. You keep your history and comments.',
    body_other:
      '{{count, number}} upcoming workouts were cancelled. You keep your history and comments.'
  },
  friendRequest: {
    title: '{{who}} wants to be friends',
    body: 'Open to accept or decline'
  },
  friendAccepted: {
    title: '{{who}} is now your friend',
    body: 'You’ll see each other’s shared workouts'
  },
  liked: '{{who}} liked your workout',
  several: 'New in your inbox',
  severalBody: 'You have {{unread}} unread updates.'
} as const;
