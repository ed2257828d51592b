import type { Movement, Routine } from '@dev/server/demo/routine';

function plan(
  exerciseId: string,
  targetSets: number,
  [targetReps, targetRepsMax]: [number, number?],
  restSeconds: number
): Omit<Movement, 'load'> {
  return { exerciseId, targetSets, targetReps, targetRepsMax, restSeconds };
}

export const UPPER_LOWER: Routine[] = [
  {
    id: 'demo-upper-a',
    name: 'Upper A',
    movements: [
      {
        ...plan('bench-press', 4, [5, 7], 180),
        load: { start: 70, weekly: 0.65, step: 2.5 },
        warmsUp: true,
        targetRpe: 8,
        note: 'Pause the first rep.'
      },
      {
        ...plan('bent-over-row', 3, [8, 10], 120),
        load: { start: 55, weekly: 0.55, step: 2.5 }
      },
      {
        ...plan('incline-dumbbell-bench-press', 3, [8, 12], 90),
        load: { start: 22, weekly: 0.3, step: 2 }
      },
      {
        ...plan('lat-pulldown', 3, [10, 12], 90),
        load: { start: 50, weekly: 0.55, step: 2.5 }
      },
      {
        ...plan('dumbbell-curl', 3, [10, 14], 0),
        load: { start: 10, weekly: 0.2, step: 2 },
        supersetGroup: 1,
        finisher: 'failure'
      },
      {
        ...plan('triceps-pushdown', 3, [10, 14], 75),
        load: { start: 22.5, weekly: 0.4, step: 2.5 },
        supersetGroup: 1
      }
    ]
  },
  {
    id: 'demo-lower-a',
    name: 'Lower A',
    movements: [
      {
        ...plan('squat', 4, [4, 6], 180),
        load: { start: 90, weekly: 1, step: 2.5 },
        warmsUp: true,
        targetRpe: 8
      },
      {
        ...plan('romanian-deadlift', 3, [8, 10], 150),
        load: { start: 75, weekly: 0.9, step: 5 }
      },
      {
        ...plan('leg-extension', 3, [10, 15], 90),
        load: { start: 45, weekly: 0.7, step: 5 },
        finisher: 'drop',
        note: 'Seat on 4.'
      },
      {
        ...plan('standing-calf-raise', 3, [10, 15], 60),
        load: { start: 60, weekly: 0.8, step: 5 }
      },
      {
        ...plan('plank', 3, [0], 60),
        load: { start: 55, weekly: 1.5, step: 5 },
        targetSeconds: 75
      }
    ]
  },
  {
    id: 'demo-upper-b',
    name: 'Upper B',
    movements: [
      {
        ...plan('overhead-press', 4, [5, 8], 150),
        load: { start: 42.5, weekly: 0.35, step: 2.5 },
        warmsUp: true
      },
      {
        ...plan('pull-up', 3, [5, 9], 150),
        load: { start: 0, weekly: 0.2, step: 2.5 },
        finisher: 'failure'
      },
      {
        ...plan('assisted-dip', 3, [8, 12], 90),
        load: { start: 30, weekly: -0.9, step: 5 }
      },
      {
        ...plan('dumbbell-lateral-raise', 3, [12, 16], 0),
        load: { start: 6, weekly: 0.17, step: 1 },
        supersetGroup: 1
      },
      {
        ...plan('face-pull', 3, [12, 16], 60),
        load: { start: 17.5, weekly: 0.3, step: 2.5 },
        supersetGroup: 1
      },
      {
        ...plan('rowing-machine', 1, [0], 0),
        load: { start: 505, weekly: -1.6, step: 1 },
        targetMetres: 2000
      }
    ]
  },
  {
    id: 'demo-lower-b',
    name: 'Lower B',
    movements: [
      {
        ...plan('deadlift', 3, [5], 210),
        load: { start: 115, weekly: 1.3, step: 2.5 },
        warmsUp: true,
        targetPercent: 85
      },
      {
        ...plan('leg-press', 3, [10, 12], 120),
        load: { start: 140, weekly: 2.4, step: 10 }
      },
      {
        ...plan('hip-thrust', 3, [8, 12], 120),
        load: { start: 80, weekly: 1.4, step: 5 }
      },
      {
        ...plan('seated-leg-curl', 3, [10, 14], 75),
        load: { start: 40, weekly: 0.6, step: 5 },
        finisher: 'drop'
      }
    ]
  }
];
