import { Unreachable } from '@/services/api/api';
import { lazyRealtime } from '@/services/realtime/lazy-realtime';
import { createFakeRealtime } from '@test/fakes/realtime';
import { beforeEach, expect, test, vi } from 'vitest';

beforeEach(() => {
  vi.useFakeTimers();

  return () => vi.useRealTimers();
});

test('a failed load is tried again, and those still listening then hear', async () => {
  const server = createFakeRealtime();
  const load = vi.fn(async () => server).mockRejectedValueOnce(new Error());
  const connection = lazyRealtime(load).connect('token');
  const [early, gone, late] = [vi.fn(), vi.fn(), vi.fn()];
  const stopEarly = connection.on('connect', early);

  connection.on('connect', gone)();
  server.handle('join', () => 'joined');
  await vi.advanceTimersByTimeAsync(0);
  await expect(connection.request('join', {})).rejects.toThrow(Unreachable);

  await vi.runAllTimersAsync();
  connection.on('connect', late);
  server.emit('connect');
  stopEarly();
  server.emit('connect');

  expect(early).toHaveBeenCalledTimes(1);
  expect(gone).not.toHaveBeenCalled();
  expect(late).toHaveBeenCalledTimes(2);
  expect(await connection.request('join', {})).toBe('joined');
});

test('an account closed before the load opens no socket', async () => {
  const connect = vi.fn();

  lazyRealtime(async () => ({ connect }))
    .connect('token')
    .close();
  await vi.runAllTimersAsync();

  expect(connect).not.toHaveBeenCalled();
});
