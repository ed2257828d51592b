import type { Beat } from '@ironcue/domain/live/protocol';
import type { Hub } from '@server/features/live/live.types';

export interface Follower {
  /** Whose signals to hear. Anyone new brings a refresh, for what they wrote just before. */
  listenTo(userIds: string[]): void;
  stopped(): boolean;
  /** Resolves once a refresh that is under way has ended. */
  stop(): Promise<void>;
}

/** Runs `refresh`, one at a time, after each signal and every so often in case one was lost. */
export function startFollower(
  { signals, logger }: Hub,
  { everyMs, withBeats }: { everyMs: number; withBeats: boolean },
  refresh: (beats: Beat[]) => Promise<void>
): Follower {
  const timer = setInterval(wake, everyMs);
  const beats: Beat[] = [];
  let heard = new Set<string>();
  let running: Promise<void> | undefined;
  let due = false;
  let stopped = false;

  async function run(): Promise<void> {
    while (due && !stopped) {
      due = false;
      timer.refresh();
      await refresh(beats.splice(0)).catch((err: unknown) =>
        logger.warn({ err }, 'live view not refreshed')
      );
    }

    running = undefined;
  }

  function wake(beat?: Beat): void {
    if (beat && !withBeats) {
      return;
    }

    if (beat) {
      beats.push(beat);
    }

    due = true;
    running ??= run();
  }

  function listenTo(userIds: string[]): void {
    const wanted = new Set(stopped ? [] : userIds);
    const added = [...wanted].filter(id => !heard.has(id));

    [...heard]
      .filter(id => !wanted.has(id))
      .forEach(id => signals.off(id, wake));
    added.forEach(id => signals.on(id, wake));
    heard = wanted;

    if (added.length > 0) {
      wake();
    }
  }

  return {
    listenTo,
    stopped: () => stopped,
    async stop() {
      stopped = true;
      clearInterval(timer);
      listenTo([]);
      await running;
    }
  };
}
