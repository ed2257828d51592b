import { tzOffset } from '@date-fns/tz';

export function dateIn(timeZone: string, instant: Date | string): string {
  const at = new Date(instant);

  return new Date(at.getTime() + tzOffset(timeZone, at) * 60_000)
    .toISOString()
    .slice(0, 10);
}
