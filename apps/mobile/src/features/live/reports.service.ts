import type { LocalStore } from '@/db/store.types';
import { forgetAnswer, readTray } from '@/features/live/cues.repository';
import { restingQuery } from '@/features/rest/rest.repository';
import { activeWorkoutQuery } from '@/features/workout/workout.repository';
import type { RealtimeConnection } from '@/services/realtime/realtime';
import type { SyncEngine } from '@/sync/sync.types';
import type { Clock } from '@ironcue/domain/clock';
import { Refusal } from '@ironcue/domain/problems';
import { Mutex } from 'async-mutex';

export interface Device {
  store: LocalStore;
  connection: RealtimeConnection;
  clock: Clock;
}

/** After unlinking or deleting the workout, nobody is left to answer. */
function unlessGone(error: unknown): void {
  if (!(error instanceof Refusal && error.problem === 'not_found')) {
    throw error;
  }
}

/** Gives a function that sends the server whichever answers and rest it lacks. */
export function createReporter({
  store,
  sync,
  connection,
  clock
}: Device & { sync: SyncEngine }): () => Promise<void> {
  const turns = new Mutex();
  // A device that never rested says nothing, or it would end another's countdown.
  let reportedEndMs = 0;

  async function sendAnswers(): Promise<void> {
    const { unsent } = await readTray(store);

    // The change goes first, or the trainer would take it for overridden.
    if (unsent.some(({ accepted }) => accepted)) {
      await sync.syncNow();
    }

    for (const answer of unsent) {
      await connection.request('answer', answer).catch(unlessGone);
      await forgetAnswer(store, answer);
    }
  }

  async function sendRest(): Promise<void> {
    const workout = await activeWorkoutQuery.read(store);
    const endMs = (await restingQuery.read(store))?.rest.endMs ?? 0;
    const nowMs = clock.now().getTime();

    if (
      workout?.session.liveEnabled &&
      endMs !== reportedEndMs &&
      Math.max(endMs, reportedEndMs) > nowMs
    ) {
      await connection.request('rest', {
        sessionId: workout.session.id,
        msLeft: Math.max(0, endMs - nowMs)
      });
      reportedEndMs = endMs;
    }
  }

  return () => turns.runExclusive(() => sendAnswers().then(sendRest));
}
