import {
  reachOf,
  type PhoneLink,
  type Presence
} from '@ironcue/domain/watch/link';

type Side = 'phone' | 'watch';

/** The native module in apps/watch/modules/wear-link. */
export interface WearModule {
  announce(capability: string): void;
  presence(capability: string): Promise<Presence>;
  put(path: string, text: string): Promise<void>;
  /** Each device's text at this path, from the copy on this device. */
  read(path: string): Promise<string[]>;
  isRound(): boolean;
  addListener(
    event: 'onData' | 'onPresence',
    listener: (change: { path?: string }) => void
  ): { remove(): void };
}

/** Either end of the Wear OS link: each side keeps one data item, which the system copies to the other. */
export function createWearLink(
  wear: WearModule,
  side: Side,
  onError: (error: unknown) => void
): PhoneLink {
  const other: Side = side === 'phone' ? 'watch' : 'phone';
  const [mine, theirs] = [`/ironcue/${side}`, `/ironcue/${other}`];

  function follow<Value>(
    event: Parameters<WearModule['addListener']>[0],
    ask: () => Promise<Value>,
    listener: (value: Value) => void
  ): () => void {
    let asked = 0;

    function check(): void {
      const turn = ++asked;

      ask().then(value => turn === asked && listener(value), onError);
    }

    const changes = wear.addListener(
      event,
      ({ path }) => path !== mine && check()
    );

    check();

    return () => {
      asked++;
      changes.remove();
    };
  }

  wear.announce(`ironcue_${side}`);

  return {
    send: text => wear.put(mine, text),
    lastSent: () => wear.read(mine),
    onText: listener =>
      follow(
        'onData',
        () => wear.read(theirs),
        texts => texts.forEach(text => listener(text))
      ),
    onReach: listener =>
      follow(
        'onPresence',
        // A phone that never had a Wear OS watch lacks the service, and refuses.
        () =>
          wear
            .presence(`ironcue_${other}`)
            .then(reachOf, () => 'unpaired' as const),
        listener
      )
  };
}
