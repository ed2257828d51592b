import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { FaultAdvice } from '@/features/heart-rate/components/fault-advice';
import { useLiveBpm } from '@/features/heart-rate/hooks/use-live-bpm';
import {
  useLinkState,
  useMonitorLink
} from '@/features/heart-rate/hooks/use-monitor-link';
import { usePairedMonitor } from '@/features/heart-rate/hooks/use-paired-monitor';
import { describeLink } from '@/features/heart-rate/monitor-format.utils';
import { useFocusEffect } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function PairedMonitor({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const { pair, reconnect } = usePairedMonitor();
  const bpm = useLiveBpm();
  const state = useLinkState(whole => whole);
  const lost = state.phase === 'disconnected';

  useFocusEffect(useMonitorLink().hold);

  return (
    <>
      <ListRow
        className="min-h-0 py-0"
        icon={HeartPulse}
        title={name}
        detail={describeLink(state)}
        detailTone={lost || state.noContact ? 'caution' : 'quiet'}
        trailing={
          bpm && (
            <Badge
              tone="alert"
              icon={Heart}
              label={t('heartRate.bpm', { bpm })}
            />
          )
        }
      />
      {state.obstacle && <FaultAdvice fault={state.obstacle} />}
      <View className="flex-row gap-2">
        <Button
          compact
          variant="outline"
          className="flex-1"
          label={t('heartRate.forget')}
          onPress={() => pair(null)}
        />
        {lost && (
          <Button
            compact
            className="flex-1"
            label={t('heartRate.reconnect')}
            onPress={reconnect}
          />
        )}
      </View>
    </>
  );
}
