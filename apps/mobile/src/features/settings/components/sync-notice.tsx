import { Card } from '@/components/ui/card';
import { SyncStatusRow } from '@/features/settings/components/sync-status-row';
import { useBehindOnSync } from '@/features/settings/hooks/use-behind-on-sync';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** Shows only while something is not synced. */
export function SyncNotice(): ReactNode {
  const navigation = useNavigation();
  const behind = useBehindOnSync();

  return (
    behind && (
      <Card variant="rows">
        <SyncStatusRow onPress={() => navigation.navigate('Settings')} />
      </Card>
    )
  );
}
