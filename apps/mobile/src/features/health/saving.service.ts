import {
  ON_SINCE,
  writtenSlot,
  type Written
} from '@/features/health/health.repository';
import type { HealthContext } from '@/features/health/health.types';
import {
  QuotaExceeded,
  type AppleHealth,
  type Grant,
  type HealthConnect
} from '@/services/health/health-store';
import {
  outgoingWorkout,
  type HealthNote,
  type OutgoingWorkout
} from '@ironcue/domain/health/writing';

const REMOVED = 'removed';

interface Entry {
  grant: Grant;
  written: Written | null;
  /** Higher than that of any earlier write. */
  version: number;
  remember(written: Written): Promise<void>;
}

function contentOf(workout: OutgoingWorkout): string {
  return JSON.stringify({ ...workout, samples: workout.samples.length });
}

/** Marks the write as begun on disk, so that one cut short is known afterwards. */
async function tracked(
  workout: OutgoingWorkout,
  { version, remember }: Entry,
  write: () => Promise<void>
): Promise<void> {
  const { startedAt, endedAt } = workout;

  await remember({ startedAt, endedAt, version, content: null });
  await write();
  await remember({ startedAt, endedAt, version, content: contentOf(workout) });
}

async function replace(
  health: HealthConnect,
  workout: OutgoingWorkout,
  entry: Entry
): Promise<void> {
  await tracked(workout, entry, async () => {
    await health.put(workout, entry.version);

    if (workout.samples.length > 0) {
      await health.putHeartRate(workout, entry.version);
    } else if (entry.written && entry.grant.heartRate) {
      await health.remove('heartRate', workout.sessionId);
    }
  });
}

/** After a write that was cut short, adds only what the store lacks. */
async function addOnce(
  health: AppleHealth,
  workout: OutgoingWorkout,
  entry: Entry
): Promise<void> {
  const { written: begun } = entry;
  const hasWorkout = begun && (await health.hasOwnWorkout(begun));
  const added =
    begun && workout.samples.length > 0 ? await health.ownSamples(workout) : [];
  const seconds = new Set(added.map(({ t }) => Math.round(t / 1000) * 1000));
  // The store keeps the first times, even if the workout was edited since.
  const { startedAt, endedAt } = hasWorkout ? begun : workout;

  await tracked({ ...workout, startedAt, endedAt }, entry, async () => {
    if (!hasWorkout) {
      await health.addWorkout(workout);
    }

    for (const sample of workout.samples.filter(({ t }) => !seconds.has(t))) {
      await health.addSample(sample);
    }
  });
}

async function save(
  { health, store, clock }: HealthContext,
  { sessionId, finishedHere }: HealthNote,
  grant: Grant,
  since: string
): Promise<void> {
  const slot = writtenSlot(sessionId);
  const written = await store.local.get(slot);
  const workout = outgoingWorkout(
    await store.workouts.get(sessionId),
    grant.heartRate ? await store.heartRate.samples(sessionId) : []
  );
  const entry: Entry = {
    grant,
    written,
    version: Math.max(clock.now().getTime(), (written?.version ?? 0) + 1),
    remember: next => store.local.set(slot, next)
  };

  if (health.kind === 'appleHealth') {
    // Apple Health is shared by a user's devices, so only one of them may write.
    if (workout && (written ? written.content === null : finishedHere)) {
      await addOnce(health, workout, entry);
    }
  } else if (workout) {
    const due = written
      ? written.content !== contentOf(workout)
      : finishedHere || workout.endedAt >= since;

    if (due) {
      await replace(health, workout, entry);
    }
  } else if (written && written.content !== REMOVED) {
    await entry.remember({ ...written, content: null });
    await health.remove('workouts', sessionId);

    if (grant.heartRate) {
      await health.remove('heartRate', sessionId);
    }

    await entry.remember({ ...written, content: REMOVED });
  }
}

/** Works through the queue. A workout that fails stays in it, and holds up no other. */
export async function saveWorkouts(
  context: HealthContext,
  grant: Grant
): Promise<void> {
  const { healthQueue, local } = context.store;
  const failures: unknown[] = [];

  for (const note of await healthQueue.pending()) {
    const since = await local.get(ON_SINCE.write);

    if (!since) {
      return;
    }

    try {
      await save(context, note, grant, since);
      await healthQueue.settle(note);
    } catch (error) {
      if (error instanceof QuotaExceeded) {
        throw error;
      }

      failures.push(error);
    }
  }

  if (failures.length > 0) {
    throw failures[0];
  }
}
