import { refreshQueriesOnNews, serverKey } from '@/providers/server-query';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { EventEmitter } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';

test('a first read that began before the news is read again', async () => {
  const connection = new EventEmitter();
  const client = new QueryClient();
  const screen = new QueryObserver(client, {
    queryKey: serverKey('clients'),
    queryFn: vi.fn().mockResolvedValueOnce('old').mockResolvedValue('new')
  });

  refreshQueriesOnNews(connection, client);
  onTestFinished(screen.subscribe(() => undefined));
  connection.emit('changed');

  await expect.poll(() => screen.getCurrentResult().data).toBe('new');
});
