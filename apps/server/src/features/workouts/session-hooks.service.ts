import { instantSchema } from '@ironcue/domain/fields';
import type { SessionData } from '@ironcue/domain/records/session';
import { isPosted } from '@ironcue/domain/social/feed';
import { byStart } from '@ironcue/domain/training/performance';
import { lastActivityAt } from '@ironcue/domain/training/workout';
import type {
  Batch,
  Versions,
  WriteHooks
} from '@server/features/sync/sync.types';
import {
  findActiveSessions,
  findCompletedSets,
  findTimeZone
} from '@server/features/workouts/workouts.repository';
import { dateIn } from '@server/lib/local-date';
import { z } from 'zod';

const undatedSchema = z.object({
  startedAt: instantSchema,
  localDate: z.null().optional()
});

/** The latest start stays active. The others keep their stamps, so the owner's next write counts. */
async function closeAllButLatest(
  { db, userId }: Batch<SessionData>,
  changed: Versions<SessionData>
): Promise<void> {
  const known = new Map([
    ...(await findActiveSessions(db, userId)),
    ...changed
  ]);
  const overtaken = [...known]
    .flatMap(([sessionId, { updatedAt, data }]) =>
      data?.state === 'active'
        ? { sessionId, startedAt: data.startedAt, updatedAt, data }
        : []
    )
    .sort(byStart)
    .slice(0, -1);

  if (overtaken.length === 0) {
    return;
  }

  const sets = await findCompletedSets(
    db,
    userId,
    overtaken.map(({ sessionId }) => sessionId)
  );

  for (const { sessionId: id, updatedAt, data } of overtaken) {
    const endedAt = lastActivityAt({
      session: { id, ...data },
      sets: sets.get(id) ?? []
    });

    changed.set(id, {
      updatedAt,
      data: { ...data, state: 'finished', autoClosed: true, endedAt }
    });
  }
}

/** Whether a trainer who could watch a workout may no longer see it, and so must lose its notices. */
function mayLeaveSight([was, now]: (
  SessionData | null | undefined
)[]): boolean {
  return (['liveEnabled', 'startedAt', 'origin'] as const).some(
    field => was?.liveEnabled && was[field] !== now?.[field]
  );
}

export const sessionHooks: WriteHooks<SessionData> = {
  async complete({ db, userId, stored }, writes) {
    let timeZone: Promise<string> | undefined;

    async function localDateOf(id: string, startedAt: string): Promise<string> {
      const known = stored.get(id)?.data;

      if (known?.startedAt === startedAt) {
        return known.localDate;
      }

      timeZone ??= findTimeZone(db, userId);

      return dateIn(await timeZone, startedAt);
    }

    return Promise.all(
      writes.map(async write => {
        const undated = undatedSchema.safeParse(write.data).data;

        return undated
          ? {
              ...write,
              data: {
                ...write.data,
                localDate: await localDateOf(write.id, undated.startedAt)
              }
            }
          : write;
      })
    );
  },

  async settle(batch, changed) {
    if ([...changed.values()].some(({ data }) => data?.state === 'active')) {
      await closeAllButLatest(batch, changed);
    }

    // Private until its owner finishes it, whatever an unaware device sends.
    for (const [id, { updatedAt, data }] of changed) {
      if (data?.autoClosed) {
        changed.set(id, {
          updatedAt,
          data: { ...data, shared: false, liveEnabled: false }
        });
      }
    }
  },

  touched({ stored }, changed) {
    const concerned = [...changed]
      .map(([id, { data }]) => ({ id, versions: [stored.get(id)?.data, data] }))
      // Null is a deletion, and undefined a session that the server had not seen.
      .filter(
        ({ versions }) =>
          versions.some(
            data => data !== undefined && data?.state !== 'active'
          ) || mayLeaveSight(versions)
      );

    return {
      sessionIds: concerned.map(({ id }) => id),
      since: concerned
        .flatMap(({ versions: [was] }) => was?.startedAt ?? [])
        .sort()[0],
      posted: concerned.some(
        ({ versions: [, data] }) => data && isPosted(data)
      ),
      assigned: concerned.some(({ versions }) =>
        versions.some(data => data?.assignmentId)
      )
    };
  }
};
