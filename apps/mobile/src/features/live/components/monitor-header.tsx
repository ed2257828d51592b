import { Badge } from '@/components/ui/badge';
import { PageHeader } from '@/components/ui/headers';
import { MAX_PINNED_SCALE, Text } from '@/components/ui/text';
import { LiveMark } from '@/features/live/components/live-badge';
import type { RoomState } from '@/features/live/room.service';
import { ElapsedTime } from '@/features/workout/components/elapsed-time';
import { OPEN_DOT } from '@/lib/typeset.utils';
import { workoutName } from '@/lib/workout-name.utils';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function MonitorHeader({ phase, room }: RoomState): ReactNode {
  const { t } = useTranslation();

  return (
    <PageHeader
      title={room?.clientName || t('live.monitor.title')}
      subtitle={
        room && (
          <Text
            variant="small"
            tone="quiet"
            tabular
            maxFontSizeMultiplier={MAX_PINNED_SCALE}
          >
            {workoutName(room.session)}
            {phase !== 'ended' && (
              <>
                {OPEN_DOT}
                <ElapsedTime since={room.session.startedAt} />
              </>
            )}
          </Text>
        )
      }
    >
      <View aria-live="polite" className="pr-3">
        {phase === 'live' && <LiveMark />}
        {phase === 'ended' && <Badge tone="done" label={t('live.finished')} />}
        {room && (phase === 'offline' || phase === 'failed') && (
          <Badge icon={CloudOff} label={t('live.offline')} />
        )}
      </View>
    </PageHeader>
  );
}
