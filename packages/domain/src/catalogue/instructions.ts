import abs from './instructions/abs.json';
import adductors from './instructions/adductors.json';
import biceps from './instructions/biceps.json';
import calves from './instructions/calves.json';
import chest from './instructions/chest.json';
import forearms from './instructions/forearms.json';
import glutes from './instructions/glutes.json';
import hamstrings from './instructions/hamstrings.json';
import lats from './instructions/lats.json';
import lowerBack from './instructions/lower-back.json';
import obliques from './instructions/obliques.json';
import quads from './instructions/quads.json';
import shoulders from './instructions/shoulders.json';
import traps from './instructions/traps.json';
import triceps from './instructions/triceps.json';
import upperBack from './instructions/upper-back.json';
import type { Exercise } from '@ironcue/domain/records/exercise';

// Most of the catalogue's size is here, so the app can load this module late.
const stepsById = new Map<string, string[]>(
  [
    abs,
    adductors,
    biceps,
    calves,
    chest,
    forearms,
    glutes,
    hamstrings,
    lats,
    lowerBack,
    obliques,
    quads,
    shoulders,
    traps,
    triceps,
    upperBack
  ].flatMap(file => Object.entries<string[]>(file))
);

/** One step a line. */
export function instructionsOf(exercise: Exercise): string {
  const steps =
    exercise.ownerId === null ? stepsById.get(exercise.id) : undefined;

  return steps?.join('\n') ?? exercise.instructions;
}
