import {
  ON_SINCE,
  RECENT,
  type Recording
} from '@/features/health/health.repository';
import type { HealthContext } from '@/features/health/health.types';
import { believable } from '@ironcue/domain/health/external';
import { withSession } from '@ironcue/domain/lifecycle/finish';

// A watch often hands the store its workout first, and the readings later.
const ARRIVING_MS = 48 * 3_600_000;

function stillArriving(
  { clock }: HealthContext,
  all: Recording[]
): Recording[] {
  const since = clock.now().getTime() - ARRIVING_MS;

  return all.filter(({ endedAt }) => Date.parse(endedAt) > since);
}

export async function readRecent(context: HealthContext): Promise<Recording[]> {
  return stillArriving(context, (await context.store.local.get(RECENT)) ?? []);
}

export async function noteRecent(
  context: HealthContext,
  listed: Recording[]
): Promise<void> {
  const recent = stillArriving(context, listed);

  if (recent.length > 0) {
    const others = (await readRecent(context)).filter(
      held => !recent.some(({ id }) => id === held.id)
    );

    await context.store.local.set(RECENT, [...others, ...recent]);
  }
}

/** Measures the `recent` imports again, and those of `older` that have no heart rate. */
export async function addLateHeartRate(
  { health, store: { local, workouts } }: HealthContext,
  recent: Recording[],
  older: Recording[]
): Promise<void> {
  const isRecent = (id: string): boolean => recent.some(each => each.id === id);

  for (const span of [...recent, ...older.filter(({ id }) => !isRecent(id))]) {
    const { id, startedAt, endedAt } = span;
    const session = (await workouts.get(id))?.session;
    const due = session && (isRecent(id) || session.hrMax === null);

    if (due && endedAt > startedAt && (await local.get(ON_SINCE.read))) {
      const figures = believable(await health.heartRate(span));

      if (figures.hrMax !== null) {
        // With the earliest stamp, it undoes no edit or deletion made elsewhere.
        await workouts.update(
          id,
          held => withSession(held, figures),
          startedAt
        );
      }
    }
  }
}
