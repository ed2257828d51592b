import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { attempt } from '@/components/ui/toast';
import { useNotificationPermission } from '@/features/inbox/hooks/use-notification-permission';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function AllowNotifications(): ReactNode {
  const { t } = useTranslation();
  const { allowed, allow } = useNotificationPermission();

  return (
    !allowed && (
      <Card variant="rows" className="mt-3 mb-1">
        <ListRow
          icon={BellOff}
          title={t('inbox.allow')}
          detail={t('inbox.allowDetail')}
          onPress={() => attempt(allow)}
        />
      </Card>
    )
  );
}
