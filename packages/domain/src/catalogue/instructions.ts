import abs from '@ironcue/domain/catalogue/instructions/abs.json';
import adductors from '@ironcue/domain/catalogue/instructions/adductors.json';
import biceps from '@ironcue/domain/catalogue/instructions/biceps.json';
import calves from '@ironcue/domain/catalogue/instructions/calves.json';
import chest from '@ironcue/domain/catalogue/instructions/chest.json';
import forearms from '@ironcue/domain/catalogue/instructions/forearms.json';
import glutes from '@ironcue/domain/catalogue/instructions/glutes.json';
import hamstrings from '@ironcue/domain/catalogue/instructions/hamstrings.json';
import lats from '@ironcue/domain/catalogue/instructions/lats.json';
import lowerBack from '@ironcue/domain/catalogue/instructions/lower-back.json';
import obliques from '@ironcue/domain/catalogue/instructions/obliques.json';
import quads from '@ironcue/domain/catalogue/instructions/quads.json';
import shoulders from '@ironcue/domain/catalogue/instructions/shoulders.json';
import traps from '@ironcue/domain/catalogue/instructions/traps.json';
import triceps from '@ironcue/domain/catalogue/instructions/triceps.json';
import upperBack from '@ironcue/domain/catalogue/instructions/upper-back.json';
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
