export const heartRate = {
  monitor: 'Heart-rate monitor',
  unnamed: 'Unnamed monitor',
  bpm: '{{bpm}} bpm',
  peakOf: 'peak {{bpm}} bpm',
  badge: 'Heart rate: {{status}}',
  reconnect: 'Reconnect',
  dismiss: 'Carry on without the monitor',
  forget: 'Forget',
  openSettings: 'Open Settings',
  noWebBluetooth: {
    title: 'This browser can’t use Bluetooth',
    detail: 'Use the phone app, or a browser such as Chrome on Android.'
  },
  link: {
    idle: 'Connects when a workout starts',
    connecting: 'Connecting…',
    retrying: 'Trying again ({{retry}} of {{of}})…',
    connected: 'Connected',
    noContact: 'No skin contact. Wet the strap and tighten it.',
    disconnected: 'Monitor disconnected'
  },
  search: {
    idle: 'See your heart rate as you lift, and how you recover after each set. Put on a Bluetooth chest strap or armband, then scan.',
    scanning: 'Looking for monitors…',
    over: 'Choose your monitor. It will connect whenever a workout starts.',
    none: 'No monitor found. Put it on to wake it, and close any other app that uses it.',
    start: 'Scan for monitors',
    stop: 'Stop scanning',
    connect: 'Connect',
    connectTo: 'Connect to {{name}}'
  },
  signal: {
    strong: 'Strong signal',
    fair: 'Fair signal',
    weak: 'Weak signal',
    linked: 'Linked to this phone'
  },
  faults: {
    denied:
      'Ironcue isn’t allowed to use Bluetooth. Allow it in Settings, then try again.',
    off: 'Bluetooth is off. Switch it on, then try again.',
    locationOff:
      'This version of Android finds monitors only while Location is on. Switch it on, then try again.',
    unsupported: 'Bluetooth isn’t available on this device.',
    unchosen: 'The browser needs you to pick your monitor again.',
    failed: 'The scan didn’t start. Wait a moment, then try again.'
  },
  review: {
    average: 'Average',
    maximum: 'Maximum',
    bySet: 'By set',
    peak: 'Peak',
    recovery: 'Recovery',
    fell: 'fell {{bpm}} bpm in a minute',
    showAll: 'Show all {{sets}} sets',
    key: 'Each dot is a set’s peak. Recovery is the fall in the minute after it.'
  }
};
