import type { Claim } from '@/services/storage/storage';

/** After a reload, the page that went away can hold its lock a moment longer. */
const RELOAD_GRACE_MS = 1500;

/** Resolves to a function that releases the lock, or null if another tab has it. */
export function claimTabLock(
  name: string,
  { takeOver, onLost }: Claim
): Promise<(() => void) | null> {
  const options = takeOver
    ? { steal: true }
    : { signal: AbortSignal.timeout(RELOAD_GRACE_MS) };

  return new Promise((resolve, reject) => {
    let held = false;

    navigator.locks
      .request(name, options, () => {
        held = true;

        return new Promise<void>(release => resolve(release));
      })
      .catch((error: unknown) => {
        if (held) {
          onLost();
        } else if (options.signal?.aborted) {
          resolve(null);
        } else {
          reject(error);
        }
      });
  });
}
