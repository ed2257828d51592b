import type { Api, ApiRequest } from '@/services/api/api';
import { pageOf } from '@ironcue/domain/api';
import { LIMITS } from '@ironcue/domain/limits';
import type { z } from 'zod';

export async function readAllPages<Item>(
  api: Api,
  path: string,
  item: z.ZodType<Item>,
  query?: ApiRequest<unknown>['query']
): Promise<Item[]> {
  const reply = pageOf(item);
  const items: Item[] = [];
  let cursor: string | undefined;

  do {
    const page = await api.request({
      method: 'GET',
      path,
      query: { ...query, cursor, limit: LIMITS.pageSize },
      reply
    });

    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  return items;
}
