export const health = {
  none: {
    name: 'Health store',
    title: 'A browser has no health store',
    detail:
      'Connect Apple Health or Health Connect on your phone. Its workouts show here too.'
  },
  healthConnect: {
    name: 'Health Connect',
    open: 'Open Health Connect',
    saves:
      'Each one you finish from now on, with its heart rate. Edits and deletions follow.',
    allow: 'Allow it in Health Connect, under App permissions.',
    empty:
      'No other app has saved a workout to Health Connect yet. Switch that on in the app that records them.'
  },
  appleHealth: {
    name: 'Apple Health',
    open: 'Open Health',
    saves:
      'Each one you finish on this phone, with its heart rate. Later edits and deletions don’t follow.',
    allow: 'To allow it in Health, tap your picture, then Apps, then Ironcue.',
    empty:
      'No workouts found. Apple Health doesn’t tell apps when reading is denied. To check in Health, tap your picture, then Apps, then Ironcue.'
  },
  install: {
    title: 'Get Health Connect',
    detail: 'Install or update it on Google Play to save and import workouts.'
  },
  unsupported: {
    title: 'Not on this device',
    detail: '{{store}} doesn’t run here. Your workouts are safe in Ironcue.'
  },
  write: {
    title: 'Save workouts',
    denied: 'Ironcue isn’t allowed to save workouts, so this is off.',
    noHeartRate:
      'Ironcue isn’t allowed to save heart rate, so workouts go without it.',
    quota: '{{store}} is limiting requests. Saving continues at {{time}}.',
    failed:
      '{{store}} didn’t take the latest change. It’s safe in Ironcue, which tries again at {{time}}.'
  },
  read: {
    title: 'Import workouts',
    detail:
      'From other apps, with heart rate. They appear in History and never count as bests.',
    denied: 'Ironcue isn’t allowed to read workouts, so this is off.',
    noHeartRate:
      'Ironcue isn’t allowed to read heart rate, so workouts come without it.',
    quota: '{{store}} is limiting requests. The import continues at {{time}}.',
    failed: '{{store}} couldn’t be read. Ironcue tries again at {{time}}.'
  },
  checked: 'Checked {{day}} at {{time}}',
  unchecked: 'Not checked yet',
  importNow: 'Import now',
  imported_zero: 'No new workouts',
  imported_one: '{{count}} workout imported',
  imported_other: '{{count}} workouts imported'
} as const;
