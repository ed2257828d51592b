import type { TemplateData } from '@ironcue/domain/records/template';
import type { Executor } from '@server/db/prepared';
import { exercises } from '@server/db/schema/exercises';
import { templates } from '@server/db/schema/templates';
import { and, eq, inArray } from 'drizzle-orm';

export async function findTemplates(
  db: Executor,
  userId: string,
  ids: string[]
): Promise<Map<string, TemplateData>> {
  const rows = await db
    .select({ id: templates.id, name: templates.name, items: templates.items })
    .from(templates)
    .where(and(eq(templates.userId, userId), inArray(templates.id, ids)));

  return new Map(rows.map(({ id, ...template }) => [id, template]));
}

export function findExerciseKeys(
  db: Executor,
  userIds: string[],
  ids: string[]
): Promise<{ userId: string; id: string }[]> {
  return db
    .select({ userId: exercises.userId, id: exercises.id })
    .from(exercises)
    .where(and(inArray(exercises.userId, userIds), inArray(exercises.id, ids)));
}
