import { askToConfirm } from '@/components/ui/question';
import { toast } from '@/components/ui/toast';
import {
  prepareExport,
  type ExportFormat
} from '@/features/export/export.repository';
import { useAccount, useUser } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import type { SyncState } from '@/sync/sync.types';
import { syncWithin } from '@/sync/waits';
import { t } from 'i18next';
import { useState } from 'react';

export type ExportState =
  | { stage: 'idle' | 'syncing' }
  | { stage: 'writing'; percent: number }
  | {
      stage: 'done';
      workouts: number;
      unsynced: boolean;
      trainingOnly: boolean;
    };

const SYNC_WAIT_MS = 5000;

async function mayGoAhead({
  phase,
  lastSyncedAt
}: SyncState): Promise<boolean> {
  return (
    (lastSyncedAt !== null && phase !== 'syncing') ||
    askToConfirm({
      title: t('exporting.behind.title'),
      message: t('exporting.behind.message'),
      confirm: t('exporting.behind.confirm')
    })
  );
}

export function useExport(format: ExportFormat): [ExportState, () => void] {
  const { store, api, sync } = useAccount();
  const { files, clock } = useServices();
  const user = useUser();
  const [state, setState] = useState<ExportState>({ stage: 'idle' });

  async function run(): Promise<ExportState> {
    await syncWithin(sync, SYNC_WAIT_MS);

    const synced = sync.state();

    if (!(await mayGoAhead(synced))) {
      return { stage: 'idle' };
    }

    const { file, ...outcome } = await prepareExport(format, {
      store,
      api,
      user,
      now: clock.now(),
      onProgress: share =>
        setState({ stage: 'writing', percent: Math.round(share * 100) })
    });

    await files.share(file);

    return { stage: 'done', ...outcome, unsynced: synced.phase !== 'idle' };
  }

  function start(): void {
    setState({ stage: 'syncing' });
    run().then(setState, () => {
      setState({ stage: 'idle' });
      toast(t('exporting.failed'), { failed: true });
    });
  }

  return [state, start];
}
