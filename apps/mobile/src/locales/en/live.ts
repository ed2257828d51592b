export const live = {
  live: 'Live',
  offline: 'Offline',
  finished: 'Finished',
  trainingNow: 'Training now',
  watch: 'Watch {{name}} live',
  place: {
    starting: 'Just started',
    set: 'set {{number}} of {{of}}',
    warmup: 'warm-up {{number}} of {{of}}',
    done: 'all sets done'
  },
  proposal: {
    set: '{{exercise}}, set {{number}}: {{set}}',
    warmup: '{{exercise}}, warm-up {{number}}: {{set}}',
    add: 'Add {{exercise}}: {{targets}}'
  },
  status: {
    pending: 'Waiting',
    accepted: 'Accepted',
    overridden: 'Changed since',
    declined: 'Declined',
    expired: 'Expired',
    sent: 'Sent',
    read: 'Read'
  },
  banner: {
    suggests: 'Your trainer suggests',
    says: 'From your trainer',
    accept: 'Accept',
    decline: 'Decline',
    read: 'Got it'
  },
  sharing: {
    watched: 'Watching',
    watchedName: 'Your trainer is watching',
    watchedDetail:
      'They see your sets and rests as you log them. You can stop that for this workout; they’ll still see it once you finish.',
    offline: 'Offline',
    offlineName: 'Live coaching is offline',
    offlineDetail:
      'Your sets are saved here. Your trainer gets them, and you get their messages, once you’re back online.',
    stopped: 'Not live',
    stoppedName: 'Not sharing live',
    stoppedDetail:
      'Your trainer can’t watch this workout or send you anything during it.',
    stop: 'Stop sharing live',
    resume: 'Share live'
  },
  monitor: {
    title: 'Live workout',
    shut: 'This workout isn’t live. It has ended, or your client isn’t sharing it.',
    unreachable:
      'Can’t reach the server. The workout will show once it answers.',
    behind: 'Reconnecting. This is the workout as you last saw it.',
    failed: 'The workout couldn’t be opened.',
    empty: 'No sets yet. They’ll show here as they’re added.',
    ended: 'Workout finished',
    review: 'Review workout',
    resting: 'Resting {{time}}',
    set: 'Set {{number}}',
    warmup: 'Warm-up {{number}}',
    nextSet: 'Next set',
    allDone: 'Every set is done.',
    weight: 'weight',
    typedWeight: 'Weight',
    typeWeight: '{{weight}}. Type another weight',
    reps: 'reps',
    suggest: 'Suggest',
    upNext: 'Up next',
    nothingNext: 'Nothing else is planned.',
    addExercise: 'Add exercise',
    done: 'Done',
    sent: 'Messages and suggestions',
    message: 'Send a message',
    send: 'Send'
  },
  heart: {
    title: 'Heart rate',
    bpm: 'bpm',
    lost: 'no signal',
    figures: 'avg {{average}} · max {{max}}',
    since: 'since you joined',
    trace: 'Heart rate between {{low}} and {{high}} bpm'
  }
} as const;
