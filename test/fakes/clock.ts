/** Runs at the real pace from wherever a test puts it. */
export function createFakeClock() {
  let offsetMs = 0;

  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(ms: number) {
      offsetMs += ms;
    },
    set(instant: string) {
      offsetMs = Date.parse(instant) - Date.now();
    }
  };
}
