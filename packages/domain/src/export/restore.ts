import { compareText, groupBy } from '@ironcue/domain/collections';
import type {
  RecordIn,
  TrainingList
} from '@ironcue/domain/export/backup-format';
import type { Backup } from '@ironcue/domain/export/open-backup';
import { withSession } from '@ironcue/domain/lifecycle/finish';
import { FIRST_RUN, uniqueBodyStatId } from '@ironcue/domain/records/body-stat';
import { LONG_AGO } from '@ironcue/domain/sync/conflicts';
import {
  isInHistory,
  lastActivityAt,
  visibleSets,
  type Workout
} from '@ironcue/domain/training/workout';

interface Stamped<Item> {
  id: string;
  updatedAt: string;
  data: Omit<Item, 'id'>;
}

export type Restored = {
  [List in Exclude<TrainingList, 'sessions' | 'sets'>]: Stamped<
    RecordIn<List>
  >[];
} & {
  /** Oldest first. `updatedAt` is the stamp of the session and of its sets. */
  workouts: (Workout & { updatedAt: string })[];
};

interface Destination {
  userId: string;
  /** Whether a workout is in progress there. */
  training: boolean;
}

function stamped<Item extends { id: string }>({
  id,
  ...data
}: Item): Stamped<Item> {
  return { id, updatedAt: LONG_AGO, data };
}

/** Only a `logged` workout reaches a trainer's inbox or the health store. */
function asHistory(workout: Workout): Workout {
  const { origin, state } = workout.session;
  const past = withSession(workout, {
    origin: origin === 'external' ? origin : 'imported',
    assignmentId: null,
    ...(state === 'active' && {
      state: 'finished',
      autoClosed: true,
      endedAt: lastActivityAt(workout)
    })
  });

  return { ...past, sets: visibleSets(past) };
}

/** Ids are kept, so that nothing is added twice and references still hold. */
export function restoreBackup(
  backup: Backup,
  { userId, training }: Destination
): Restored {
  const resumes = backup.ownerId === userId && !training;
  const sets = groupBy(backup.sets, ({ sessionId }) => sessionId);
  const sessions = [...backup.sessions].sort((a, b) =>
    compareText(a.startedAt, b.startedAt)
  );
  const resumed =
    resumes && sessions.findLast(({ state }) => state === 'active');
  const workouts = sessions.flatMap(session => {
    const workout = withSession(
      { session, sets: sets.get(session.id) ?? [] },
      { shared: false, liveEnabled: false, privacyAt: null }
    );

    return session === resumed
      ? [workout]
      : [asHistory(workout)].filter(isInHistory);
  });
  const sessionIds = new Set(workouts.map(({ session }) => session.id));

  function bodyStatId(id: string): string {
    const unique = uniqueBodyStatId(id, backup.ownerId);

    return unique === uniqueBodyStatId(FIRST_RUN, userId) ? FIRST_RUN : unique;
  }

  return {
    exercises: backup.exercises.map(stamped),
    templates: backup.templates.map(stamped),
    programmes: backup.programmes.map(stamped),
    bodyStats: backup.bodyStats.map(stat =>
      stamped({ ...stat, id: bodyStatId(stat.id) })
    ),
    workouts: workouts.map(workout => ({ ...workout, updatedAt: LONG_AGO })),
    heartRateChunks: backup.heartRateChunks
      .filter(({ sessionId }) => sessionIds.has(sessionId))
      .map(stamped)
  };
}
