import { showActions } from '@/components/ui/menu';
import { chooseRpe } from '@/features/logging/components/choose-rpe';
import type { Editor } from '@/features/logging/editor-context';
import { copyRow, deleteRow } from '@/features/logging/row-edits';
import {
  hasPlates,
  openPlateCalculator
} from '@/features/plates/components/plate-sheet';
import { formatNumber } from '@/lib/number-format.utils';
import { editSet } from '@ironcue/domain/logging/set-edits';
import type { Equipment } from '@ironcue/domain/records/exercise';
import { SET_KINDS, type SetEntry } from '@ironcue/domain/records/set-entry';
import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import Trash from 'lucide-react-native/icons/trash';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Zap from 'lucide-react-native/icons/zap';

const KIND_ICONS = {
  normal: Dumbbell,
  warmup: Flame,
  drop: TrendingDown,
  failure: Zap
};

export function showSetMenu(
  editor: Editor,
  set: SetEntry,
  name: string,
  equipment: Equipment
): Promise<void> {
  async function edit(patch: Partial<SetEntry>): Promise<void> {
    await editor.change(workout =>
      editSet(workout, set.id, patch, editor.now())
    );
  }

  async function rate(): Promise<void> {
    const rpe = await chooseRpe(set.rpe);

    if (rpe !== undefined) {
      await edit({ rpe });
    }
  }

  return showActions(name, [
    ...SET_KINDS.filter(kind => kind !== set.kind).map(kind => ({
      label: t(`logging.kinds.${kind}.mark`),
      icon: KIND_ICONS[kind],
      run: () => edit({ kind })
    })),
    {
      label: t('logging.set.rpe'),
      detail: set.rpe
        ? t('logging.rpe', { rpe: formatNumber(set.rpe) })
        : undefined,
      icon: Gauge,
      run: rate
    },
    {
      label: t('logging.set.copy'),
      icon: Copy,
      run: () => copyRow(editor, set.id)
    },
    hasPlates(equipment) && {
      label: t('logging.set.plates'),
      icon: Disc3,
      run: () => openPlateCalculator({ weightKg: set.weight, equipment })
    },
    {
      label: t('logging.set.delete'),
      icon: Trash,
      danger: true,
      run: () => deleteRow(editor, set.id, name)
    }
  ]);
}
