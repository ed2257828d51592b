import abs from '@ironcue/domain/catalogue/exercises/abs.json';
import adductors from '@ironcue/domain/catalogue/exercises/adductors.json';
import biceps from '@ironcue/domain/catalogue/exercises/biceps.json';
import calves from '@ironcue/domain/catalogue/exercises/calves.json';
import chest from '@ironcue/domain/catalogue/exercises/chest.json';
import forearms from '@ironcue/domain/catalogue/exercises/forearms.json';
import glutes from '@ironcue/domain/catalogue/exercises/glutes.json';
import hamstrings from '@ironcue/domain/catalogue/exercises/hamstrings.json';
import lats from '@ironcue/domain/catalogue/exercises/lats.json';
import lowerBack from '@ironcue/domain/catalogue/exercises/lower-back.json';
import obliques from '@ironcue/domain/catalogue/exercises/obliques.json';
import quads from '@ironcue/domain/catalogue/exercises/quads.json';
import shoulders from '@ironcue/domain/catalogue/exercises/shoulders.json';
import traps from '@ironcue/domain/catalogue/exercises/traps.json';
import triceps from '@ironcue/domain/catalogue/exercises/triceps.json';
import upperBack from '@ironcue/domain/catalogue/exercises/upper-back.json';
import type { CatalogueEntry } from '@ironcue/domain/catalogue/format';
import type { Exercise, Muscle } from '@ironcue/domain/records/exercise';
import { MUSCLES } from '@ironcue/domain/records/exercise';

// A test holds the files to the schema, so that start-up parses nothing.
const entries = {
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
} as Record<Muscle, CatalogueEntry[]>;

/** Their steps come from `instructionsOf`. */
export const builtInExercises: Exercise[] = MUSCLES.flatMap(primaryMuscle =>
  entries[primaryMuscle].map(entry => ({
    ...entry,
    primaryMuscle,
    instructions: '',
    archived: false,
    ownerId: null
  }))
);
