import type { ExerciseIndex } from '@ironcue/domain/catalogue/exercise-index';
import { isOwnFinish } from '@ironcue/domain/coaching/assignment';
import type { NotificationEvent } from '@ironcue/domain/coaching/notification';
import {
  reportedBests,
  type ReportedBest
} from '@ironcue/domain/coaching/reported-bests';
import type { Session } from '@ironcue/domain/records/session';
import { summarise } from '@ironcue/domain/training/summary';
import type { Workout } from '@ironcue/domain/training/workout';
import type { Context } from '@server/context';
import type { Executor } from '@server/db/prepared';
import type { LinkedClient } from '@server/features/access/access.types';
import { findEarlierLifts } from '@server/features/bests/lifts.repository';
import { loadExercises } from '@server/features/exercises/exercises.service';
import { findNotifications } from '@server/features/notifications/notifications.repository';
import { notify } from '@server/features/notifications/notifications.service';
import type { ServerWrite } from '@server/features/sync/sync.types';
import { withSets } from '@server/features/workouts/workouts.service';
import { digest } from '@server/lib/digest';
import { isDeepStrictEqual } from 'node:util';

/** Measured only against what the trainer sees, so they give away nothing that is not shared. */
export async function bestsSeenByTrainer(
  db: Executor,
  client: LinkedClient,
  workout: Workout,
  exercises: ExerciseIndex
): Promise<ReportedBest[]> {
  const earlier = await findEarlierLifts(
    db,
    client,
    workout.sets.map(({ exerciseId }) => exerciseId),
    workout.session.startedAt
  );

  return reportedBests(workout, earlier, exercises);
}

async function reportOf(
  db: Executor,
  client: LinkedClient,
  workout: Workout,
  exercises: ExerciseIndex
): Promise<NotificationEvent> {
  const { sessionId, name, localDate, durationSeconds, sets, volumeKg } =
    summarise(workout, exercises.trackingOf);
  const bests = await bestsSeenByTrainer(db, client, workout, exercises);

  return {
    kind: 'workoutFinished',
    sessionId,
    name,
    localDate,
    durationSeconds,
    sets,
    volumeKg,
    bests
  };
}

/** Tells the trainer of each workout once. After that its notice is only kept up to date. */
export async function reportFinished(
  context: Context,
  write: ServerWrite,
  client: LinkedClient,
  sessions: Session[]
): Promise<void> {
  const { tx } = write;
  const { userId, link } = client;
  const since = link.linkedAt.toISOString();
  const reported = sessions.filter(
    session => isOwnFinish(session) && session.startedAt >= since
  );

  if (reported.length === 0) {
    return;
  }

  const idOf = (session: Session): string =>
    `finished.${digest(`${userId} ${session.id}`)}`;
  const sent = await findNotifications(tx, link.trainerId, reported.map(idOf));
  const exercises = await loadExercises(tx, { userId });

  for (const workout of await withSets(tx, userId, reported)) {
    const id = idOf(workout.session);
    const event = await reportOf(tx, client, workout, exercises);
    const earlier = sent.find(notice => notice.id === id);

    if (!earlier) {
      notify(context, write, { id, to: link.trainerId, from: client, event });
    } else if (!isDeepStrictEqual(earlier.event, event)) {
      write.put('notifications', link.trainerId, { ...earlier, event });
    }
  }
}
