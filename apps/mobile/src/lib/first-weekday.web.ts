type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** expo-localization reads a property that browsers have dropped. */
export function firstWeekday(): number {
  const locale: LocaleWithWeek = new Intl.Locale(navigator.language);

  // Intl counts from Monday as 1.
  return (locale.getWeekInfo?.().firstDay ?? 1) % 7;
}
