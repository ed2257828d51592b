/** The phone words each set; these are the rest. */
export const WORDS = {
  done: 'Done',
  logged: 'Logged',
  retry: 'Try again',
  unsaved: 'Not saved',
  away: 'No phone',
  unsent: (count: number): string => `${count} to send`,
  pulse: (bpm: number): string => `Heart rate ${bpm}`,
  rest: (clock: string): string => `Rest ${clock}`,
  setsDone: (count: number): string =>
    count === 1 ? '1 set done' : `${count} sets done`,
  titles: {
    signedOut: 'Ironcue',
    idle: 'No workout',
    empty: 'No sets yet'
  },
  advice: {
    signedOut: 'Open Ironcue on your phone and sign in.',
    idle: 'Start one on your phone.',
    empty: 'Add an exercise on your phone.',
    more: 'The next sets are on your phone.',
    allDone: 'Finish or add more on your phone.'
  }
};
