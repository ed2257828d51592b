/**
 * How the other device stands. `unsupported` is a browser or a build without
 * the watch; `no-app` is a paired watch that lacks Ironcue.
 */
export type Reach = 'unsupported' | 'unpaired' | 'no-app' | 'away' | 'near';

/** One end of the link between phone and watch. */
export interface Link {
  /** Replaces what was sent before. Out of range, only the latest text is sure to arrive. */
  send(text: string): Promise<void>;
  /** Texts can come twice, late or out of order. */
  onText(listener: (text: string) => void): () => void;
  /** Tells the reach once it is known, and again when it may have changed. */
  onReach(listener: (reach: Reach) => void): () => void;
}

/** The watch's end, which also keeps what it sent through a restart. */
export interface PhoneLink extends Link {
  lastSent(): Promise<string[]>;
}

export interface Presence {
  paired: boolean;
  installed: boolean;
  reachable: boolean;
}

export function reachOf({ paired, installed, reachable }: Presence): Reach {
  if (installed) {
    return reachable ? 'near' : 'away';
  }

  return paired ? 'no-app' : 'unpaired';
}
