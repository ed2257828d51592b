import type { Standing } from '@/db/store.types';
import { searchExercises } from '@ironcue/domain/catalogue/search';
import { STAPLES } from '@ironcue/domain/catalogue/staples';
import { compareText } from '@ironcue/domain/collections';
import type {
  Equipment,
  Exercise,
  Muscle
} from '@ironcue/domain/records/exercise';

export interface Filters {
  query: string;
  muscle?: Muscle;
  equipment?: Equipment;
  only?: 'recent' | 'own';
}

export interface ExerciseGroup {
  name: 'found' | 'recent' | 'common' | 'others' | 'archived';
  exercises: Exercise[];
}

interface Sources {
  /** By name. */
  offered: Exercise[];
  archived: Exercise[];
  standings: ReadonlyMap<string, Standing>;
}

/** Recent exercises, made up with common ones for someone new. */
const ON_TOP = 12;

export function hasChipFilter({ muscle, equipment, only }: Filters): boolean {
  return Boolean(muscle ?? equipment ?? only);
}

function latestFirst(
  exercises: Exercise[],
  standings: Sources['standings']
): Exercise[] {
  const lastDone = ({ id }: Exercise): string =>
    standings.get(id)?.lastStartedAt ?? '';

  return exercises
    .filter(lastDone)
    .sort((a, b) => compareText(lastDone(b), lastDone(a)));
}

/** What the list shows, in order. No exercise is in two groups. */
export function browse(
  { offered, archived, standings }: Sources,
  filters: Filters
): ExerciseGroup[] {
  if (!filters.query.trim() && !hasChipFilter(filters)) {
    const recent = latestFirst(offered, standings).slice(0, ON_TOP);
    const common = STAPLES.slice(0, ON_TOP)
      .flatMap(id => offered.find(exercise => exercise.id === id) ?? [])
      .filter(exercise => !recent.includes(exercise))
      .slice(0, ON_TOP - recent.length);
    const onTop = [...recent, ...common];

    return [
      { name: 'recent', exercises: recent },
      { name: 'common', exercises: common },
      {
        name: onTop.length > 0 ? 'others' : 'found',
        exercises: offered.filter(exercise => !onTop.includes(exercise))
      }
    ];
  }

  // Searched together, so that narrowing the list never turns a miss into a guess.
  const found = searchExercises(
    filters.only === 'own' ? [...offered, ...archived] : offered,
    {
      ...filters,
      usage: id => standings.get(id)?.sessions ?? 0
    }
  );

  if (filters.only === 'own') {
    const own = found.filter(({ ownerId }) => ownerId !== null);

    return [
      { name: 'found', exercises: own.filter(each => !each.archived) },
      { name: 'archived', exercises: own.filter(each => each.archived) }
    ];
  }

  return [
    {
      name: 'found',
      exercises: filters.only ? latestFirst(found, standings) : found
    }
  ];
}
