import { afterPaint } from '@/lib/after-paint';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

const app = vi.hoisted(() => ({
  currentState: 'active',
  listeners: new Set<() => void>(),
  addEventListener(_type, listener) {
    app.listeners.add(listener);

    return { remove: () => app.listeners.delete(listener) };
  }
}));
const frames = [];

vi.mock('react-native', () => ({ AppState: app }));

function paint() {
  frames.splice(0).forEach(callback => callback());
  vi.runAllTimers();
}

beforeEach(() => {
  app.currentState = 'active';
  vi.useFakeTimers();
  vi.stubGlobal('requestAnimationFrame', callback => frames.push(callback));
});

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

test('a task waits for the frame', () => {
  const task = vi.fn();

  afterPaint(task);
  vi.runAllTimers();
  expect(task).not.toHaveBeenCalled();
  paint();
  expect(task).toHaveBeenCalledOnce();
  expect(app.listeners.size).toBe(0);
});

test('locking the phone before that frame runs it, once', () => {
  const task = vi.fn();

  afterPaint(task);
  vi.runAllTimers();
  app.listeners.forEach(listener => listener());
  expect(task).toHaveBeenCalledOnce();
  paint();
  expect(task).toHaveBeenCalledOnce();
});

test('in the background it waits for nothing', () => {
  const task = vi.fn();

  app.currentState = 'background';
  afterPaint(task);
  expect(task).toHaveBeenCalledOnce();
});
