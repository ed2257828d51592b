import { createPlatformMonitor } from '@/services/monitor/platform-monitor.web';
import { afterEach, expect, it, vi } from 'vitest';

const { signal } = new AbortController();

function inBrowserWith(bluetooth) {
  vi.stubGlobal('navigator', { bluetooth });

  return createPlatformMonitor();
}

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

it('finds nothing without Web Bluetooth', () => {
  expect(inBrowserWith(undefined).finds).toBe('nothing');
});

it.for([
  ['NotFoundError', true, undefined],
  ['NotFoundError', false, 'unsupported'],
  ['SecurityError', true, 'denied']
])(
  'takes %s (adapter: %s) for the obstacle %s',
  async ([name, available, obstacle]) => {
    const failure = await inBrowserWith({
      requestDevice: () => Promise.reject(new DOMException('', name)),
      getAvailability: async () => available
    })
      .scan(expect.unreachable, signal)
      .catch(error => error);

    expect(failure && (failure.obstacle ?? failure)).toBe(obstacle);
  }
);

it('gives up on a remembered monitor that never answers', async () => {
  const gatt = { connect: () => new Promise(() => {}), disconnect: vi.fn() };
  const device = Object.assign(new EventTarget(), { id: 'strap', gatt });
  const { listen } = inBrowserWith({ getDevices: async () => [device] });

  vi.useFakeTimers();

  const attempt = listen('strap', {}, signal);

  await vi.advanceTimersByTimeAsync(8000);
  await attempt;
  expect(gatt.disconnect).toHaveBeenCalledOnce();
  await expect(listen('other', {}, signal)).rejects.toMatchObject({
    obstacle: 'unchosen'
  });
});
