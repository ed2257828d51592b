import type { Entry } from '@/db/bundle';
import { createFakeStorage } from '@test/fakes/storage';
import { nameOf } from '@test/simulation/ledger';

// The server's random ids decide how many of these notes are written together,
// so a run of them counts as one write. Otherwise a kill would move in a replay.
const WHEREABOUTS = /^received\/\w+\/where\//;

/** A device's storage, which can fail at a chosen write. */
export function createDisk() {
  const storage = createFakeStorage();
  const parsed = new Map<string, Entry[]>();
  let fuse: { writesLeft: number; blow(): void } | undefined;
  let lastKey = '';

  function beforeWrite(key: string) {
    const counts = !(WHEREABOUTS.test(key) && WHEREABOUTS.test(lastKey));

    lastKey = key;

    if (fuse && counts && fuse.writesLeft-- === 0) {
      fuse.blow();
    }

    return key;
  }

  function entriesIn(text: string) {
    if (!parsed.has(text)) {
      parsed.set(text, JSON.parse(text).value);
    }

    return parsed.get(text);
  }

  return {
    ...storage,
    async openAccount(userId: string) {
      const opened = await storage.openAccount(userId);

      return {
        ...opened,
        set: (key, value) => opened.set(beforeWrite(key), value),
        remove: key => opened.remove(beforeWrite(key))
      };
    },
    /** Lets that many writes through, and calls `blow` just before the next. */
    after(writes: number, blow: () => void) {
      fuse = { writesLeft: writes, blow };
    },
    mend() {
      fuse = undefined;
      storage.mend();
    },
    /** An account's records as a kill would leave them, by `resource/id`. */
    records: (userId: string) =>
      new Map(
        [...storage.diskOf(userId)]
          .filter(([key]) => key.startsWith('records/'))
          .flatMap(([, text]) => entriesIn(text))
          .map(entry => [nameOf(entry), entry])
      )
  };
}
