import { doneOrPlanned } from '@ironcue/domain/history/review';
import type { Block } from '@ironcue/domain/records/session';
import type { TemplateData } from '@ironcue/domain/records/template';
import { itemsInOrder } from '@ironcue/domain/templates/draft';
import { pairUp } from '@ironcue/domain/templates/pairing';
import {
  newBlock,
  type BlockWithSets,
  type Workout
} from '@ironcue/domain/training/workout';

export function plannedExerciseOf(block: Block): string {
  return block.plannedExerciseId ?? block.exerciseId;
}

/**
 * A finished workout's blocks, with what it lost of the assigned one put back:
 * the whole targets of a swapped exercise and, last, those that were removed.
 */
export function againstPlan(
  workout: Workout,
  assigned?: TemplateData | null
): BlockWithSets[] {
  const blocks = doneOrPlanned(workout);
  const items = assigned ? itemsInOrder(assigned) : [];
  const pairs = pairUp(blocks, items, plannedExerciseOf);
  const kept = new Set(pairs.values());

  return [
    ...blocks.map(block =>
      block.plan && !block.plannedExerciseId
        ? block
        : { ...block, plan: pairs.get(block) ?? block.plan }
    ),
    ...items
      .filter(item => !kept.has(item))
      .map(item => ({
        ...newBlock(`removed ${item.order}`, item.exerciseId),
        plan: item,
        sets: []
      }))
  ];
}
