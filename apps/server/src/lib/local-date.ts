import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';

export function dateIn(timeZone: string, instant: Date | string): string {
  return formatISO(instant, { representation: 'date', in: tz(timeZone) });
}
