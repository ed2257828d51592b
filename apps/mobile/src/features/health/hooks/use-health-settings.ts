import { attempt, toast } from '@/components/ui/toast';
import {
  healthStateQuery,
  type HealthState
} from '@/features/health/health.repository';
import {
  importFromHealth,
  saveToHealth,
  switchOff,
  switchOn
} from '@/features/health/health.service';
import { useAccount } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { useStoreQuery } from '@/providers/store-query';
import type {
  Access,
  Availability,
  Grant,
  PhoneHealthStore
} from '@/services/health/health-store';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';

interface Phone {
  availability: Availability;
  grants?: Record<Access, Grant>;
}

interface HealthSettings extends Partial<Phone> {
  state: HealthState | undefined;
  importing: boolean;
  setOn(access: Access, on: boolean): Promise<unknown>;
  importNow(): Promise<unknown>;
}

async function askPhone(health: PhoneHealthStore): Promise<Phone> {
  const availability = await health.availability();

  return availability === 'ready'
    ? {
        availability,
        grants: {
          read: await health.granted('read'),
          write: await health.granted('write')
        }
      }
    : { availability };
}

function announce(added: number | null): void {
  if (added !== null) {
    toast(t('health.imported', { count: added }));
  }
}

export function useHealthSettings(health: PhoneHealthStore): HealthSettings {
  const { clock } = useServices();
  const { store, sync } = useAccount();
  const context = { health, store, sync, clock };
  const state = useStoreQuery(healthStateQuery);
  // Asked again on each return to the app, as from the system's settings.
  const phone = useQuery({
    queryKey: ['health-store', health.kind, state?.read.on, state?.write.on],
    queryFn: () => askPhone(health),
    enabled: state !== undefined,
    placeholderData: keepPreviousData,
    networkMode: 'always'
  });
  const importing = useMutation({
    mutationFn: () => importFromHealth(context, { whole: true }),
    onSuccess: announce,
    networkMode: 'always'
  });
  const asking = useMutation({
    mutationFn: (access: Access) => switchOn(context, access),
    onSettled: () => phone.refetch(),
    networkMode: 'always'
  });

  async function turnOn(access: Access): Promise<void> {
    if (!asking.isPending && (await asking.mutateAsync(access))) {
      await (access === 'read'
        ? importing.mutateAsync()
        : saveToHealth(context));
    }
  }

  return {
    ...phone.data,
    state,
    importing: importing.isPending,
    setOn: (access, on) =>
      attempt(() => (on ? turnOn(access) : switchOff(context, access))),
    importNow: () => attempt(() => importing.mutateAsync())
  };
}
