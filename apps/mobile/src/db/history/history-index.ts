import { partsOf, recordsOf, workoutKey, workoutOf } from '@/db/bundle';
import type { CustomExercises } from '@/db/custom-exercises';
import type { Revision } from '@/db/draft';
import { followCatalogue } from '@/db/history/built-in-tracking';
import { createIndexValues } from '@/db/history/index-values';
import {
  assignmentList,
  listNameOf,
  placementsOf,
  unchangedLists,
  type Placement
} from '@/db/history/lists';
import { readHistory } from '@/db/history/read-history';
import { reindex } from '@/db/history/reindex';
import { readRows } from '@/db/history/shelves';
import type { FinishOf } from '@/db/received/assignments';
import { readBundle, type Follower } from '@/db/records';
import type { History } from '@/db/store.types';
import type { Values } from '@/db/values';

/** Written before the records and removed after the indexes. */
const NOTE_KEY = 'notes/stale-history';

/**
 * Each page of a long pull or import touches nearly every exercise, so their
 * shelves wait for this many sessions. A launch after a kill redoes those.
 */
const SAVED_TOGETHER = 250;

/** Sessions whose rows may be wrong, and where their old rows may be. */
interface Stale {
  sessionIds: string[];
  places: Placement[];
}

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

function distinctPlaces(placements: Placement[]): Placement[] {
  const places = new Map(
    placements.map(({ kind, id, startedAt }) => [
      `${kind}/${id}/${startedAt}`,
      { kind, id, startedAt }
    ])
  );

  return [...places.values()];
}

export function createHistoryIndex(
  values: Values,
  { trackingOf, retrackedBy }: CustomExercises
): HistoryIndex {
  const index = createIndexValues(values);
  const history = readHistory(index, trackingOf);
  /** Sessions whose rows are right in memory, and perhaps not on disk. */
  const refreshed = new Set<string>();
  /** The noted sessions' old rows, if those are sure to be on their shelves. */
  let shelved: Placement[] = [];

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

  async function refresh(
    { sessionIds, places }: Stale,
    before: Placement[] = []
  ): Promise<void> {
    const bundles = await Promise.all(
      sessionIds.map(id => readBundle(values, workoutKey(id)))
    );
    const after = bundles.flatMap(bundle =>
      placementsOf(workoutOf(bundle), trackingOf)
    );
    const unchanged = unchangedLists(before, after);
    const placements = after
      .concat(places)
      .filter(each => !unchanged.has(listNameOf(each)));

    await reindex(index, new Set(sessionIds), placements, trackingOf);
    sessionIds.forEach(id => refreshed.add(id));
  }

  async function refreshNoted(onStale?: () => void): Promise<void> {
    const stale = await values.read<Stale>(NOTE_KEY);
    const sessionIds = stale?.sessionIds.filter(id => !refreshed.has(id)) ?? [];

    if (stale && sessionIds.length > 0) {
      onStale?.();
      await refresh({ ...stale, sessionIds }, shelved);
    }
  }

  async function save(): Promise<void> {
    await refreshNoted();
    await index.save();
    await values.write(NOTE_KEY, undefined);
    refreshed.clear();
  }

  async function flush(moreFollows = false): Promise<void> {
    const stale = await values.read<Stale>(NOTE_KEY);

    if (stale && (!moreFollows || stale.sessionIds.length >= SAVED_TOGETHER)) {
      await save();
    }
  }

  return {
    history,
    flush,
    finishOf: async id =>
      (await readRows(index, assignmentList(id).name))[0]?.sessionId,
    async catchUp() {
      await flush();
      await followCatalogue(values, async exerciseIds => {
        await refresh({
          sessionIds: await sessionsWith(exerciseIds),
          places: []
        });
        await save();
      });
    },
    async rebuild(sessionIds) {
      await index.clear();
      await refresh({ sessionIds, places: [] });
      await save();
    },
    async prepare(revisions) {
      const edited = revisions.filter(touchesHistory);
      const rescored = await sessionsWith(retrackedBy(revisions));
      const sessionIds = edited
        .map(({ key }) => partsOf(key)[1])
        .concat(rescored);

      if (sessionIds.length === 0) {
        return;
      }

      const earlier = await values.read<Stale>(NOTE_KEY);
      const places = edited.flatMap(({ before }) =>
        placementsOf(workoutOf(before), trackingOf)
      );

      shelved = earlier || rescored.length > 0 ? [] : places;
      sessionIds.forEach(id => refreshed.delete(id));
      await values.write(NOTE_KEY, {
        sessionIds: [...new Set(sessionIds.concat(earlier?.sessionIds ?? []))],
        places: distinctPlaces(places.concat(earlier?.places ?? []))
      } satisfies Stale);
    },
    follow(revisions, topics) {
      if (revisions.some(touchesAssignment)) {
        topics.add('assignments');
      }

      return refreshNoted(() => topics.add('history'));
    }
  };
}
