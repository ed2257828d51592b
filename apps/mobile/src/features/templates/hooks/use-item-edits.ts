import { toast } from '@/components/ui/toast';
import {
  pickExercises,
  pickOneExercise
} from '@/features/library/components/pick-exercises';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { startingItems } from '@/features/templates/templates.repository';
import { problemText } from '@/lib/failure.utils';
import { useStore, useUser } from '@/providers/account-context';
import { LIMITS } from '@ironcue/domain/limits';
import {
  insertItems,
  swapItem,
  type DraftItem
} from '@ironcue/domain/templates/draft';
import { moveSlot, toggleLinkToNext } from '@ironcue/domain/training/supersets';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';

export interface ItemEdits {
  itemsFrom(item: DraftItem): DraftItem[];
  add(): Promise<void>;
  put(item: DraftItem): void;
  swap(item: DraftItem): Promise<void>;
  remove(item: DraftItem): void;
  move(from: number, to: number): void;
  shift(item: DraftItem, by: -1 | 1): void;
  toggleLink(item: DraftItem): void;
}

export function useItemEdits(
  items: DraftItem[],
  edit: (change: (items: DraftItem[]) => DraftItem[]) => void
): ItemEdits {
  const store = useStore();
  const user = useUser();
  const { exerciseOf, trackingOf } = useExerciseIndex();
  // Read through a ref, so that editing one row does not render the others.
  const shown = useRef(items);

  useEffect(() => {
    shown.current = items;
  }, [items]);

  function put(item: DraftItem): void {
    edit(now => now.map(other => (other.key === item.key ? item : other)));
  }

  function placeOf({ key }: DraftItem): number {
    return shown.current.findIndex(item => item.key === key);
  }

  function move(from: number, to: number): void {
    edit(now => moveSlot(now, from, to));
  }

  return {
    put,
    move,
    itemsFrom: item => shown.current.slice(placeOf(item)),
    async add() {
      const picked = await pickExercises();
      const room = LIMITS.templateExercises - shown.current.length;
      const fresh = await startingItems(
        store,
        user,
        picked.slice(0, room),
        trackingOf
      );
      const added = fresh.map(item => ({ ...item, key: randomUUID() }));
      const refused = picked.slice(room).map(id => exerciseOf(id).name);

      if (added.length > 0) {
        edit(now => insertItems(now, added));
      }

      if (refused.length > 0) {
        toast(
          t('templates.editor.leftOut', {
            reason: problemText('template_exercises'),
            names: refused.join(', ')
          }),
          { failed: true }
        );
      }
    },
    async swap(item) {
      const { name } = exerciseOf(item.exerciseId);
      const picked = await pickOneExercise({
        title: t('templates.row.swapTitle', { name })
      });
      const [fresh] = await startingItems(
        store,
        user,
        picked ? [picked] : [],
        trackingOf
      );

      if (fresh) {
        put(swapItem(item, fresh, exerciseOf));
      }
    },
    remove(item) {
      const { name } = exerciseOf(item.exerciseId);
      const place = placeOf(item);

      // Its partner keeps its group until the save, so Undo restores the superset.
      edit(now => now.filter(({ key }) => key !== item.key));
      toast(t('templates.row.removed', { name }), {
        action: {
          label: t('common.undo'),
          run: () => edit(now => insertItems(now, [item], place))
        }
      });
    },
    shift: (item, by) => move(placeOf(item), placeOf(item) + by),
    toggleLink(item) {
      const place = placeOf(item);

      edit(now => toggleLinkToNext(now, place));
    }
  };
}
