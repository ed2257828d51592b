import { toast } from '@/components/ui/toast';
import { useLiveBpm } from '@/features/heart-rate/hooks/use-live-bpm';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import {
  accompanyWatch,
  type Companion
} from '@/features/watch/companion.service';
import { failureText } from '@/lib/failure.utils';
import { useStore, useUser } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';

function onUnsaved(error: unknown): void {
  toast(t('watch.notSaved', { reason: failureText(error) }), { failed: true });
}

export function useCompanion(): void {
  const services = useServices();
  const store = useStore();
  const { id: ownerId, units } = useUser();
  const { exerciseOf } = useExerciseIndex();
  const bpm = useLiveBpm();
  const companion = useRef<Companion>(null);

  useEffect(() => {
    const started = accompanyWatch({
      services,
      store,
      ownerId,
      units,
      exerciseOf,
      onUnsaved
    });

    companion.current = started;

    return () => void started.stop();
  }, [services, store, ownerId, units, exerciseOf]);

  useEffect(() => {
    const show = (): void => companion.current?.showBpm(bpm);
    // A steady rate is sent again, or the watch would take it for stale.
    const timer = bpm === null ? undefined : setInterval(show, 1000);

    show();

    return () => clearInterval(timer);
  }, [bpm]);
}
