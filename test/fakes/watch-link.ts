import type { WatchLink } from '@/services/watch/watch-link';
import type { PhoneLink, Reach } from '@ironcue/domain/watch/link';

export interface LocalWatchLink extends WatchLink {
  /** The other end, for the watch app. */
  wrist: PhoneLink;
  reach(): Reach;
  setReach(reach: Reach): void;
  /** Every text sent so far, oldest first. */
  sentBy: Record<Side, string[]>;
  /** Hands a text over whatever the reach, as a late or repeated delivery does. */
  deliverTo(side: Side, text: string): void;
}

type Side = 'phone' | 'watch';
type Listeners<Value> = Set<(value: Value) => void>;

const OTHER = { phone: 'watch', watch: 'phone' } as const;

/** Both ends of a link, unpaired at first. Out of range, each end's latest text waits. */
export function createLocalWatchLink(): LocalWatchLink {
  const sentBy: Record<Side, string[]> = { phone: [], watch: [] };
  const arrived: Partial<Record<Side, string>> = {};
  const hearers: Record<Side, Listeners<string>> = {
    phone: new Set(),
    watch: new Set()
  };
  const reachListeners: Listeners<Reach> = new Set();
  let reach: Reach = 'unpaired';

  function deliverTo(side: Side, text: string): void {
    hearers[side].forEach(hear => hear(text));
  }

  function catchUp(side: Side): void {
    const latest = sentBy[OTHER[side]].at(-1);

    if (reach === 'near' && latest && latest !== arrived[side]) {
      arrived[side] = latest;
      deliverTo(side, latest);
    }
  }

  function end(side: Side): PhoneLink {
    return {
      async send(text) {
        sentBy[side].push(text);
        catchUp(OTHER[side]);
      },
      lastSent: async () => sentBy[side].slice(-1),
      onText(listener) {
        hearers[side].add(listener);

        if (arrived[side]) {
          listener(arrived[side]);
        }

        return () => void hearers[side].delete(listener);
      },
      onReach(listener) {
        reachListeners.add(listener);
        listener(reach);

        return () => void reachListeners.delete(listener);
      }
    };
  }

  return {
    ...end('phone'),
    wrist: end('watch'),
    sentBy,
    deliverTo,
    reach: () => reach,
    setReach(next) {
      reach = next;
      reachListeners.forEach(listener => listener(next));
      catchUp('phone');
      catchUp('watch');
    }
  };
}
