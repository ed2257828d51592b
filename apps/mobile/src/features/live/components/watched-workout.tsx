import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { NothingHere } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { withStandIns } from '@/features/library/hooks/use-exercise-index';
import { CurrentExercise } from '@/features/live/components/current-exercise';
import { HeartRateCard } from '@/features/live/components/heart-rate-card';
import { MessageComposer } from '@/features/live/components/message-composer';
import { MonitorHeader } from '@/features/live/components/monitor-header';
import { DoneSoFar, UpNext } from '@/features/live/components/other-exercises';
import { SentCues } from '@/features/live/components/sent-cues';
import type { Monitor } from '@/features/live/live.types';
import type { RoomState } from '@/features/live/room.service';
import {
  formatTimeSpan,
  formatWeight,
  joinDetails
} from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import type { RoomKey } from '@ironcue/domain/live/events';
import { currentPlace } from '@ironcue/domain/live/place';
import { workoutIn } from '@ironcue/domain/live/room';
import { summarise } from '@ironcue/domain/training/summary';
import { t } from 'i18next';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';

function Totals({ workout, exerciseOf, units }: Monitor): ReactNode {
  const { durationSeconds, sets, volumeKg } = summarise(
    workout,
    id => exerciseOf(id).tracking
  );

  return (
    <Card className="gap-1">
      <Text role="heading" variant="subheading">
        {t('live.monitor.ended')}
      </Text>
      <Text tone="quiet">
        {joinDetails(
          formatTimeSpan(durationSeconds),
          t('counts.sets', { count: sets }),
          volumeKg > 0 && formatWeight(volumeKg, units, 0)
        )}
      </Text>
    </Card>
  );
}

interface Props extends Required<RoomState> {
  roomKey: RoomKey;
  onReview(): void;
}

export function WatchedWorkout({
  phase,
  room,
  roomKey,
  onReview
}: Props): ReactNode {
  const units = useUnits();
  const { session, sets, exercises, heartRate } = room;
  const { exerciseOf } = withStandIns(indexExercises(exercises));
  const workout = workoutIn({ session, sets });
  const live = phase === 'live';
  const ended = session.state !== 'active';
  const monitor = { room, roomKey, workout, units, exerciseOf, live };
  const place = ended ? undefined : currentPlace(workout);
  const others = { monitor, currentId: place?.block.id };

  return (
    <Screen
      header={<MonitorHeader phase={phase} room={room} />}
      footer={
        ended ? (
          <Button label={t('live.monitor.review')} onPress={onReview} />
        ) : (
          <MessageComposer monitor={monitor} />
        )
      }
    >
      {ended && <Totals {...monitor} />}
      {!ended && !live && (
        <Card variant="caution" className="p-3">
          <Text variant="small">{t('live.monitor.behind')}</Text>
        </Card>
      )}
      {!ended && heartRate && (
        <HeartRateCard heartRate={heartRate} live={live} />
      )}
      {place && <CurrentExercise place={place} monitor={monitor} />}
      {!ended && !place && (
        <NothingHere icon={Dumbbell} message={t('live.monitor.empty')} />
      )}
      {!ended && <UpNext {...others} />}
      <DoneSoFar {...others} />
      <SentCues monitor={monitor} />
    </Screen>
  );
}
