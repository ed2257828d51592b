import { effortOf, type Effort } from '@ironcue/domain/logging/measures';
import { LIMITS } from '@ironcue/domain/limits';
import type { Targets } from '@ironcue/domain/records/plan';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import { matchPrevious } from '@ironcue/domain/training/previous';
import type { BlockWithSets } from '@ironcue/domain/training/workout';
import { fromKg, toKg, type Units } from '@ironcue/domain/units';

export type Row = Effort & Pick<SetEntry, 'kind'>;

/** The smallest usual pair of plates. */
export const PLATE_STEP = { kg: 2.5, lb: 5 };

export function setsByBlock(
  blocks: BlockWithSets[],
  exerciseId: string
): SetEntry[][] {
  return blocks
    .filter(block => block.exerciseId === exerciseId)
    .map(({ sets }) => sets);
}

/**
 * Last time's blocks of an exercise, from the one that answers to a block that
 * follows `earlier`. If last time had fewer blocks, its working sets carry on.
 */
export function lastTimeAfter(
  earlier: Pick<SetEntry, 'kind'>[][],
  lastTime: SetEntry[][]
): SetEntry[][] {
  if (earlier.length < lastTime.length) {
    return lastTime.slice(earlier.length);
  }

  const matched = new Set(matchPrevious(earlier.flat(), lastTime.flat()));

  return [
    lastTime.flat().filter(set => set.kind !== 'warmup' && !matched.has(set))
  ];
}

function weightAtPercent(
  percent: number,
  oneRepMaxKg: number,
  units: Units
): number {
  const step = PLATE_STEP[units];
  const steps = Math.min(
    Math.round(fromKg((oneRepMaxKg * percent) / 100, units) / step),
    Math.floor(fromKg(LIMITS.weightKg, units) / step)
  );

  return toKg(steps * step, units);
}

/** The plan with its percentage as a weight, for a lifter who has an estimated 1RM. */
export function withOwnWeight(
  plan: Targets,
  oneRepMaxKg: number | undefined,
  units: Units
): Targets {
  return plan.targetPercent && oneRepMaxKg
    ? {
        ...plan,
        targetPercent: null,
        targetWeight: weightAtPercent(plan.targetPercent, oneRepMaxKg, units)
      }
    : plan;
}

/** Failure is how a set ended, so it is not planned again. */
export function repeated(set: Row): Row {
  return {
    ...effortOf(set),
    kind: set.kind === 'failure' ? 'normal' : set.kind
  };
}

interface Sources {
  plan: Targets | null;
  previous: SetEntry[];
  /** The exercise's latest row in this workout. */
  above?: Effort;
  oneRepMaxKg?: number;
  units: Units;
}

function plannedRow(
  plan: Targets,
  last: Effort,
  { oneRepMaxKg, units }: Sources
): Row {
  const { targetReps, targetRepsMax } = plan;
  const weight =
    withOwnWeight(plan, oneRepMaxKg, units).targetWeight ?? last.weight;
  // Within a range, the same weight starts from the reps already reached.
  const reached =
    weight === last.weight ? Math.min(last.reps, targetRepsMax ?? 0) : 0;

  return {
    kind: 'normal',
    weight,
    reps: Math.max(targetReps, reached) || last.reps,
    seconds: plan.targetSeconds ?? last.seconds,
    metres: plan.targetMetres ?? last.metres
  };
}

/** A new block's rows. Each value comes from the plan, else last time, else the row above. */
export function prefillRows(sources: Sources): Row[] {
  const { plan, previous, above } = sources;
  const working = previous.filter(({ kind }) => kind !== 'warmup');

  if (!plan) {
    const rows = previous.map(repeated);

    return working.length > 0
      ? rows
      : [...rows, { ...effortOf(above), kind: 'normal' }];
  }

  const straight = working.filter(({ kind }) => kind !== 'drop');

  return [
    ...previous.filter(({ kind }) => kind === 'warmup').map(repeated),
    ...Array.from({ length: plan.targetSets }, (_, index) =>
      plannedRow(
        plan,
        effortOf(straight[index] ?? straight.at(-1) ?? above),
        sources
      )
    )
  ];
}

/** A row to go under `rows`: last time's next set while today follows last time, else the row above. */
export function extraRow(rows: Row[], previous: SetEntry[]): Row {
  const working = rows.filter(({ kind }) => kind !== 'warmup');
  const matches = matchPrevious([...working, { kind: 'normal' }], previous);
  const match = matches.at(-1);

  if (match && working.at(-1)?.weight === matches.at(-2)?.weight) {
    return repeated(match);
  }

  const above = working.findLast(({ kind }) => kind !== 'drop') ?? rows.at(-1);

  return { ...effortOf(above), kind: 'normal' };
}

/** Last time's next warm-up, else halfway from the warm-up above to the working weight. */
export function extraWarmup(
  rows: Row[],
  previous: SetEntry[],
  { assisted, units }: { assisted: boolean; units: Units }
): Row {
  const match = matchPrevious([...rows, { kind: 'warmup' }], previous).at(-1);

  if (match) {
    return repeated(match);
  }

  const work = effortOf(rows.find(({ kind }) => kind !== 'warmup'));
  const from = rows.findLast(({ kind }) => kind === 'warmup')?.weight ?? 0;

  return {
    ...work,
    kind: 'warmup',
    weight: assisted
      ? work.weight
      : weightAtPercent(50, from + work.weight, units)
  };
}
