import { LIMITS } from '@ironcue/domain/limits';
import {
  measuresOf,
  type Measure,
  type Tracked
} from '@ironcue/domain/logging/measures';
import { Refusal } from '@ironcue/domain/problems';
import type { Tracking } from '@ironcue/domain/records/exercise';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import {
  templateItemSchema,
  type TemplateData,
  type TemplateItem
} from '@ironcue/domain/records/template';
import { targetsFrom } from '@ironcue/domain/templates/targets';
import { tidySupersets } from '@ironcue/domain/training/supersets';
import { z } from 'zod';

/** A template being edited: its name may be unfit to save, and each row has a key that follows it. */
export const templateDraftSchema = z.object({
  name: z.string(),
  items: z.array(templateItemSchema.safeExtend({ key: z.string() }))
});

export type TemplateDraft = z.output<typeof templateDraftSchema>;
export type DraftItem = TemplateDraft['items'][number];

/** Numbers items and their supersets by position. */
export function renumber<Item extends TemplateItem>(items: Item[]): Item[] {
  return tidySupersets(items).map((item, order) => ({ ...item, order }));
}

export function itemsInOrder({ items }: TemplateData): TemplateItem[] {
  return renumber([...items].sort((a, b) => a.order - b.order));
}

export function draftOf(template: TemplateData): TemplateDraft {
  return {
    name: template.name,
    items: itemsInOrder(template).map(item => ({
      ...item,
      key: String(item.order)
    }))
  };
}

export function templateOf({ name, items }: TemplateDraft): TemplateData {
  return {
    name: name.trim(),
    items: renumber(items).map(item => templateItemSchema.parse(item))
  };
}

/** Whether saving the draft would change the template. */
export function differsFrom(
  saved: TemplateData,
  draft: TemplateDraft
): boolean {
  return (
    saved.name !== draft.name.trim() ||
    JSON.stringify(templateOf(draftOf(saved))) !==
      JSON.stringify(templateOf(draft))
  );
}

export function newItem(
  exerciseId: string,
  lastSets: SetEntry[],
  tracking: Tracking
): TemplateItem {
  return {
    ...targetsFrom(lastSets, tracking),
    exerciseId,
    order: 0,
    restSeconds: null,
    supersetGroup: null,
    note: ''
  };
}

export function insertItems(
  items: DraftItem[],
  added: DraftItem[],
  at = items.length
): DraftItem[] {
  if (items.length + added.length > LIMITS.templateExercises) {
    throw new Refusal('template_exercises', 'items');
  }

  return tidySupersets([...items.slice(0, at), ...added, ...items.slice(at)]);
}

/** The new exercise brings its own weight, and takes over whatever of the plan suits it. */
export function swapItem(
  old: DraftItem,
  fresh: TemplateItem,
  exerciseOf: (id: string) => Tracked
): DraftItem {
  if (old.exerciseId === fresh.exerciseId) {
    return old;
  }

  const exercise = exerciseOf(fresh.exerciseId);
  const sourceOf = (measure: Measure): TemplateItem =>
    [exercise, exerciseOf(old.exerciseId)].every(each =>
      measuresOf(each).includes(measure)
    )
      ? old
      : fresh;
  const { targetReps, targetRepsMax } = sourceOf('reps');
  const { targetSeconds } = sourceOf('seconds');
  const { targetMetres } = sourceOf('metres');
  const targetPercent =
    exercise.tracking === 'weightReps' ? old.targetPercent : null;

  return {
    ...old,
    exerciseId: fresh.exerciseId,
    targetReps,
    targetRepsMax,
    targetSeconds,
    targetMetres,
    targetPercent,
    targetWeight: targetPercent === null ? fresh.targetWeight : null
  };
}

/** Shortens the name, by whole characters, until the suffix fits too. */
export function nameWithSuffix(name: string, suffix: string): string {
  const start = name.slice(0, LIMITS.templateName - suffix.length);

  return start.replace(/[\ud800-\udbff]$/, '').trimEnd() + suffix;
}
