import { LIMITS } from '@ironcue/domain/limits';
import { Refusal } from '@ironcue/domain/problems';
import { programmeSchema } from '@ironcue/domain/records/programme';
import { z } from 'zod';

export const weekDaySchema = programmeSchema.shape.days.element.omit({
  week: true
});

/** A week's number is its place in the list. */
export const weekSchema = z.object({
  deload: z.boolean(),
  days: z.array(weekDaySchema)
});

export type WeekDay = z.output<typeof weekDaySchema>;
export type Week = z.output<typeof weekSchema>;

export const DAY_NUMBERS = [1, 2, 3, 4, 5, 6, 7];
export const REST_WEEK: Week = { deload: false, days: [] };

export function workoutOn({ days }: Week, day: number): WeekDay | undefined {
  return days.find(other => other.day === day);
}

export function clearDay(week: Week, day: number): Week {
  return { ...week, days: week.days.filter(other => other.day !== day) };
}

export function putDay(week: Week, workout: WeekDay): Week {
  const days = [...clearDay(week, workout.day).days, workout];

  return { ...week, days: days.sort((a, b) => a.day - b.day) };
}

/** A workout already on that day takes the moved one's place. */
export function moveDay(week: Week, from: number, to: number): Week {
  const swapped = new Map([
    [from, to],
    [to, from]
  ]);

  return week.days
    .map(each => ({ ...each, day: swapped.get(each.day) ?? each.day }))
    .reduce(putDay, { ...week, days: [] });
}

export function insertWeeks(
  weeks: Week[],
  added: Week[],
  at = weeks.length
): Week[] {
  if (weeks.length + added.length > LIMITS.programmeWeeks) {
    throw new Refusal('weeks_range', 'weeks');
  }

  return [...weeks.slice(0, at), ...added, ...weeks.slice(at)];
}

export function removeWeek(weeks: Week[], at: number): Week[] {
  if (weeks.length === 1) {
    throw new Refusal('weeks_range', 'weeks');
  }

  return weeks.filter((_, index) => index !== at);
}

export function daysUsing(weeks: Week[], templateId: string): number {
  return weeks
    .flatMap(({ days }) => days)
    .filter(day => day.templateId === templateId).length;
}

/** In every week, keeping each day's load. With null, those days become rest days. */
export function replaceTemplate(
  weeks: Week[],
  oldId: string,
  templateId: string | null
): Week[] {
  return weeks.map(week => ({
    ...week,
    days: week.days.flatMap(day => {
      if (day.templateId !== oldId) {
        return day;
      }

      return templateId === null ? [] : { ...day, templateId };
    })
  }));
}
