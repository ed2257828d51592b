const TYPED_TIME = /^(\d{1,2})(?:[:.,]?([0-5]\d))? *(am|pm)?$/;

/** Minutes since midnight on the device's clock. */
export function minuteOfDay(instant: Date): number {
  return instant.getHours() * 60 + instant.getMinutes();
}

/** A number pad has no colon, so "1830", "18:30" and "630 pm" are one time. Null if it is none. */
export function readTimeOfDay(typed: string): number | null {
  const [, hours, minutes = 0, half] =
    TYPED_TIME.exec(typed.trim().toLowerCase()) ?? [];
  const hour = Number(hours);

  if (!hours || hour > 23) {
    return null;
  }

  const onDial = half && hour >= 1 && hour <= 12;

  return (
    (onDial ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour) * 60 +
    Number(minutes)
  );
}

export function writeTimeOfDay(minute: number, twelveHour: boolean): string {
  const hour = Math.floor(minute / 60);
  const minutes = String(minute % 60).padStart(2, '0');

  return twelveHour
    ? `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'am' : 'pm'}`
    : `${String(hour).padStart(2, '0')}:${minutes}`;
}
