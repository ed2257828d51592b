import { chooseOne } from '@/components/ui/menu';
import { ask } from '@/components/ui/question';
import { openDaySheet } from '@/features/programmes/components/day-sheet';
import { chooseTemplate } from '@/features/programmes/components/template-choice';
import { openTemplateSheet } from '@/features/programmes/components/template-sheet';
import type { DraftEdits } from '@/features/programmes/draft-edits.utils';
import { plannedName } from '@/features/programmes/programme-format.utils';
import type { TemplatesById } from '@ironcue/domain/programmes/draft';
import { planDay } from '@ironcue/domain/programmes/progression';
import {
  clearDay,
  DAY_NUMBERS,
  daysUsing,
  moveDay,
  putDay,
  replaceTemplate,
  workoutOn,
  type Week,
  type WeekDay
} from '@ironcue/domain/programmes/weeks';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

interface DayActions {
  open(week: Week, index: number, day: number): Promise<void>;
  /** Asks what takes a template's place on each of its days. */
  replace(templateId: string, title: string): Promise<void>;
}

export function dayActionsFor(
  weeks: Week[],
  templates: TemplatesById,
  edits: DraftEdits
): DayActions {
  /** A new template is placed from its first edit on, so a reload keeps it on its day. */
  async function choose(
    title: string,
    name: string,
    place: (templateId: string) => void
  ): Promise<void> {
    const chosen = await chooseTemplate(title, [...templates.values()]);

    if (chosen === 'new') {
      await openTemplateSheet({
        template: { id: randomUUID(), name, items: [] },
        isNew: true,
        onChange(template) {
          edits.template(template);
          place(template.id);
        }
      });
    } else if (chosen) {
      place(chosen.id);
    }
  }

  function plan(index: number, day: number): Promise<void> {
    return choose(
      t('programmes.day.title', { week: index + 1, day }),
      t('programmes.template.unnamed', { day }),
      id => edits.week(index, now => planDay(now, day, id))
    );
  }

  function replace(oldId: string, title: string): Promise<void> {
    return choose(title, t('common.unnamedWorkout'), id =>
      edits.weeks(now => replaceTemplate(now, oldId, id))
    );
  }

  async function change(index: number, workout: WeekDay): Promise<void> {
    const days = daysUsing(weeks, workout.templateId);
    const { one, all, ...question } = t('programmes.day.everywhere', {
      returnObjects: true,
      days
    });
    const everywhere =
      days > 1 &&
      (await ask<boolean>({
        ...question,
        answers: [
          { label: one, value: false, variant: 'outline' },
          { label: all, value: true, variant: 'solid' }
        ]
      }));

    if (everywhere) {
      await replace(workout.templateId, t('programmes.day.change'));
    } else if (everywhere === false) {
      await plan(index, workout.day);
    }
  }

  async function move(week: Week, index: number, from: number): Promise<void> {
    const options = DAY_NUMBERS.map(day => {
      const other = day === from ? undefined : workoutOn(week, day);

      return {
        value: day,
        label: t('programmes.day.short', { day }),
        detail:
          other &&
          t('programmes.day.swaps', { name: plannedName(other, templates) })
      };
    });
    const to = await chooseOne(t('programmes.day.move'), options, from);

    if (to) {
      edits.week(index, now => moveDay(now, from, to));
    }
  }

  async function open(week: Week, index: number, day: number): Promise<void> {
    const workout = workoutOn(week, day);

    if (!workout) {
      return plan(index, day);
    }

    const template = templates.get(workout.templateId);
    const next = await openDaySheet(index, {
      workout,
      template,
      onLoad: loadPercent =>
        edits.week(index, now => putDay(now, { ...workout, loadPercent }))
    });

    if (next === 'change') {
      await change(index, workout);
    } else if (next === 'edit' && template) {
      await openTemplateSheet({ template, onChange: edits.template });
    } else if (next === 'move') {
      await move(week, index, day);
    } else if (next === 'clear') {
      edits.week(index, now => clearDay(now, day));
    }
  }

  return { open, replace };
}
