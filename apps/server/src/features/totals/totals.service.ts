import { compareText, groupBy } from '@ironcue/domain/collections';
import {
  byStart,
  type Performance,
  type TrackingOf
} from '@ironcue/domain/training/performance';
import { standingOf } from '@ironcue/domain/training/standing';
import { summariseAndCount } from '@ironcue/domain/training/summary';
import type { Context } from '@server/context';
import type { Scope } from '@server/features/access/access.types';
import { loadExercises } from '@server/features/exercises/exercises.service';
import {
  findChangedSessionIds,
  findPosition
} from '@server/features/totals/totals.repository';
import type { Totals } from '@server/features/totals/totals.types';
import { mapFinishedWorkouts } from '@server/features/workouts/workouts.service';

const NONE: Totals = { workouts: [], standings: [] };

function standingsOf(
  performances: Performance[],
  trackingOf: TrackingOf
): Totals['standings'] {
  return [...groupBy(performances, ({ exerciseId }) => exerciseId)].map(
    ([exerciseId, history]) => ({
      exerciseId,
      ...standingOf(history, trackingOf(exerciseId))!
    })
  );
}

/** `before` with these sessions read again, or with every session if none are named. */
async function reread(
  { db }: Context,
  scope: Scope,
  before: Totals,
  sessionIds?: string[]
): Promise<Totals> {
  if (sessionIds?.length === 0) {
    return before;
  }

  const { trackingOf } = await loadExercises(db, { userId: scope.userId });
  const added = await mapFinishedWorkouts(
    db,
    scope,
    workout => {
      const { summary, performances } = summariseAndCount(workout, trackingOf);

      return { ...summary, performances };
    },
    sessionIds
  );
  const stale = new Set(sessionIds);
  const dropped = before.workouts.filter(({ sessionId }) =>
    stale.has(sessionId)
  );
  const workouts = before.workouts
    .filter(({ sessionId }) => !stale.has(sessionId))
    .concat(added)
    .sort(byStart);
  const touched = new Set(
    [...dropped, ...added].flatMap(({ performances }) =>
      performances.map(({ exerciseId }) => exerciseId)
    )
  );
  const redone = workouts.flatMap(({ performances }) =>
    performances.filter(({ exerciseId }) => touched.has(exerciseId))
  );
  const standings = before.standings
    .filter(({ exerciseId }) => !touched.has(exerciseId))
    .concat(standingsOf(redone, trackingOf))
    .sort((a, b) => compareText(a.exerciseId, b.exerciseId));

  return { workouts, standings };
}

/** Catches up with the user's counter on each read, so a write through any server counts at once. */
export async function loadTotals(
  context: Context,
  scope: Scope
): Promise<Totals> {
  const { db, totalsCache } = context;
  const { userId, link } = scope;
  // With the link in the key, no reader gets what was worked out for a wider view.
  const key = JSON.stringify([userId, link]);
  const known = totalsCache.get(key);
  // Read before the workouts, so that a write in between is read again next time.
  const position = await findPosition(db, userId);

  if (!position) {
    return NONE;
  }

  if (known?.epoch === position.epoch && known.revision === position.revision) {
    return { workouts: known.workouts, standings: known.standings };
  }

  const totals =
    known?.epoch === position.epoch && known.revision <= position.revision
      ? await reread(
          context,
          scope,
          known,
          await findChangedSessionIds(db, userId, known.revision)
        )
      : await reread(context, scope, NONE);

  totalsCache.set(key, { ...totals, ...position });

  return totals;
}
