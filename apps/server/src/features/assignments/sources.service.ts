import type {
  AssignmentData,
  EditedSource
} from '@ironcue/domain/coaching/assignment';
import { Refusal } from '@ironcue/domain/problems';
import { atLoad } from '@ironcue/domain/programmes/load';
import type { Exercise } from '@ironcue/domain/records/exercise';
import {
  programmeSchema,
  type ProgrammeData,
  type ProgrammeDay
} from '@ironcue/domain/records/programme';
import type { TemplateData } from '@ironcue/domain/records/template';
import type { Executor } from '@server/db/prepared';
import type { Person } from '@server/features/access/access.types';
import { givenIdOf } from '@server/features/assignments/given-exercises.service';
import { findTemplates } from '@server/features/assignments/sources.repository';
import { loadExercises } from '@server/features/exercises/exercises.service';
import { findRow } from '@server/features/records/records.repository';

/** A template or a programme as its author has it now. */
export interface Source {
  /** Null for a template. */
  programme: ProgrammeData | null;
  /** Every exercise that it names. */
  exercises: Exercise[];
  copyFor(
    person: Person,
    templateId: string,
    loadPercent?: number
  ): TemplateData;
}

async function loadProgramme(
  db: Executor,
  userId: string,
  id: string
): Promise<ProgrammeData> {
  const row = await findRow(db, { userId }, 'programmes', id);

  if (!row) {
    throw new Refusal('not_found', 'programmeId');
  }

  return programmeSchema.parse(row.data);
}

export async function loadSource(
  db: Executor,
  authorId: string,
  { templateId = '', programmeId }: EditedSource
): Promise<Source> {
  const programme = programmeId
    ? await loadProgramme(db, authorId, programmeId)
    : null;
  const templateIds = [
    ...new Set(programme?.days.map(day => day.templateId) ?? [templateId])
  ];
  const templates = await findTemplates(db, authorId, templateIds);

  if (templates.size < templateIds.length) {
    throw programme
      ? new Refusal('programme_template', 'programmeId')
      : new Refusal('not_found', 'templateId');
  }

  const { get, trackingOf } = await loadExercises(db, { userId: authorId });
  const named = [...templates.values()].flatMap(({ items }) =>
    items.map(item => item.exerciseId)
  );
  const exercises = [...new Set(named)].flatMap(id => get(id) ?? []);
  const givenIds = new Map(
    exercises.map(exercise => [exercise.id, givenIdOf(exercise)])
  );

  return {
    programme,
    exercises,
    copyFor({ userId, units }, id, loadPercent = 100) {
      const copy = atLoad(templates.get(id)!, loadPercent, units, trackingOf);

      return userId === authorId
        ? copy
        : {
            ...copy,
            items: copy.items.map(item => ({
              ...item,
              exerciseId: givenIds.get(item.exerciseId) ?? item.exerciseId
            }))
          };
    }
  };
}

/** What an assignment takes from its programme's day. */
export function contentOf(
  source: Source,
  person: Person,
  { templateId, ...day }: ProgrammeDay
): Pick<AssignmentData, 'templateId' | 'workout' | 'programme'> {
  const { name, weeks, deloadWeeks } = source.programme!;

  return {
    templateId,
    workout: source.copyFor(person, templateId, day.loadPercent),
    programme: { ...day, name, weeks, deload: deloadWeeks.includes(day.week) }
  };
}
