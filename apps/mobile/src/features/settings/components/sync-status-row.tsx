import { ListRow } from '@/components/ui/list-row';
import { useSyncStatus } from '@/features/settings/hooks/use-sync-status';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ComponentProps, ReactNode } from 'react';

const LOOKS = {
  synced: { icon: CloudCheck, iconTone: 'done' },
  waiting: { icon: RefreshCw, iconTone: 'caution' },
  refused: { icon: CloudAlert, iconTone: 'alert' }
} as const;

export function SyncStatusRow({
  onPress
}: Pick<ComponentProps<typeof ListRow>, 'onPress'>): ReactNode {
  const { level, title, detail } = useSyncStatus();

  return (
    <ListRow
      {...LOOKS[level]}
      title={title}
      detail={detail}
      onPress={onPress}
    />
  );
}
