import { LIMITS } from '@ironcue/domain/limits';
import type { TemplateData } from '@ironcue/domain/records/template';
import type { TrackingOf } from '@ironcue/domain/training/performance';
import { roundTo, toKg, type Units } from '@ironcue/domain/units';

/** Below an empty bar, weights are dumbbells and stacks, which come in finer steps. */
const LIGHT_KG = 20;

const STEPS = { kg: { light: 1, heavy: 2.5 }, lb: { light: 2.5, heavy: 5 } };

function scaleWeight(kg: number, factor: number, units: Units): number {
  const exact = kg * factor;
  const step = STEPS[units][exact < LIGHT_KG ? 'light' : 'heavy'];
  const rounded = toKg(Math.round(exact / toKg(step, units)) * step, units);

  // Rounding must not make a heavier week lighter, or the other way round.
  return factor > 1
    ? Math.min(Math.max(rounded, kg), LIMITS.weightKg)
    : Math.min(rounded, kg);
}

/** A template at a programme day's load, in weights that the lifter can put on a bar. */
export function atLoad(
  { name, items }: TemplateData,
  loadPercent: number,
  units: Units,
  trackingOf: TrackingOf
): TemplateData {
  const factor = loadPercent / 100;

  if (factor === 1) {
    return { name, items };
  }

  return {
    name,
    items: items.map(({ targetWeight, targetPercent, ...item }) => ({
      ...item,
      targetWeight:
        targetWeight &&
        scaleWeight(
          targetWeight,
          // A harder week gives less help.
          trackingOf(item.exerciseId) === 'assisted' ? 1 / factor : factor,
          units
        ),
      targetPercent:
        targetPercent &&
        Math.min(
          Math.max(roundTo(targetPercent * factor, 1), 1),
          LIMITS.targetPercent
        )
    }))
  };
}
