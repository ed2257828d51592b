import type { Hub, News } from '@server/features/live/live.types';

export interface Follower {
  /** Whose signals to hear. Anyone new brings a refresh, for what they wrote just before. */
  listenTo(userIds: string[]): void;
  /** Resolves after a refresh that starts no earlier than now. */
  wake(): Promise<void>;
  stopped(): boolean;
  /** Resolves once a refresh that is under way has ended. */
  stop(): Promise<void>;
}

interface Following {
  everyMs: number;
  /** Returns whether this calls for a refresh. */
  hear(news: News): boolean;
  refresh(): Promise<void>;
}

/** Runs `refresh`, one at a time, after each signal and every so often in case one was lost. */
export function startFollower(
  { signals, logger }: Hub,
  { everyMs, hear, refresh }: Following
): Follower {
  const timer = setInterval(onSignal, everyMs);
  let heard = new Set<string>();
  let running: Promise<void> | undefined;
  let due = false;
  let stopped = false;

  async function run(): Promise<void> {
    while (due && !stopped) {
      due = false;
      timer.refresh();
      await refresh().catch((err: unknown) =>
        logger.warn({ err }, 'live view not refreshed')
      );
    }

    running = undefined;
  }

  function wake(): Promise<void> {
    due = true;
    running ??= run();

    return running;
  }

  function onSignal(news?: News): void {
    if (!news || hear(news)) {
      void wake();
    }
  }

  function listenTo(userIds: string[]): void {
    const wanted = new Set(stopped ? [] : userIds);
    const added = [...wanted].filter(id => !heard.has(id));

    [...heard]
      .filter(id => !wanted.has(id))
      .forEach(id => signals.off(id, onSignal));
    added.forEach(id => signals.on(id, onSignal));
    heard = wanted;

    if (added.length > 0) {
      void wake();
    }
  }

  return {
    listenTo,
    wake,
    stopped: () => stopped,
    async stop() {
      stopped = true;
      clearInterval(timer);
      listenTo([]);
      await running;
    }
  };
}
