import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { FaultAdvice } from '@/features/heart-rate/components/fault-advice';
import { useMonitorSearch } from '@/features/heart-rate/hooks/use-monitor-search';
import {
  monitorName,
  signalOf
} from '@/features/heart-rate/monitor-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import type { FoundMonitor } from '@/services/monitor/heart-rate-monitor';
import { useTheme } from '@/theme/theme';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import Signal from 'lucide-react-native/icons/signal';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

const SIGNAL_ICONS = {
  strong: Signal,
  fair: SignalHigh,
  weak: SignalMedium,
  linked: BluetoothConnected
};

interface Props {
  onChoose(monitor: FoundMonitor): void;
}

function FoundRow({
  monitor,
  onChoose
}: Props & { monitor: FoundMonitor }): ReactNode {
  const { t } = useTranslation();
  const name = monitorName(monitor);
  const signal = signalOf(monitor);
  const detail = t(`heartRate.signal.${signal}`);

  return (
    <ListRow
      aria-label={joinDetails(
        t('heartRate.search.connectTo', { name }),
        detail
      )}
      icon={SIGNAL_ICONS[signal]}
      title={name}
      detail={detail}
      trailing={
        <Text weight="semibold" tone="ember-ink">
          {t('heartRate.search.connect')}
        </Text>
      }
      onPress={() => onChoose(monitor)}
    />
  );
}

export function MonitorSearch({ onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { phase, found, fault, start, stop, choose } =
    useMonitorSearch(onChoose);
  const scanning = phase === 'scanning';
  const noneFound = phase === 'over' && found.length === 0;

  return (
    <>
      {fault ? (
        <Card variant="caution" role="alert" className="p-3">
          <FaultAdvice fault={fault} />
        </Card>
      ) : (
        <View className="flex-row items-center gap-3">
          {scanning && <ActivityIndicator aria-hidden color={palette.quiet} />}
          <Text variant="small" tone="quiet" className="flex-1">
            {t(`heartRate.search.${noneFound ? 'none' : phase}`)}
          </Text>
        </View>
      )}
      {found.length > 0 && (
        <Ruled>
          {found.map(monitor => (
            <FoundRow key={monitor.id} monitor={monitor} onChoose={choose} />
          ))}
        </Ruled>
      )}
      <Button
        variant={scanning ? 'outline' : 'solid'}
        label={t(scanning ? 'heartRate.search.stop' : 'heartRate.search.start')}
        onPress={scanning ? stop : start}
      />
    </>
  );
}
