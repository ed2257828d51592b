export const privacy = {
  title: 'Privacy',
  link: 'How Ironcue uses your data',
  intro:
    'Your training is private until you share it. Ironcue shows no ads and has no trackers.',
  stored: {
    title: 'What Ironcue stores',
    text: [
      'Your e-mail address, name, username, time zone and settings, and a hash of your password.',
      'What you log or import: workouts, notes, templates, programmes, exercises, body stats and heart rate. Also your assignments, comments, messages, friends, likes and inbox.',
      'It is kept on your devices and on the Ironcue server that this app connects to. Whoever runs that server can read it, and sees the network address that you connect from.',
      'Signing out leaves a device’s copy there. “Remove from this device” in Settings wipes it.'
    ]
  },
  trainer: {
    title: 'What a trainer sees',
    text: [
      'Nothing, until you link with their code. Then they see your name, username, units and time zone, when you last synced, what they assigned and the workouts you do from then on, with their notes and heart rate.',
      'Earlier workouts, body stats and live monitoring each have a switch, which starts off. Unlinking ends their access at once.'
    ]
  },
  friends: {
    title: 'What friends see',
    text: [
      'Anyone who knows your username can send you a request. They see your name only once you accept, or if you ask them. Friends see a summary of each workout you share: its date, duration, volume, number of sets and bests.',
      'They never see a workout’s name, exercises or notes, your body stats or your heart rate. Unsharing or unfriending takes a summary back.'
    ]
  },
  health: {
    title: 'Health data',
    text: [
      'Ironcue records heart rate during a workout, from a monitor that you connect.',
      'Apple Health and Health Connect have two switches under Settings → Devices, and both start off. One writes each finished workout’s name, times and heart rate there.',
      'The other reads workouts from other apps, with their average and maximum heart rate. These join your history and sync to your account. No trainer or friend sees them, and you can delete them like any workout.'
    ]
  },
  outside: {
    title: 'Other services',
    text: [
      'Codes reach you through the server’s mail provider. If you ask AI to build a programme, your request goes to the AI provider that the server uses.'
    ]
  },
  crashes: {
    title: 'Crash reports',
    text: [
      'When the app fails, it tells Bugsnag the kind of error, where in the code it happened, the time, the app’s version and your phone’s model and system. A report holds nothing that you typed or logged, and nothing about your account or health.'
    ]
  },
  noCrashes: {
    title: 'Crash reports',
    text: ['This copy of Ironcue sends none.']
  },
  leaving: {
    title: 'Export and deletion',
    text: [
      'In Settings you can export your data or delete your account at any time.',
      'Deleting ends everyone’s access at once and wipes the device that you use for it. The server removes your records within 30 days, usually within the hour. On other devices, remove the app or clear the site’s data. What was written to Apple Health or Health Connect stays there.',
      'If you coached, your clients keep your past assignments and comments, without your name.'
    ]
  }
} as const;
