import { partsOf, recordsOf, workoutKey, workoutOf } from '@/db/bundle';
import type { CustomExercises } from '@/db/custom-exercises';
import type { Revision } from '@/db/draft';
import { followCatalogue } from '@/db/history/built-in-tracking';
import { createIndexValues } from '@/db/history/index-values';
import {
  ASSIGNMENT_SHELVES,
  placementsOf,
  readShelves,
  reshelve,
  type Row,
  type Stale
} from '@/db/history/shelves';
import type { FinishOf } from '@/db/received/assignments';
import { readBundle, type Follower } from '@/db/records';
import type { History } from '@/db/store.types';
import type { Values } from '@/db/values';

/** Written before the records and removed after the indexes. */
const NOTE_KEY = 'notes/stale-history';

export interface HistoryIndex extends Follower {
  history: History;
  finishOf: FinishOf;
  /** Finishes whatever a kill or a full disk cut short, and follows a new release's catalogue. */
  catchUp(): Promise<void>;
  rebuild(sessionIds: string[]): Promise<void>;
}

function touchesHistory({ before, after, dataChanged }: Revision): boolean {
  return (
    dataChanged &&
    [before, after].some(
      bundle => recordsOf(bundle, 'sessions')[0]?.state === 'finished'
    )
  );
}

function touchesAssignment(revision: Revision): boolean {
  return (
    touchesHistory(revision) &&
    recordsOf([...revision.before, ...revision.after], 'sessions').some(
      session => session.assignmentId
    )
  );
}

export function createHistoryIndex(
  values: Values,
  { trackingOf, retrackedBy }: CustomExercises
): HistoryIndex {
  const index = createIndexValues(values);
  const history = readShelves(index, trackingOf);

  // By month, because an external session has a summary but no performances.
  async function sessionsWith(exerciseIds: Set<string>): Promise<string[]> {
    const months = exerciseIds.size > 0 ? await history.months() : [];

    return (await Promise.all(months.map(history.month)))
      .flat()
      .filter(({ exercises }) =>
        exercises.some(({ exerciseId }) => exerciseIds.has(exerciseId))
      )
      .map(({ sessionId }) => sessionId);
  }

  async function refresh(stale: Stale): Promise<void> {
    const bundles = await Promise.all(
      stale.sessionIds.map(id => readBundle(values, workoutKey(id)))
    );

    await reshelve(index, stale, bundles.map(workoutOf), trackingOf);
    await index.save();
    await values.write(NOTE_KEY, undefined);
  }

  async function catchUp(onStale?: () => void): Promise<void> {
    const stale = await values.read<Stale>(NOTE_KEY);

    if (stale) {
      onStale?.();
      await refresh(stale);
    }
  }

  return {
    history,
    finishOf: async id =>
      (await index.read<Row>(ASSIGNMENT_SHELVES + id))[0]?.sessionId,
    async catchUp() {
      await catchUp();
      await followCatalogue(values, async exerciseIds =>
        refresh({ sessionIds: await sessionsWith(exerciseIds), shelves: [] })
      );
    },
    async rebuild(sessionIds) {
      await index.clear();
      await refresh({ sessionIds, shelves: [] });
    },
    async prepare(revisions) {
      const edited = revisions.filter(touchesHistory);
      const sessionIds = [
        ...edited.map(({ key }) => partsOf(key)[1]),
        ...(await sessionsWith(retrackedBy(revisions)))
      ];

      if (sessionIds.length === 0) {
        return;
      }

      const earlier = await values.read<Stale>(NOTE_KEY);
      const shelves = edited
        .flatMap(({ before }) => placementsOf(workoutOf(before), trackingOf))
        .map(({ shelf }) => shelf);

      await values.write(NOTE_KEY, {
        sessionIds: [...new Set(sessionIds.concat(earlier?.sessionIds ?? []))],
        shelves: [...new Set(shelves.concat(earlier?.shelves ?? []))]
      } satisfies Stale);
    },
    follow(revisions, topics) {
      if (revisions.some(touchesAssignment)) {
        topics.add('assignments');
      }

      return catchUp(() => topics.add('history'));
    }
  };
}
