const DAY_MS = 86_400_000;

// Plain dates (YYYY-MM-DD) are worked on in UTC, which has no clock changes.

/** The date that the device's own clock shows at an instant. */
export function localDateOf(instant: Date): string {
  const shifted = instant.getTime() - instant.getTimezoneOffset() * 60_000;

  return new Date(shifted).toISOString().slice(0, 10);
}

export function shiftDate(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** YYYY-MM. */
export function monthOf(date: string): string {
  return date.slice(0, 7);
}

/** `firstWeekday` is 0 for Sunday, 1 for Monday and so on. */
export function weekStartOf(date: string, firstWeekday: number): string {
  return shiftDate(
    date,
    -((new Date(date).getUTCDay() - firstWeekday + 7) % 7)
  );
}
