import { partsOf, recordsOf, sessionIn } from '@/db/bundle';
import type { Revision } from '@/db/draft';
import { LOCAL_KEYS } from '@/db/local-values';
import type { Follower, InTurn } from '@/db/records';
import type { HealthQueue, LocalValue } from '@/db/store.types';
import type { Values } from '@/db/values';
import { isWritable, type HealthNote } from '@ironcue/domain/health/writing';
import { z } from 'zod';

/** When the user switched on saving to the health store. Null while it is off. */
export const WRITING_SINCE: LocalValue<string | null> = {
  key: 'health/writing-since',
  schema: z.string().nullable(),
  initial: null
};

export const HEALTH_QUEUE_TOPIC = 'local:health/queue';

const KEY = `${LOCAL_KEYS}health/queue`;

/** False for a tick and for this device's own readings, so logging reads nothing more. */
function mayMatter({ key, before, after, dataChanged }: Revision): boolean {
  return (
    dataChanged &&
    (partsOf(key)[0] === 'heart-rate-chunks'
      ? after.every(({ unsent }) => !unsent)
      : [before, after].some(bundle => isWritable(sessionIn(bundle)?.data)))
  );
}

function isFinishedHere({ before, after }: Revision, since: string): boolean {
  const was = sessionIn(before);
  const now = sessionIn(after);

  if (!now?.unsent || !isWritable(now.data) || now.data?.autoClosed) {
    return false;
  }

  // A past workout is stamped now, and one from a backup keeps an older stamp.
  return was
    ? was.data?.state === 'active' || was.data?.autoClosed === true
    : now.updatedAt >= since;
}

/** False for the old workouts that a first sync brings. */
function isNews({ before, after }: Revision, since: string): boolean {
  return (
    sessionIn(before) !== undefined ||
    (sessionIn(after)?.data?.endedAt ?? '') >= since ||
    recordsOf(after, 'heart-rate-chunks').some(
      ({ startedAt }) => startedAt >= since
    )
  );
}

/** Notes a change to a finished workout before it is written, so that a kill loses none. */
export function createHealthQueue(
  values: Values,
  inTurn: InTurn
): HealthQueue & Follower {
  const read = async (): Promise<HealthNote[]> =>
    (await values.read<HealthNote[]>(KEY)) ?? [];

  async function note(revisions: Revision[], since: string): Promise<void> {
    const notes = new Map((await read()).map(held => [held.sessionId, held]));
    const news = revisions.filter(
      revision => isFinishedHere(revision, since) || isNews(revision, since)
    );

    for (const revision of news) {
      const [, sessionId] = partsOf(revision.key);
      const held = notes.get(sessionId);

      notes.set(sessionId, {
        sessionId,
        finishedHere: held?.finishedHere || isFinishedHere(revision, since),
        changes: (held?.changes ?? 0) + 1
      });
    }

    if (news.length > 0) {
      await values.write(KEY, [...notes.values()]);
    }
  }

  return {
    async prepare(revisions) {
      const changed = revisions.filter(mayMatter);
      const since =
        changed.length > 0 &&
        (await values.read<string | null>(LOCAL_KEYS + WRITING_SINCE.key));

      if (since) {
        await note(changed, since);
      }
    },
    async follow(revisions, topics) {
      if (revisions.some(mayMatter)) {
        topics.add(HEALTH_QUEUE_TOPIC);
      }
    },
    // In turn, so that the write behind each note has landed.
    pending: () => inTurn(read),
    settle: ({ sessionId, changes }) =>
      inTurn(async () =>
        values.write(
          KEY,
          (await read()).filter(
            held => held.sessionId !== sessionId || held.changes !== changes
          )
        )
      )
  };
}
