import type {
  ProgrammeDraft,
  TemplatesById
} from '@ironcue/domain/programmes/draft';
import { daysUsing, replaceTemplate } from '@ironcue/domain/programmes/weeks';
import { nameWithSuffix } from '@ironcue/domain/templates/draft';

interface Copying {
  /** Every template, as the draft has it. */
  templates: TemplatesById;
  programmeNames: string[];
  suffix: string;
  newId(): string;
}

/** The suffix, numbered from 2 if it would give one of `names` a name that is taken. */
function freeSuffix(names: string[], taken: string[], suffix: string): string {
  const clashes = (ending: string): boolean =>
    names.some(name => taken.includes(nameWithSuffix(name, ending)));
  let free = suffix;

  for (let number = 2; clashes(free); number++) {
    free = `${suffix} ${number}`;
  }

  return free;
}

/** The copy has templates of its own, so that tailoring it leaves the original alone. */
export function copyOfProgramme(
  draft: ProgrammeDraft,
  { templates, programmeNames, suffix, newId }: Copying
): ProgrammeDraft {
  const name = draft.name.trim();
  const all = [...templates.values()];
  // One edited here but on no day would otherwise lose its edits.
  const own = all.filter(
    ({ id }) =>
      daysUsing(draft.weeks, id) > 0 ||
      draft.templates.some(edited => edited.id === id)
  );
  const ending = freeSuffix(
    [name, ...own.map(template => template.name)],
    [...programmeNames, ...all.map(template => template.name)],
    suffix
  );

  return own.reduce<ProgrammeDraft>(
    (copy, template) => {
      const id = newId();

      return {
        ...copy,
        weeks: replaceTemplate(copy.weeks, template.id, id),
        templates: [
          ...copy.templates,
          { ...template, id, name: nameWithSuffix(template.name, ending) }
        ]
      };
    },
    { ...draft, name: nameWithSuffix(name, ending), templates: [] }
  );
}
