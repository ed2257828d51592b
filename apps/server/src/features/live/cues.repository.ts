import type { Cue } from '@ironcue/domain/live/cues';
import type { Executor } from '@server/db/prepared';
import { liveCues } from '@server/db/schema/live';
import { and, desc, eq } from 'drizzle-orm';

export async function insertCue(
  db: Executor,
  trainerId: string,
  { accepted, ...event }: Cue
): Promise<void> {
  const { userId, sessionId, id } = event;

  await db
    .insert(liveCues)
    .values({ userId, sessionId, trainerId, id, event, accepted });
}

/** The session in which the user was last sent a cue with this id. */
export async function findSessionOfCue(
  db: Executor,
  userId: string,
  id: string
): Promise<string | undefined> {
  const [row] = await db
    .select({ sessionId: liveCues.sessionId })
    .from(liveCues)
    .where(and(eq(liveCues.userId, userId), eq(liveCues.id, id)))
    .orderBy(desc(liveCues.position))
    .limit(1);

  return row?.sessionId;
}

export async function saveAnswer(
  db: Executor,
  { userId, sessionId, id }: Cue,
  accepted: boolean
): Promise<void> {
  await db
    .update(liveCues)
    .set({ accepted })
    .where(
      and(
        eq(liveCues.userId, userId),
        eq(liveCues.sessionId, sessionId),
        eq(liveCues.id, id)
      )
    );
}
