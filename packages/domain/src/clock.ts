export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** "1:24" or "1:02:05". */
export function formatClock(totalSeconds: number): string {
  const whole = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(whole / 3600);
  const parts = [
    ...(hours ? [hours] : []),
    Math.floor(whole / 60) % 60,
    whole % 60
  ];

  return parts
    .map((part, index) => String(part).padStart(index ? 2 : 1, '0'))
    .join(':');
}
