import { offerUndo } from '@/components/ui/offer-undo';
import { attempt } from '@/components/ui/toast';
import {
  bodyFormSchema,
  typedBodyStat,
  type TypedBodyStat
} from '@/features/body-stats/body-form.utils';
import {
  putBodyStat,
  removeBodyStat
} from '@/features/body-stats/body-stats.repository';
import { useCheckedForm, type CheckedForm } from '@/lib/use-checked-form';
import { useToday } from '@/lib/use-clock';
import { useStore, useUnits } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { bodyStatId } from '@ironcue/domain/history/body-measures';
import type { BodyStat, BodyStatData } from '@ironcue/domain/records/body-stat';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

interface BodyStatForm extends CheckedForm<TypedBodyStat, BodyStatData> {
  remove(stat: BodyStat): Promise<void>;
}

/** Edits `stored`, or adds an entry if there is none. */
export function useBodyStatForm(
  stored: BodyStat | undefined,
  onDone: () => void
): BodyStatForm {
  const store = useStore();
  const units = useUnits();
  const today = useToday();
  const { clock } = useServices();
  const opened = stored ?? {
    date: today,
    weightKg: null,
    bodyFatPct: null,
    waistCm: null
  };

  const form = useCheckedForm(
    bodyFormSchema(opened, units, today),
    typedBodyStat(opened, units),
    async data => {
      await putBodyStat(store, {
        ...data,
        id: stored?.id ?? bodyStatId(clock.now(), randomUUID())
      });
      onDone();
    }
  );

  async function remove(stat: BodyStat): Promise<void> {
    if (await attempt(() => removeBodyStat(store, stat.id))) {
      onDone();
      offerUndo(t('bodyStats.deleted'), () => putBodyStat(store, stat));
    }
  }

  return { ...form, remove };
}
