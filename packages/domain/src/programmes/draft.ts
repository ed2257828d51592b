import { groupBy } from '@ironcue/domain/collections';
import { idSchema } from '@ironcue/domain/fields';
import {
  putDay,
  weekSchema,
  type Week
} from '@ironcue/domain/programmes/weeks';
import {
  programmeSchema,
  type ProgrammeData
} from '@ironcue/domain/records/programme';
import {
  templateSchema,
  type Template
} from '@ironcue/domain/records/template';
import { differsFrom, draftOf } from '@ironcue/domain/templates/draft';
import { z } from 'zod';

/** A programme being edited: its name may be unfit to save. */
export const programmeDraftSchema = z.object({
  name: z.string(),
  source: programmeSchema.shape.source,
  weeks: z.array(weekSchema),
  /** Made or edited in this draft, and saved only with it. */
  templates: z.array(templateSchema.extend({ id: idSchema }))
});

export type ProgrammeDraft = z.output<typeof programmeDraftSchema>;
export type TemplatesById = ReadonlyMap<string, Template>;

export function programmeDraftOf(programme: ProgrammeData): ProgrammeDraft {
  const daysByWeek = groupBy(programme.days, ({ week }) => week);
  const weeks = Array.from({ length: programme.weeks }, (_, index) =>
    (daysByWeek.get(index + 1) ?? []).reduce<Week>(
      (week, { day, templateId, loadPercent }) =>
        putDay(week, { day, templateId, loadPercent }),
      { deload: programme.deloadWeeks.includes(index + 1), days: [] }
    )
  );

  return {
    name: programme.name,
    source: programme.source,
    weeks,
    templates: []
  };
}

export function programmeOf({
  name,
  source,
  weeks
}: ProgrammeDraft): ProgrammeData {
  return {
    name: name.trim(),
    source,
    weeks: weeks.length,
    days: weeks.flatMap(({ days }, index) =>
      days.map(({ day, templateId, loadPercent }) => ({
        week: index + 1,
        day,
        templateId,
        loadPercent
      }))
    ),
    deloadWeeks: weeks.flatMap(({ deload }, index) => (deload ? index + 1 : []))
  };
}

/** Of two with one id, the later stands. */
export function templatesById(...lists: Template[][]): TemplatesById {
  return new Map(lists.flat().map(template => [template.id, template]));
}

/** Whether saving the draft would change the programme or a template. */
export function changesAnything(
  draft: ProgrammeDraft,
  saved: ProgrammeData,
  savedTemplates: Template[]
): boolean {
  return (
    JSON.stringify(programmeOf(programmeDraftOf(saved))) !==
      JSON.stringify(programmeOf(draft)) ||
    draft.templates.some(template => {
      const before = savedTemplates.find(({ id }) => id === template.id);

      return !before || differsFrom(before, draftOf(template));
    })
  );
}

/** The id of the first template that is planned but no longer exists. */
export function firstMissing(
  weeks: Week[],
  templates: TemplatesById
): string | undefined {
  return weeks
    .flatMap(({ days }) => days)
    .find(({ templateId }) => !templates.has(templateId))?.templateId;
}

/** The name of the first template that is given a load but has nothing for it to scale. */
export function firstUnscalable(
  weeks: Week[],
  templates: TemplatesById
): string | undefined {
  return weeks
    .flatMap(({ days }) => days)
    .filter(({ loadPercent }) => loadPercent !== 100)
    .map(({ templateId }) => templates.get(templateId))
    .find(template =>
      template?.items.every(item => !item.targetWeight && !item.targetPercent)
    )?.name;
}
