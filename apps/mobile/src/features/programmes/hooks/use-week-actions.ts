import { offerUndo } from '@/components/ui/offer-undo';
import { chooseOne, showActions } from '@/components/ui/menu';
import { askForRepeats } from '@/features/programmes/components/repeat-sheet';
import type { DraftEdits } from '@/features/programmes/draft-edits.utils';
import { formatLoads } from '@/features/programmes/programme-format.utils';
import { LIMITS } from '@ironcue/domain/limits';
import { markDeload } from '@ironcue/domain/programmes/progression';
import {
  insertWeeks,
  removeWeek,
  REST_WEEK,
  type Week
} from '@ironcue/domain/programmes/weeks';
import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';

interface WeekActions {
  /** The one week whose days show on a narrow screen. */
  unfolded: number | null;
  hasRoom: boolean;
  toggle(index: number): void;
  add(): void;
  repeat(week: Week, index: number): Promise<void>;
  openMenu(week: Week, index: number): Promise<void>;
}

export function useWeekActions(weeks: Week[], edits: DraftEdits): WeekActions {
  const [unfolded, setUnfolded] = useState<number | null>(0);
  const hasRoom = weeks.length < LIMITS.programmeWeeks;

  function insert(added: Week[], at: number): void {
    edits.weeks(now => insertWeeks(now, added, at));
    setUnfolded(added.length === 1 ? at : null);
  }

  async function repeat(week: Week, index: number): Promise<void> {
    const added = await askForRepeats({ week, index, total: weeks.length });

    if (added) {
      insert(added, index + 1);
    }
  }

  function overwrite(old: Week, at: number, week: Week): void {
    const pasted = { ...week };

    edits.week(at, () => pasted);
    // By identity, since the week may have moved by then.
    offerUndo(t('programmes.week.copied', { week: at + 1 }), () =>
      edits.weeks(now => now.map(each => (each === pasted ? old : each)))
    );
  }

  async function copy(week: Week, index: number): Promise<void> {
    const places = hasRoom ? [...new Set([index + 1, weeks.length])] : [];
    const asNew = places.map((at, place) => ({
      label: t(`programmes.week.${place === 0 ? 'copyAfter' : 'copyLast'}`),
      value: () => insert([week], at)
    }));
    const over = weeks.map((old, at) => ({
      label: t('programmes.week.title', { week: at + 1 }),
      detail:
        old.days.length > 0
          ? t('programmes.week.replaces', {
              workouts: t('counts.workouts', { count: old.days.length })
            })
          : t('programmes.week.rest'),
      value: () => overwrite(old, at, week)
    }));
    const paste = await chooseOne(
      t('programmes.week.copyTitle', { week: index + 1 }),
      [...asNew, ...over.filter((_, at) => at !== index)]
    );

    paste?.();
  }

  function remove(week: Week, index: number): void {
    edits.weeks(now => removeWeek(now, index));
    setUnfolded(null);
    offerUndo(t('programmes.week.removed', { week: index + 1 }), () =>
      insert([week], index)
    );
  }

  function openMenu(week: Week, index: number): Promise<void> {
    const marking = week.deload ? 'unmark' : 'mark';
    const load = formatLoads(markDeload(week, !week.deload).days);

    return showActions(t('programmes.week.title', { week: index + 1 }), [
      hasRoom &&
        week.days.length > 0 && {
          label: t('programmes.repeat.action'),
          detail: t('programmes.repeat.detail'),
          icon: Repeat,
          run: () => repeat(week, index)
        },
      {
        label: t('programmes.week.copy'),
        icon: Copy,
        run: () => copy(week, index)
      },
      {
        label: t(`programmes.week.${marking}`),
        detail: load && t(`programmes.week.${marking}Detail`, { load }),
        icon: week.deload ? TrendingUp : TrendingDown,
        run: () => edits.week(index, now => markDeload(now, !week.deload))
      },
      weeks.length > 1 && {
        label: t('programmes.week.remove'),
        icon: Trash2,
        danger: true,
        run: () => remove(week, index)
      }
    ]);
  }

  return {
    unfolded,
    hasRoom,
    toggle: index => setUnfolded(now => (now === index ? null : index)),
    add: () => insert([REST_WEEK], weeks.length),
    repeat,
    openMenu
  };
}
