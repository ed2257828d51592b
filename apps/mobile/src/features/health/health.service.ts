import {
  ON_SINCE,
  readSwitch,
  TROUBLE,
  type Trouble
} from '@/features/health/health.repository';
import type { HealthContext } from '@/features/health/health.types';
import { importWorkouts } from '@/features/health/importing.service';
import { saveWorkouts } from '@/features/health/saving.service';
import {
  QuotaExceeded,
  type Access,
  type Grant
} from '@/services/health/health-store';
import { StorageFailure } from '@/services/storage/storage-failure';
import { Mutex } from 'async-mutex';

const FIRST_WAIT_MS = { quota: 15 * 60_000, failed: 60_000 };
const LONGEST_WAIT_MS = 4 * 3_600_000;

// Apart, so that a long import does not keep a finished workout waiting.
const turns = { read: new Mutex(), write: new Mutex() };

function troubleAfter(
  error: unknown,
  last: Trouble | null,
  now: Date
): Trouble {
  const kind = error instanceof QuotaExceeded ? 'quota' : 'failed';
  const earlier = last?.kind === kind ? last.failures : 0;
  const wait = Math.min(FIRST_WAIT_MS[kind] * 2 ** earlier, LONGEST_WAIT_MS);

  return {
    kind,
    failures: earlier + 1,
    retryAt: new Date(now.getTime() + wait).toISOString()
  };
}

export async function switchOff(
  { store: { local } }: HealthContext,
  access: Access,
  trouble: Trouble | null = null
): Promise<void> {
  await local.set(ON_SINCE[access], null);
  await local.set(TROUBLE[access], trouble);
}

/** Null if the work was not done. The reason is then stored, for the screen to show. */
function whileAllowed<Result>(
  context: HealthContext,
  access: Access,
  work: (grant: Grant) => Promise<Result>
): Promise<Result | null> {
  const { health, store, clock } = context;

  return turns[access].runExclusive(async () => {
    const { on, trouble } = await readSwitch(store, access);
    const resting =
      trouble?.kind === 'quota' && trouble.retryAt > clock.now().toISOString();

    if (!on || resting) {
      return null;
    }

    try {
      const grant = await health.granted(access);

      if (!grant.workouts) {
        await switchOff(context, access, { kind: 'denied' });

        return null;
      }

      const result = await work(grant);

      if (trouble) {
        await store.local.set(TROUBLE[access], null);
      }

      return result;
    } catch (error) {
      if (error instanceof StorageFailure) {
        throw error;
      }

      await store.local.set(
        TROUBLE[access],
        troubleAfter(error, trouble, clock.now())
      );

      return null;
    }
  });
}

/** Asks for permission. False if it was denied, which leaves the switch off. */
export async function switchOn(
  context: HealthContext,
  access: Access
): Promise<boolean> {
  const { health, store, clock } = context;

  await health.request(access);

  const { workouts: allowed } = await health.granted(access);

  await store.local.set(TROUBLE[access], allowed ? null : { kind: 'denied' });

  if (allowed) {
    await store.local.set(ON_SINCE[access], clock.now().toISOString());
  }

  return allowed;
}

export async function saveToHealth(context: HealthContext): Promise<void> {
  await whileAllowed(context, 'write', grant => saveWorkouts(context, grant));
}

/** Resolves with the number of workouts added, or null if it could not finish. */
export function importFromHealth(
  context: HealthContext,
  { whole = false } = {}
): Promise<number | null> {
  return whileAllowed(context, 'read', grant =>
    importWorkouts(context, grant, whole)
  );
}
