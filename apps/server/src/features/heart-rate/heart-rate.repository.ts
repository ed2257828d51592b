import type { Executor } from '@server/db/prepared';
import { heartRateChunks as chunks } from '@server/db/schema/heart-rate-chunks';
import { sessions } from '@server/db/schema/sessions';
import { tombstones } from '@server/db/schema/sync';
import { and, eq, lt, sql } from 'drizzle-orm';

const MOST_IN_A_RUN = 10_000;

/** The chunks of sessions that were deleted or discarded before that time. */
export function findOrphanedChunks(
  db: Executor,
  before: Date,
  userId?: string
): Promise<{ userId: string; id: string }[]> {
  return db
    .select({ userId: chunks.userId, id: chunks.id })
    .from(chunks)
    .where(
      and(
        userId ? eq(chunks.userId, userId) : undefined,
        lt(chunks.updatedAt, before),
        sql`(${chunks.userId}, ${chunks.sessionId}) in (
          select ${sessions.userId}, ${sessions.id} from ${sessions}
          where ${sessions.state} = 'discarded' and ${lt(sessions.updatedAt, before)}
          union all
          select ${tombstones.userId}, ${tombstones.id} from ${tombstones}
          where ${tombstones.resource} = 'sessions' and ${lt(tombstones.updatedAt, before)})`
      )
    )
    .limit(MOST_IN_A_RUN);
}
