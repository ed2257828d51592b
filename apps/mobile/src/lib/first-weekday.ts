import { getCalendars } from 'expo-localization';

export function firstWeekday(): number {
  // Phones count from Sunday as 1.
  return (getCalendars()[0].firstWeekday ?? 2) - 1;
}
