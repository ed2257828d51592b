import type { ProgrammeDraft } from '@ironcue/domain/programmes/draft';
import type { Week } from '@ironcue/domain/programmes/weeks';
import type { Template } from '@ironcue/domain/records/template';

export interface DraftEdits {
  weeks(change: (weeks: Week[]) => Week[]): void;
  week(index: number, change: (week: Week) => Week): void;
  template(template: Template): void;
}

/** Narrows a draft's `edit` to each of its parts. */
export function editsThrough(
  edit: (change: (draft: ProgrammeDraft) => ProgrammeDraft) => void
): DraftEdits {
  const weeks: DraftEdits['weeks'] = change =>
    edit(now => ({ ...now, weeks: change(now.weeks) }));

  return {
    weeks,
    week: (at, change) =>
      weeks(now =>
        now.map((week, index) => (index === at ? change(week) : week))
      ),
    template: template =>
      edit(now => ({
        ...now,
        templates: [
          ...now.templates.filter(({ id }) => id !== template.id),
          template
        ]
      }))
  };
}
