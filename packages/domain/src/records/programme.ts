import { between, idSchema, wholeBetween } from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import { because } from '@ironcue/domain/problems';
import { templateSchema } from '@ironcue/domain/records/template';
import { z } from 'zod';

const weekSchema = wholeBetween(
  { min: 1, max: LIMITS.programmeWeeks },
  'weeks_range'
);

const programmeDaySchema = z.object({
  week: weekSchema,
  /** Day 1 falls on the start date's weekday. */
  day: wholeBetween({ min: 1, max: 7 }, 'day_range'),
  templateId: idSchema,
  /** Scales the template's weights and percentages. */
  loadPercent: between(LIMITS.loadPercent, 'load_range').default(100)
});

export const programmeSchema = z
  .object({
    name: templateSchema.shape.name,
    weeks: weekSchema,
    days: z
      .array(programmeDaySchema)
      .max(7 * LIMITS.programmeWeeks, because('day_taken'))
      .refine(
        days =>
          new Set(days.map(({ week, day }) => `${week}.${day}`)).size ===
          days.length,
        because('day_taken')
      ),
    /** Only a label: what lightens a week is its days' `loadPercent`. */
    deloadWeeks: z.array(weekSchema).max(LIMITS.programmeWeeks).default([]),
    source: z.enum(['manual', 'ai']).default('manual')
  })
  .refine(({ weeks, days }) => days.every(({ week }) => week <= weeks), {
    path: ['days'],
    ...because('week_outside')
  })
  .refine(
    ({ weeks, deloadWeeks }) => deloadWeeks.every(week => week <= weeks),
    {
      path: ['deloadWeeks'],
      ...because('week_outside')
    }
  );

export type ProgrammeDay = z.output<typeof programmeDaySchema>;
export type ProgrammeData = z.output<typeof programmeSchema>;
export type Programme = ProgrammeData & { id: string };
