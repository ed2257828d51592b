import type { Block } from '@ironcue/domain/records/session';
import type { TemplateItem } from '@ironcue/domain/records/template';
import { sameTargets } from '@ironcue/domain/templates/targets';

/** The item that each block came from. A block's copy of the plan tells apart two items of one exercise. */
export function pairUp(
  blocks: Block[],
  items: TemplateItem[],
  exerciseIdOf = (block: Block): string => block.exerciseId
): Map<Block, TemplateItem> {
  const pairs = new Map<Block, TemplateItem>();
  const free = new Set(items);

  for (const byPlan of [true, false]) {
    for (const block of blocks.filter(candidate => !pairs.has(candidate))) {
      const match = [...free].find(
        item =>
          item.exerciseId === exerciseIdOf(block) &&
          (!byPlan || (block.plan && sameTargets(item, block.plan)))
      );

      if (match) {
        pairs.set(block, match);
        free.delete(match);
      }
    }
  }

  return pairs;
}
