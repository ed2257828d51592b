import { isOwnFinish } from '@ironcue/domain/coaching/assignment';
import { dateSchema, idSchema, instantSchema } from '@ironcue/domain/fields';
import type { SessionData } from '@ironcue/domain/records/session';
import { memberSchema } from '@ironcue/domain/social/friendship';
import { z } from 'zod';

export const feedItemSchema = z.object({
  id: idSchema,
  userId: idSchema,
  sessionId: idSchema,
  summary: z.object({
    volumeKg: z.number(),
    sets: z.int(),
    durationMin: z.int(),
    pbCount: z.int()
  }),
  /** User ids, earliest first. */
  likes: z.array(idSchema),
  /** When it was shared. */
  createdAt: instantSchema,
  localDate: dateSchema,
  user: memberSchema
});

export type FeedItem = z.output<typeof feedItemSchema>;
export type FeedSummary = FeedItem['summary'];

export function isPosted(session: SessionData): boolean {
  return session.shared && isOwnFinish(session);
}

/** Its end, or the later choice to share it. Never ahead of now, or it would stay on top. */
export function postedAt(
  { startedAt, endedAt, privacyAt }: SessionData,
  now: Date
): string {
  const chosen = Math.max(
    Date.parse(endedAt ?? startedAt),
    Date.parse(privacyAt ?? startedAt)
  );

  return new Date(Math.min(chosen, now.getTime())).toISOString();
}

export function withLike(
  item: FeedItem,
  userId: string,
  liked: boolean
): FeedItem {
  const others = item.likes.filter(id => id !== userId);

  return { ...item, likes: liked ? [...others, userId] : others };
}
