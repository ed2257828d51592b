import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { FaultAdvice } from '@/features/heart-rate/components/fault-advice';
import { useLinkState } from '@/features/heart-rate/hooks/use-monitor-link';
import { usePairedMonitor } from '@/features/heart-rate/hooks/use-paired-monitor';
import { useAnnouncement } from '@/lib/use-announcement';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function Banner(): ReactNode {
  const { t } = useTranslation();
  const { reconnect } = usePairedMonitor();
  const obstacle = useLinkState(state => state.obstacle);
  const [dismissed, setDismissed] = useState(false);
  const title = t('heartRate.link.disconnected');

  useAnnouncement(title);

  return (
    !dismissed && (
      <Card
        variant="caution"
        role="alert"
        aria-label={title}
        className="gap-0 p-0"
      >
        <View className="flex-row items-center pl-3">
          <Text weight="semibold" className="flex-1">
            {title}
          </Text>
          <Button
            compact
            variant="link"
            label={t('heartRate.reconnect')}
            onPress={reconnect}
          />
          <IconButton
            compact
            icon={X}
            tone="quiet"
            label={t('heartRate.dismiss')}
            onPress={() => setDismissed(true)}
          />
        </View>
        {obstacle && (
          <View className="gap-2 px-3 pb-3">
            <FaultAdvice fault={obstacle} />
          </View>
        )}
      </Card>
    )
  );
}

/** For the workout's footer, where it moves no set under a thumb. */
export function DisconnectedBanner(): ReactNode {
  return useLinkState(({ phase }) => phase === 'disconnected') && <Banner />;
}
