import abs from './exercises/abs.json';
import adductors from './exercises/adductors.json';
import biceps from './exercises/biceps.json';
import calves from './exercises/calves.json';
import chest from './exercises/chest.json';
import forearms from './exercises/forearms.json';
import glutes from './exercises/glutes.json';
import hamstrings from './exercises/hamstrings.json';
import lats from './exercises/lats.json';
import lowerBack from './exercises/lower-back.json';
import obliques from './exercises/obliques.json';
import quads from './exercises/quads.json';
import shoulders from './exercises/shoulders.json';
import traps from './exercises/traps.json';
import triceps from './exercises/triceps.json';
import upperBack from './exercises/upper-back.json';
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
