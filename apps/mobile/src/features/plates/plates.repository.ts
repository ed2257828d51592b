import type { LocalValue } from '@/db/store.types';
import { USUAL_BARS, USUAL_PLATES } from '@ironcue/domain/plates/gear';
import type { Equipment } from '@ironcue/domain/records/exercise';
import type { Units } from '@ironcue/domain/units';
import { z } from 'zod';

// Kept for each unit, as stamped on the gear.

export function barSlot(
  equipment: Equipment,
  units: Units
): LocalValue<number> {
  return {
    key: `bar-${equipment}-${units}`,
    schema: z.number().min(0),
    initial: USUAL_BARS[equipment]?.[units] ?? 0
  };
}

export function sizesSlot(units: Units): LocalValue<number[]> {
  return {
    key: `plates-${units}`,
    schema: z.array(z.number().positive()),
    initial: USUAL_PLATES[units]
  };
}
