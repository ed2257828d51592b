import { stemOf } from '@ironcue/domain/catalogue/words';
import type { Muscle } from '@ironcue/domain/records/exercise';
import { MUSCLES } from '@ironcue/domain/records/exercise';

// Keys are stems, with no spaces.
const MUSCLES_BY_NAME = new Map<string, Muscle[]>([
  ...MUSCLES.map((muscle): [string, Muscle[]] => [
    stemOf(muscle.toLowerCase()),
    [muscle]
  ]),
  ['pec', ['chest']],
  ['pectoral', ['chest']],
  ['delt', ['shoulders']],
  ['deltoid', ['shoulders']],
  ['abdominal', ['abs']],
  [stemOf('trapezius'), ['traps']],
  ['rhomboid', ['upperBack']],
  ['midback', ['upperBack']],
  ['lowback', ['lowerBack']],
  ['erector', ['lowerBack']],
  ['quadricep', ['quads']],
  ['ham', ['hamstrings']],
  ['innerthigh', ['adductors']],
  ['core', ['abs', 'obliques']],
  ['back', ['upperBack', 'lats', 'lowerBack']],
  // Plural only: `arm` and `leg` are the start of a name such as Leg Press.
  ['arms', ['biceps', 'triceps', 'forearms']],
  ['legs', ['quads', 'hamstrings', 'glutes', 'adductors', 'calves']]
]);

/** The muscles that a whole query names, if any. */
export function musclesNamed(words: string[]): Muscle[] {
  const name = words.join('');

  return MUSCLES_BY_NAME.get(name) ?? MUSCLES_BY_NAME.get(stemOf(name)) ?? [];
}
