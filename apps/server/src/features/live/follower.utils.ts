import type { Beat } from '@ironcue/domain/live/protocol';
import type { Hub } from '@server/features/live/live.types';

export interface Follower {
  /** Whose signals to hear. Anyone new brings a refresh, for what they wrote just before. */
  listenTo(userIds: string[]): void;
  stopped(): boolean;
  /** Resolves once a refresh that is under way has ended. */
  stop(): Promise<void>;
}

interface Pace {
  everyMs: number;
  withBeats: boolean;
  /** The least time between two readings taken from one user. */
  beatGapMs?: number;
}

/** Runs `refresh`, one at a time, after each signal and every so often in case one was lost. */
export function startFollower(
  { signals, logger }: Hub,
  { everyMs, withBeats, beatGapMs = 0 }: Pace,
  refresh: (beats: Beat[]) => Promise<void>
): Follower {
  const timer = setInterval(wake, everyMs);
  const beats: Beat[] = [];
  const lastBeatMs = new Map<string, number>();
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
    if (beat) {
      const now = performance.now();
      const last = lastBeatMs.get(beat.userId) ?? -Infinity;

      if (!withBeats || now - last < beatGapMs) {
        return;
      }

      lastBeatMs.set(beat.userId, now);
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
