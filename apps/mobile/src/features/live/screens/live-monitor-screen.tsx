import { Screen } from '@/components/ui/screen';
import { Failed, LoadingRows, NothingHere } from '@/components/ui/states';
import { MonitorHeader } from '@/features/live/components/monitor-header';
import { WatchedWorkout } from '@/features/live/components/watched-workout';
import { useRoom } from '@/features/live/hooks/use-room';
import type { ScreenProps } from '@/lib/routes';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function RoomPage({
  route,
  navigation
}: ScreenProps<'LiveMonitor'>): ReactNode {
  const { t } = useTranslation();
  const { clientId: userId, sessionId } = route.params;
  const { phase, room, retry } = useRoom(userId, sessionId);

  if (room) {
    return (
      <WatchedWorkout
        phase={phase}
        room={room}
        roomKey={{ userId, sessionId }}
        onReview={() => navigation.replace('ClientSession', route.params)}
      />
    );
  }

  return (
    <Screen header={<MonitorHeader phase={phase} />}>
      {phase === 'joining' && <LoadingRows />}
      {phase === 'failed' && (
        <Failed message={t('live.monitor.failed')} onRetry={retry} />
      )}
      {phase === 'offline' && (
        <NothingHere
          className="grow"
          icon={CloudOff}
          message={t('live.monitor.unreachable')}
        />
      )}
      {phase === 'shut' && (
        <NothingHere
          className="grow"
          icon={EyeOff}
          message={t('live.monitor.shut')}
          action={{
            label: t('common.close'),
            onPress: () => navigation.goBack()
          }}
        />
      )}
    </Screen>
  );
}

export function LiveMonitorScreen(
  props: ScreenProps<'LiveMonitor'>
): ReactNode {
  const { clientId, sessionId } = props.route.params;

  return <RoomPage key={`${clientId} ${sessionId}`} {...props} />;
}
