export interface Network {
  /** Calls at once and on each change. An unknown state counts as online. */
  subscribe(listener: (online: boolean) => void): () => void;
}
