import type { Claim, KeyValueStore } from '@/services/storage/storage';

/** A device's disk. Opening an account again finds what was written before. */
export function createFakeStorage() {
  const disks = new Map<string, Map<string, string>>();
  const owners = new Map<string, Claim>();
  const counts = { reads: 0, writes: 0 };
  let fault: { from: number; to: number; kills: boolean } | undefined;

  function diskOf(name: string) {
    const disk = disks.get(name) ?? new Map<string, string>();

    disks.set(name, disk);

    return disk;
  }

  function open(name: string, isOpen = () => true): KeyValueStore {
    function reach(kind: keyof typeof counts) {
      if (!isOpen()) {
        throw new Error('This storage is closed.');
      }

      const nth = ++counts[kind];

      if (kind === 'writes' && fault && nth >= fault.from && nth <= fault.to) {
        if (fault.kills) {
          owners.clear();
        }

        throw new Error(
          fault.kills ? 'The app was killed.' : 'The disk is full.'
        );
      }

      return diskOf(name);
    }

    return {
      get: async key => reach('reads').get(key),
      set: async (key, value) => void reach('writes').set(key, value),
      remove: async key => void reach('writes').delete(key),
      keys: async prefix =>
        [...reach('reads').keys()].filter(key => key.startsWith(prefix)),
      close: async () => void (isOpen() && owners.delete(name))
    };
  }

  return {
    device: open('device'),
    async openAccount(
      userId: string,
      claim: Claim = { takeOver: false, onLost() {} }
    ) {
      const owner = owners.get(userId);
      const mine = { ...claim };

      if (owner && !claim.takeOver) {
        return null;
      }

      owners.set(userId, mine);
      owner?.onLost();

      return open(userId, () => owners.get(userId) === mine);
    },
    async eraseAccount(userId: string) {
      if (owners.has(userId)) {
        throw new Error('This storage is still open.');
      }

      disks.delete(userId);
    },
    counts,
    /** An account's raw keys and values. */
    diskOf,
    /** The nth write from now fails, and so do those after it, up to `times`. */
    failAt(nth = 1, times = Infinity) {
      const from = counts.writes + nth;

      fault = { from, to: from + times - 1, kills: false };
    },
    /** The nth write from now never happens, and every open account is cut off. */
    dieAt(nth = 1) {
      fault = { from: counts.writes + nth, to: Infinity, kills: true };
    },
    /** Writes work again. */
    mend() {
      fault = undefined;
    },
    /** As after a kill: open accounts are cut off and the data stays. */
    restart() {
      fault = undefined;
      owners.clear();
    }
  };
}
