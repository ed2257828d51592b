import type { Side } from '@/features/library/body/figure.data';
import type { Muscle } from '@ironcue/domain/records/exercise';

/** In points, as is every place below. */
export const MAP_HEIGHT = 314;

export interface Callout {
  muscle: Muscle;
  edge: 'left' | 'right';
  /** The label's middle, at least 44 from its neighbours' and clear of the hands. */
  labelY: number;
  /** Where the line ends: out from the spine, and down from the top. */
  tip: [out: number, y: number];
}

export const CALLOUTS: Record<Side, Callout[]> = {
  front: [
    { muscle: 'shoulders', edge: 'left', labelY: 34, tip: [34, 63] },
    { muscle: 'biceps', edge: 'left', labelY: 78, tip: [40, 90] },
    { muscle: 'forearms', edge: 'left', labelY: 122, tip: [52, 119] },
    { muscle: 'quads', edge: 'left', labelY: 206, tip: [21, 190] },
    { muscle: 'calves', edge: 'left', labelY: 250, tip: [14, 250] },
    { muscle: 'traps', edge: 'right', labelY: 22, tip: [13, 52] },
    { muscle: 'chest', edge: 'right', labelY: 66, tip: [15, 73] },
    { muscle: 'obliques', edge: 'right', labelY: 110, tip: [19, 128] },
    { muscle: 'abs', edge: 'right', labelY: 154, tip: [6, 138] },
    { muscle: 'adductors', edge: 'right', labelY: 214, tip: [10, 163] }
  ],
  back: [
    { muscle: 'traps', edge: 'left', labelY: 22, tip: [9, 58] },
    { muscle: 'upperBack', edge: 'left', labelY: 66, tip: [21, 66] },
    { muscle: 'lats', edge: 'left', labelY: 110, tip: [18, 100] },
    { muscle: 'glutes', edge: 'left', labelY: 214, tip: [14, 162] },
    { muscle: 'calves', edge: 'left', labelY: 258, tip: [24, 248] },
    { muscle: 'shoulders', edge: 'right', labelY: 34, tip: [36, 64] },
    { muscle: 'triceps', edge: 'right', labelY: 78, tip: [35, 94] },
    { muscle: 'forearms', edge: 'right', labelY: 122, tip: [52, 124] },
    { muscle: 'lowerBack', edge: 'right', labelY: 214, tip: [7, 124] },
    { muscle: 'hamstrings', edge: 'right', labelY: 258, tip: [21, 198] }
  ]
};
