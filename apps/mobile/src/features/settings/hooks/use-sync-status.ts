import { formatRecentDate, formatTimeOfDay } from '@/lib/date-format.utils';
import { useToday } from '@/lib/use-clock';
import { useSyncState } from '@/providers/account-context';
import { localDateOf } from '@ironcue/domain/dates';
import { useTranslation } from 'react-i18next';

export interface SyncStatus {
  level: 'synced' | 'waiting' | 'refused';
  title: string;
  detail: string | undefined;
}

export function useSyncStatus(): SyncStatus {
  const { t } = useTranslation();
  const today = useToday();
  const { phase, unsent, setAside, lastSyncedAt } = useSyncState(
    state => state
  );

  const last =
    lastSyncedAt === null
      ? undefined
      : t('settings.sync.last', {
          day: formatRecentDate(localDateOf(new Date(lastSyncedAt)), today),
          time: formatTimeOfDay(lastSyncedAt)
        });
  const detail = phase === 'idle' ? last : t(`settings.sync.phases.${phase}`);

  if (setAside.length > 0) {
    return {
      level: 'refused',
      title: t('settings.sync.refused', { count: setAside.length }),
      detail: t('settings.sync.refusedHelp')
    };
  }

  if (unsent > 0) {
    return {
      level: 'waiting',
      title: t('settings.sync.unsent', { count: unsent }),
      detail
    };
  }

  return last
    ? { level: 'synced', title: t('settings.sync.synced'), detail }
    : { level: 'waiting', title: t('settings.sync.fetching'), detail };
}
