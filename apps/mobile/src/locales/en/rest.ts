export const rest = {
  title: 'Rest',
  left: 'Rest, {{time}} left',
  of: 'of {{time}}',
  more: '+{{seconds}} s',
  less: '−{{seconds}} s',
  skip: 'Skip',
  over: 'Rest is over',
  next: 'Next: {{set}}',
  noNext: 'Time for your next set.',
  default: 'Default',
  off: 'Off',
  choose: 'Rest between sets',
  other: 'Other time',
  set: 'Set',
  channels: { sounding: 'Rest timer', silent: 'Rest timer, without sound' },
  settings: {
    timer: 'Rest timer',
    timerDetail: 'Starts when you tick a set',
    sound: 'Sound when rest ends',
    blocked:
      'This browser doesn’t allow notifications from Ironcue. Check its site settings.',
    exact: 'Get alerts on time',
    exactDetail:
      'Android can delay them unless Ironcue is allowed under Alarms & reminders.'
  }
} as const;
