import type { LocalStore, LocalValue } from '@/db/store.types';
import type { Api } from '@/services/api/api';
import { pageOf } from '@ironcue/domain/api';
import { feedItemSchema, type FeedItem } from '@ironcue/domain/social/feed';
import { z } from 'zod';

const PAGE = 20;
const pageSchema = pageOf(feedItemSchema);

export type FeedPage = z.output<typeof pageSchema>;

/** The first page as last read. */
export const FEED_COPY: LocalValue<FeedItem[] | null> = {
  key: 'feed',
  schema: z.array(feedItemSchema).nullable(),
  initial: null
};

export function keepFeedCopy(
  { local }: LocalStore,
  items: FeedItem[]
): Promise<void> {
  return local.set(FEED_COPY, items);
}

export function readFeedPage(api: Api, cursor: string): Promise<FeedPage> {
  return api.request({
    method: 'GET',
    path: '/feed-items',
    query: { cursor, limit: PAGE },
    reply: pageSchema
  });
}

export function sendLike(
  api: Api,
  itemId: string,
  liked: boolean
): Promise<void> {
  return api.request({
    method: liked ? 'PUT' : 'DELETE',
    path: `/feed-items/${itemId}/like`
  });
}
