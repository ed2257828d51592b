/** Long on purpose. */
export const NAMES = {
  lifter: 'Maximiliana Featherstonehaugh-Okonkwo',
  trainer: 'Dana Whitfield-Vanderbilt de la Cruz',
  friend: 'Bartholomew Oyelaran-Castellanos Jr',
  liveClient: 'Jonas Weber',
  exercise: 'Single-arm half-kneeling landmine press with a long pause',
  workout: 'Upper body, heavy, with everything left over from Thursday',
  liveWorkout: 'Lower body',
  externalWorkout: 'Evening run'
};

export const IDS = {
  exercise: 'tour-exercise',
  template: 'tour-template',
  /** Finished today, with heart rate, comments and a like. */
  session: 'tour-session',
  externalSession: 'tour-external'
};
