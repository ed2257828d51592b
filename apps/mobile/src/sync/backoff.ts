const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

/** Doubles with each failure. The jitter keeps devices from returning all at once. */
export function backoffMs(failures: number): number {
  const wait = Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS);

  return wait * (0.5 + Math.random() / 2);
}
