import { ListRow } from '@/components/ui/list-row';
import { attempt } from '@/components/ui/toast';
import { RowGroup } from '@/features/settings/components/row-group';
import { SyncStatusRow } from '@/features/settings/components/sync-status-row';
import { joinDetails } from '@/lib/number-format.utils';
import { useAccount, useSyncState } from '@/providers/account-context';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const MOST_LISTED = 20;

export function SyncSettings(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const setAside = useSyncState(state => state.setAside);
  const unreadable = useSyncState(state => state.unreadable);
  const refused = setAside.length > 0;

  return (
    <RowGroup label={t('settings.sync.title')}>
      <SyncStatusRow />
      {unreadable > 0 && (
        <ListRow
          title={t('settings.sync.damaged')}
          detail={t('settings.sync.damagedHelp')}
          tone="caution"
        />
      )}
      {setAside.slice(0, MOST_LISTED).map(({ resource, id, data, error }) => (
        <ListRow
          key={`${resource}/${id}`}
          title={joinDetails(
            t(`settings.sync.resources.${resource}`),
            (data as { name?: string } | null)?.name
          )}
          detail={error.message}
        />
      ))}
      <ListRow
        title={t(refused ? 'common.retry' : 'settings.sync.now')}
        tone="ember-ink"
        trailing={null}
        onPress={() =>
          attempt(() => (refused ? sync.retrySetAside() : sync.syncNow()))
        }
      />
    </RowGroup>
  );
}
