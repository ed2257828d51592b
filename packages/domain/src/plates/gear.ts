import type { Equipment } from '@ironcue/domain/records/exercise';
import type { Units } from '@ironcue/domain/units';

// Gear is made in one unit or the other, so none of these is a conversion.

export const PLATE_SIZES: Record<Units, number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25, 1, 0.5, 0.25],
  lb: [55, 45, 35, 25, 15, 10, 5, 2.5, 1.25, 0.5]
};

export const USUAL_PLATES: Record<Units, number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5]
};

/** The equipment that takes plates, with what its bar usually weighs. */
export const USUAL_BARS: Partial<Record<Equipment, Record<Units, number>>> = {
  barbell: { kg: 20, lb: 45 },
  ezBar: { kg: 10, lb: 25 },
  trapBar: { kg: 25, lb: 55 },
  smithMachine: { kg: 10, lb: 20 }
};
