import { toast } from '@/components/ui/toast';
import { useMonitorLink } from '@/features/heart-rate/hooks/use-monitor-link';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { accompanyWatch } from '@/features/watch/companion.service';
import { failureText } from '@/lib/failure.utils';
import { useAccount, useUser } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { t } from 'i18next';
import { useEffect } from 'react';

function onUnsaved(error: unknown): void {
  toast(t('watch.notSaved', { reason: failureText(error) }), { failed: true });
}

export function useCompanion(): void {
  const services = useServices();
  const { store, sync } = useAccount();
  const { id: ownerId, units } = useUser();
  const { exerciseOf } = useExerciseIndex();
  const monitor = useMonitorLink();

  useEffect(() => {
    const companion = accompanyWatch({
      services,
      store,
      sync,
      monitor,
      ownerId,
      units,
      exerciseOf,
      onUnsaved
    });

    return () => void companion.stop();
  }, [services, store, sync, monitor, ownerId, units, exerciseOf]);
}
