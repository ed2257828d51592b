import { LIMITS } from '@ironcue/domain/limits';
import { PLATE_STEP } from '@ironcue/domain/logging/prefill';
import { fromKg, toKg, type Units } from '@ironcue/domain/units';

/** The next multiple of 2.5 kg or 5 lb above or below a weight, in kg. */
export function stepWeight(kg: number, up: boolean, units: Units): number {
  const step = PLATE_STEP[units];
  const steps = fromKg(kg, units) / step;
  const next = up ? Math.floor(steps) + 1 : Math.ceil(steps) - 1;

  return Math.min(Math.max(toKg(next * step, units), 0), LIMITS.weightKg);
}
