/** Longer than it takes to stop a finger that is already on its way. */
export const SETTLE_MS = 900;

let shifts = 0;

/** Call when something appears unasked and pushes the set rows down. */
export function noteRowShift(): void {
  shifts += 1;
  setTimeout(() => (shifts -= 1), SETTLE_MS);
}

export function rowsJustShifted(): boolean {
  return shifts > 0;
}
