import type { Block } from '@ironcue/domain/records/session';
import type { SetEntry } from '@ironcue/domain/records/set-entry';

// Three-way merges: `opened` is what the editor began with, `edited` is what the
// user made of it, and `latest` is what the store holds by now.

interface Identified {
  id: string;
}

function byId<Item extends Identified>(items: Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

export function changedFields<Item extends object>(
  before: NoInfer<Item>,
  after: Item
): Partial<Item> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify(before[field as keyof Item])
    )
  ) as Partial<Item>;
}

function isUnchanged<Item extends object>(
  before: Item | undefined,
  after: Item
): boolean {
  return (
    before === after ||
    (before !== undefined &&
      Object.keys(changedFields(before, after)).length === 0)
  );
}

export function isSameList<Item extends object>(
  before: Item[],
  after: Item[]
): boolean {
  return (
    before.length === after.length &&
    after.every((item, index) => isUnchanged(before[index], item))
  );
}

/** Field by field. Where one side removed what the other changed, it stays. */
function mergeItems<Item extends Identified>(
  opened: Item[],
  edited: Item[],
  latest: Item[]
): Item[] {
  const before = byId(opened);
  const mine = byId(edited);
  const stored = byId(latest);

  const kept = latest.flatMap(item => {
    const own = mine.get(item.id);

    if (!own) {
      return isUnchanged(before.get(item.id), item) ? [] : [item];
    }

    const changes = changedFields(before.get(item.id) ?? item, own);

    return [Object.keys(changes).length > 0 ? { ...item, ...changes } : item];
  });

  return [
    ...kept,
    ...edited.filter(
      item => !stored.has(item.id) && !isUnchanged(before.get(item.id), item)
    )
  ];
}

/** A stored set that was unticked is kept out of sight; a new unticked row is left out. */
export function mergeSets(
  opened: SetEntry[],
  edited: SetEntry[],
  latest: SetEntry[]
): SetEntry[] {
  const before = byId(opened);

  return mergeItems(
    opened,
    edited
      .filter(({ id, completed }) => completed || before.has(id))
      // A tick in the editor says nothing of when the set was lifted.
      .map(set => ({
        ...set,
        completedAt: before.get(set.id)?.completedAt ?? null
      })),
    latest
  );
}

export function mergeBlocks(
  opened: Block[],
  edited: Block[],
  latest: Block[]
): Block[] {
  const merged = mergeItems(opened, edited, latest);

  if (edited.every(({ id }, index) => id === opened[index]?.id)) {
    return merged;
  }

  // The user's order, with the blocks that the editor never showed left in their places.
  const mine = byId(edited);
  const current = byId(merged);
  const queue = edited.map(block => current.get(block.id) ?? block);

  return [
    ...merged.map(block => (mine.has(block.id) ? queue.shift()! : block)),
    ...queue
  ];
}
