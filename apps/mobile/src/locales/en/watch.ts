export const watch = {
  title: 'Watch',
  reach: {
    unsupported: {
      title: 'No watch here',
      detail: 'This version of Ironcue can’t link to a watch.'
    },
    browser: {
      title: 'A browser can’t link to a watch',
      detail: 'Open Ironcue on your phone to tick sets from your wrist.'
    },
    unpaired: {
      title: 'No watch paired',
      detail: 'Pair a watch with this phone to tick sets from your wrist.'
    },
    'no-app': {
      title: 'Ironcue isn’t on your watch',
      detail: 'Install it on the watch to tick sets from your wrist.'
    },
    away: {
      title: 'Watch not in reach',
      detail:
        'Bring it close and open Ironcue on it. Sets ticked meanwhile arrive then.'
    },
    near: {
      title: 'Watch connected',
      detail: 'It shows your next set, rest and heart rate during a workout.'
    }
  },
  place: {
    normal: 'Set {{number}} of {{of}}',
    failure: 'Set {{number}} of {{of}}',
    drop: 'Drop set {{number}} of {{of}}',
    warmup: 'Warm-up {{number}} of {{of}}'
  },
  blank: 'Fill in this set on your phone',
  unlikely: 'Check this weight on your phone',
  notSaved: 'A set from your watch isn’t saved yet. {{reason}}'
} as const;
