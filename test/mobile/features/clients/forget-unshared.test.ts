import { forgetUnshared } from '@/features/clients/forget-unshared';
import { serverKey } from '@/providers/server-query';
import { ApiError, Unreachable } from '@/services/api/api';
import { QueryClient } from '@tanstack/react-query';
import { beforeEach, expect, test } from 'vitest';

const shared = {
  linkedAt: '2026-03-02T10:00:00.000Z',
  shareHistory: true,
  shareBodyStats: true
};
const ana = { id: 'ana', ...shared };
const ben = { id: 'ben', ...shared };
const READS = ['ana standings', 'ana body-stats', 'ben standings'];

let cache;

const keyOf = read => serverKey('client', ...read.split(' '));
const kept = () => READS.filter(read => cache.getQueryData(keyOf(read)));
const list = clients => cache.setQueryData(serverKey('clients'), clients);

beforeEach(() => {
  cache = new QueryClient();
  list([ana, ben]);
  READS.forEach(read => cache.setQueryData(keyOf(read), 'data'));

  return forgetUnshared(cache);
});

test.each([
  ['changes nothing', [ana], READS],
  ['unlinks', [], ['ben standings']],
  [
    'links anew',
    [{ ...ana, linkedAt: '2026-04-01T10:00:00.000Z' }],
    ['ben standings']
  ],
  [
    'stops sharing history',
    [{ ...ana, shareHistory: false }],
    ['ben standings']
  ],
  [
    'stops sharing body stats',
    [{ ...ana, shareBodyStats: false }],
    ['ana standings', 'ben standings']
  ]
])(
  'when a client %s, only what is still shared is kept',
  (_, now, expected) => {
    list([...now, ben]);

    expect(kept()).toEqual(expected);
  }
);

test('what is off screen goes once the server has news', async () => {
  await cache.invalidateQueries({ queryKey: serverKey() });
  list([ana, ben]);

  expect(kept()).toEqual([]);
});

test.each([
  [
    'a 404 drops',
    new ApiError(404, { code: 'not_found', message: '' }),
    READS.slice(1)
  ],
  ['a lost connection keeps', new Unreachable(), READS]
])('%s what was read before', async (_, error, expected) => {
  await cache.prefetchQuery({
    queryKey: keyOf(READS[0]),
    queryFn: () => Promise.reject(error)
  });

  expect(kept()).toEqual(expected);
});
