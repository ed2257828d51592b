import type { Clock } from '@ironcue/domain/clock';
import type { PhoneLink } from '@ironcue/domain/watch/link';
import {
  readCommands,
  readSnapshot,
  type WatchSet
} from '@ironcue/domain/watch/protocol';
import {
  isDoubleTap,
  withSnapshot,
  withTick,
  type Wrist
} from '@ironcue/domain/watch/wrist';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

interface WatchState {
  wrist: Wrist;
  inRange: boolean;
  tappedAtMs: number;
  /** The last tap could not be kept, so its set is still on the screen. */
  unsaved: boolean;
}

export interface Watch {
  state: StoreApi<WatchState>;
  clock: Clock;
  /** True once the tick is kept on the watch. */
  tick(shown: WatchSet): Promise<boolean>;
  stop(): void;
}

interface Options {
  link: PhoneLink;
  clock: Clock;
  newId(): string;
}

export function startWatch({ link, clock, newId }: Options): Watch {
  const state = createStore<WatchState>(() => ({
    wrist: { snapshot: null, pending: [] },
    inRange: true,
    tappedAtMs: 0,
    unsaved: false
  }));
  const turns = new Mutex();
  let restored = false;

  /** Sending before this has succeeded would overwrite the ticks of an earlier run. */
  async function currentWrist(): Promise<Wrist> {
    if (!restored) {
      const pending = (await link.lastSent()).flatMap(readCommands);

      state.setState({ wrist: { snapshot: null, pending } });
      restored = true;
    }

    return state.getState().wrist;
  }

  async function hear(text: string): Promise<void> {
    const snapshot = readSnapshot(text);
    const before = await currentWrist();
    const wrist = snapshot ? withSnapshot(before, snapshot) : before;

    state.setState({ wrist });

    if (wrist.pending.length < before.pending.length) {
      await link.send(JSON.stringify(wrist.pending));
    }
  }

  async function tick(shown: WatchSet, now: Date): Promise<boolean> {
    const before = await currentWrist();
    const wrist = withTick(before, shown, newId(), now);

    if (wrist === before || isDoubleTap(state.getState().tappedAtMs, now)) {
      return false;
    }

    await link.send(JSON.stringify(wrist.pending));
    state.setState({ wrist, tappedAtMs: now.getTime(), unsaved: false });

    return true;
  }

  const subscriptions = [
    link.onReach(reach => state.setState({ inRange: reach === 'near' })),
    link.onText(text =>
      turns.runExclusive(() => hear(text)).catch(console.error)
    )
  ];

  return {
    state,
    clock,
    async tick(shown) {
      const now = clock.now();

      try {
        return await turns.runExclusive(() => tick(shown, now));
      } catch {
        state.setState({ unsaved: true });

        return false;
      }
    },
    stop: () => subscriptions.forEach(unsubscribe => unsubscribe())
  };
}
