import { LIMITS } from '@ironcue/domain/limits';
import type {
  ProgrammeData,
  ProgrammeDay
} from '@ironcue/domain/records/programme';
import { checkRange } from '@server/db/checks';
import { recordColumns, recordKeys } from '@server/db/record-table';
import { checkLength } from '@server/db/size-checks';
import { jsonb, pgTable, smallint, text } from 'drizzle-orm/pg-core';

export const programmes = pgTable(
  'programmes',
  {
    ...recordColumns,
    name: text().notNull(),
    weeks: smallint().notNull(),
    days: jsonb().$type<ProgrammeDay[]>().notNull(),
    deloadWeeks: smallint().array().notNull(),
    source: text().$type<ProgrammeData['source']>().notNull()
  },
  table => [
    ...recordKeys('programmes', table),
    checkLength('programmes_name', table.name, {
      min: 1,
      max: LIMITS.templateName
    }),
    checkRange('programmes_weeks', table.weeks, {
      min: 1,
      max: LIMITS.programmeWeeks
    })
  ]
);
