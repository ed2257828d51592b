import { Icon, type Glyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { linkDateText } from '@/features/clients/client-format.utils';
import { useSyncState } from '@/providers/account-context';
import type { Client } from '@ironcue/domain/coaching/client';
import EyeOff from 'lucide-react-native/icons/eye-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function Note({
  icon,
  children
}: {
  icon: Glyph;
  children: string;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-4 pb-3">
      <Icon glyph={icon} tone="quiet" size={16} />
      <Text variant="small" tone="quiet" className="flex-1">
        {children}
      </Text>
    </View>
  );
}

/** Above data that was read earlier and can't be refreshed now. */
export function StaleNote({ failed }: { failed: boolean }): ReactNode {
  const { t } = useTranslation();
  const offline = useSyncState(({ phase }) => phase === 'offline');

  return (
    (offline || failed) && (
      <Note icon={WifiOff}>
        {t(`clients.offline.${offline ? 'stale' : 'failed'}`)}
      </Note>
    )
  );
}

export function UnsharedHistoryNote({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();

  return (
    !client.shareHistory && (
      <Note icon={EyeOff}>
        {t('clients.sharing.noHistory', { date: linkDateText(client) })}
      </Note>
    )
  );
}
