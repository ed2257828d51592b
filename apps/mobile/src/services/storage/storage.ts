/** One key is written whole or not at all; nothing spans keys. */
export interface KeyValueStore {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  close(): Promise<void>;
}

export interface Claim {
  /** Take the store from the browser tab that has it. */
  takeOver: boolean;
  /** Another tab took the store, which is now closed here. */
  onLost(): void;
}

export interface Storage {
  /** What belongs to the device, not to an account: the theme, who is signed in. */
  device: KeyValueStore;
  /** Null while another browser tab has this account's store. */
  openAccount(userId: string, claim: Claim): Promise<KeyValueStore | null>;
  /** Removes all that an account keeps here. Its store must be closed. */
  eraseAccount(userId: string): Promise<void>;
}
