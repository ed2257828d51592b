import type { LocalStore } from '@/db/store.types';
import {
  createImportFlow,
  type ImportFlow
} from '@/features/import/import-flow.service';
import type { Destination, Step } from '@/features/import/import.types';
import { useAccount, useUser } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import type { SyncEngine } from '@/sync/sync.types';
import { useEffect } from 'react';
import { useStore } from 'zustand';

// One for each open account, so that an import goes on when its screen is left.
const flows = new WeakMap<LocalStore, ImportFlow>();

function flowOf(destination: Destination, sync: SyncEngine): ImportFlow {
  const flow =
    flows.get(destination.store) ?? createImportFlow(destination, sync);

  flows.set(destination.store, flow);

  return flow;
}

export function useImportFlow(): ImportFlow {
  const { store, sync } = useAccount();
  const { clock } = useServices();

  return flowOf({ store, clock, userId: useUser().id }, sync);
}

/** Leaving drops the file, unless it is being stored. */
export function useImportStep(): Step {
  const { steps, show } = useImportFlow();

  useEffect(
    () => () => {
      const step = steps.getState();

      if (step.name !== 'working' || step.work === 'reading') {
        show({ name: 'choosing' });
      }
    },
    [steps, show]
  );

  return useStore(steps);
}
