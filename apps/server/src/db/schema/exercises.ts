import { LIMITS } from '@ironcue/domain/limits';
import {
  EQUIPMENT,
  MUSCLES,
  TRACKINGS
} from '@ironcue/domain/records/exercise';
import { checkOneOf } from '@server/db/checks';
import { recordColumns, recordKeys } from '@server/db/record-table';
import { checkLength } from '@server/db/size-checks';
import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

/** Users' own exercises. The built-in ones are in the domain's catalogue. */
export const exercises = pgTable(
  'exercises',
  {
    ...recordColumns,
    name: text().notNull(),
    primaryMuscle: text({ enum: MUSCLES }).notNull(),
    secondaryMuscles: text({ enum: MUSCLES }).array().notNull(),
    equipment: text({ enum: EQUIPMENT }).notNull(),
    instructions: text().notNull(),
    tracking: text({ enum: TRACKINGS }).notNull(),
    aliases: text().array().notNull(),
    archived: boolean().notNull()
  },
  table => [
    ...recordKeys('exercises', table),
    checkLength('exercises_name', table.name, { min: 1, max: LIMITS.name }),
    checkLength('exercises_instructions', table.instructions, {
      max: LIMITS.note
    }),
    checkOneOf('exercises_muscle', table.primaryMuscle, MUSCLES),
    checkOneOf('exercises_equipment', table.equipment, EQUIPMENT),
    checkOneOf('exercises_tracking', table.tracking, TRACKINGS)
  ]
);
