import type {
  TemplateData,
  TemplateItem
} from '@ironcue/domain/records/template';
import {
  itemsInOrder,
  newItem,
  renumber
} from '@ironcue/domain/templates/draft';
import { pairUp } from '@ironcue/domain/templates/pairing';
import { revisedTargets, sameTargets } from '@ironcue/domain/templates/targets';
import type { TrackingOf } from '@ironcue/domain/training/performance';
import { isWorkingSet } from '@ironcue/domain/training/scores';
import { isLinkedToNext } from '@ironcue/domain/training/supersets';
import {
  blocksOf,
  type BlockWithSets,
  type Workout
} from '@ironcue/domain/training/workout';

export type TemplateChange =
  | { kind: 'added' | 'removed'; item: TemplateItem }
  | { kind: 'targets' | 'rest'; item: TemplateItem; before: TemplateItem }
  | { kind: 'order' }
  | { kind: 'supersets' };

interface TemplateRevision {
  items: TemplateItem[];
  changes: TemplateChange[];
}

function itemFrom(block: BlockWithSets, trackingOf: TrackingOf): TemplateItem {
  const { exerciseId, sets, restSeconds, supersetGroup, note } = block;

  return {
    ...newItem(exerciseId, sets, trackingOf(exerciseId)),
    restSeconds,
    supersetGroup,
    note
  };
}

function wasWorked({ sets }: BlockWithSets): boolean {
  return sets.some(isWorkingSet);
}

/** One item for each exercise with a working set. There may be more than a template holds. */
export function itemsFromWorkout(
  workout: Workout,
  trackingOf: TrackingOf
): TemplateItem[] {
  return renumber(
    blocksOf(workout)
      .filter(wasWorked)
      .map(block => itemFrom(block, trackingOf))
  );
}

function reviseItem(
  item: TemplateItem,
  block: BlockWithSets,
  trackingOf: TrackingOf
): TemplateItem {
  return {
    ...item,
    ...(wasWorked(block) &&
      revisedTargets(item, block.sets, trackingOf(item.exerciseId))),
    restSeconds: block.restSeconds,
    supersetGroup: block.supersetGroup
  };
}

function changesTo(
  item: TemplateItem,
  before: TemplateItem | undefined
): (TemplateChange | false)[] {
  return before
    ? [
        !sameTargets(before, item) && { kind: 'targets', item, before },
        before.restSeconds !== item.restSeconds && {
          kind: 'rest',
          item,
          before
        }
      ]
    : [{ kind: 'added', item }];
}

function linksIn(items: TemplateItem[]): string {
  return items
    .flatMap((item, index) =>
      isLinkedToNext(items, index)
        ? [item.exerciseId, items[index + 1]?.exerciseId]
        : []
    )
    .join();
}

/** The template as the workout went. An exercise that was only skipped stays as planned; a removed one goes. */
export function reviseTemplate(
  template: TemplateData,
  workout: Workout,
  trackingOf: TrackingOf
): TemplateRevision {
  const planned = itemsInOrder(template);
  // Read as active, because a finished workout hides its skipped blocks.
  const all = blocksOf({
    ...workout,
    session: { ...workout.session, state: 'active' }
  });
  const pairs = pairUp(all, planned);
  const blocks = all.filter(block => pairs.has(block) || wasWorked(block));
  const origins = blocks.map(block => pairs.get(block));
  const items = renumber(
    blocks.map(block => {
      const origin = pairs.get(block);

      return origin
        ? reviseItem(origin, block, trackingOf)
        : itemFrom(block, trackingOf);
    })
  );
  const kept = planned.filter(item => origins.includes(item));
  const changes: (TemplateChange | false)[] = [
    ...items.flatMap((item, index) => changesTo(item, origins[index])),
    ...planned.map(
      item => !kept.includes(item) && ({ kind: 'removed', item } as const)
    ),
    origins.filter(Boolean).some((item, index) => item !== kept[index]) && {
      kind: 'order'
    },
    linksIn(items) !== linksIn(planned) && { kind: 'supersets' }
  ];

  return { items, changes: changes.filter(change => change !== false) };
}
