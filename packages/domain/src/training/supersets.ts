import type { Slot } from '@ironcue/domain/records/plan';

type Grouped = Pick<Slot, 'supersetGroup'>;

export function isLinkedToNext(slots: Grouped[], index: number): boolean {
  const group = slots[index]?.supersetGroup ?? null;

  return group !== null && group === slots[index + 1]?.supersetGroup;
}

/** Numbers each run of linked neighbours from 0. Unchanged slots keep their identity. */
function regroup<Item extends Grouped>(
  slots: Item[],
  linkedToNext: (index: number) => boolean
): Item[] {
  let runs = 0;

  return slots.map((slot, index) => {
    const continues = index > 0 && linkedToNext(index - 1);
    const starts =
      !continues && index < slots.length - 1 && linkedToNext(index);

    runs += Number(starts);

    const supersetGroup = continues || starts ? runs - 1 : null;

    return slot.supersetGroup === supersetGroup
      ? slot
      : { ...slot, supersetGroup };
  });
}

/** After a removal: an exercise left alone is no superset. */
export function tidySupersets<Item extends Grouped>(slots: Item[]): Item[] {
  return regroup(slots, index => isLinkedToNext(slots, index));
}

export function toggleLinkToNext<Item extends Grouped>(
  slots: Item[],
  position: number
): Item[] {
  return regroup(
    slots,
    index => isLinkedToNext(slots, index) !== (index === position)
  );
}

export function moveSlot<Item extends Grouped>(
  slots: Item[],
  from: number,
  to: number
): Item[] {
  const moved = [...slots];

  moved.splice(to, 0, ...moved.splice(from, 1));

  return tidySupersets(moved);
}
