import { AppState } from 'react-native';

/**
 * Runs `task` once the next frame is on screen. Out of view it runs at
 * once, since frames and Android's timers stop there.
 */
export function afterPaint(task: () => void): void {
  if (AppState.currentState !== 'active') {
    task();

    return;
  }

  const leaving = AppState.addEventListener('change', runOnce);
  let ran = false;

  function runOnce(): void {
    if (!ran) {
      ran = true;
      leaving.remove();
      task();
    }
  }

  // A frame's callbacks come before its paint.
  requestAnimationFrame(() => setTimeout(runOnce));
}
