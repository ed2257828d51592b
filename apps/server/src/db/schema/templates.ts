import { LIMITS } from '@ironcue/domain/limits';
import type { TemplateItem } from '@ironcue/domain/records/template';
import { recordColumns, recordKeys } from '@server/db/record-table';
import { checkItemCount, checkLength } from '@server/db/size-checks';
import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

export const templates = pgTable(
  'templates',
  {
    ...recordColumns,
    name: text().notNull(),
    items: jsonb().$type<TemplateItem[]>().notNull()
  },
  table => [
    ...recordKeys('templates', table),
    checkLength('templates_name', table.name, {
      min: 1,
      max: LIMITS.templateName
    }),
    checkItemCount('templates_items', table.items, LIMITS.templateExercises)
  ]
);
