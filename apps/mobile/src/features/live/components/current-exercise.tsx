import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { NextSetControls } from '@/features/live/components/next-set-controls';
import type { Monitor } from '@/features/live/live.types';
import {
  formatNumber,
  formatSet,
  joinDetails
} from '@/lib/number-format.utils';
import { useClock } from '@/lib/use-clock';
import { formatClock } from '@ironcue/domain/clock';
import { effortsOf, type Effort } from '@ironcue/domain/heart-rate/efforts';
import { placeIn, type Place } from '@ironcue/domain/live/place';
import { restSecondsLeft, type Room } from '@ironcue/domain/live/room';
import { t } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

function Resting({ presence }: Pick<Room, 'presence'>): ReactNode {
  const seconds = useClock(now => restSecondsLeft(presence, now));

  return (
    seconds > 0 && (
      <Badge
        tone="rest"
        icon={Timer}
        label={t('live.monitor.resting', { time: formatClock(seconds) })}
      />
    )
  );
}

function describe(
  { set: { kind, rpe }, warmup, number }: Place,
  effort?: Effort
): string {
  return joinDetails(
    t(warmup ? 'live.monitor.warmup' : 'live.monitor.set', { number }),
    (kind === 'drop' || kind === 'failure') && t(`logging.kinds.${kind}.name`),
    rpe !== null && t('logging.rpe', { rpe: formatNumber(rpe) }),
    effort && t('heartRate.peakOf', { bpm: effort.peak.bpm })
  );
}

/** The trace is timed by the trainer's clock, so it is moved back to the server's. */
function effortsIn({ workout, room }: Monitor): Map<string, Effort> {
  const { serverTime, heardMs } = room.presence;
  const offsetMs = Date.parse(serverTime) - heardMs;

  return effortsOf(
    workout.sets,
    room.heartRate?.trace.map(({ atMs, bpm }) => ({
      t: atMs + offsetMs,
      bpm
    })) ?? []
  );
}

export function CurrentExercise({
  place,
  monitor
}: {
  place: Place;
  monitor: Monitor;
}): ReactNode {
  const { block } = place;
  const exercise = monitor.exerciseOf(block.exerciseId);
  const efforts = effortsIn(monitor);

  return (
    <Card role="group" aria-label={exercise.name} className="gap-0">
      <View className="min-h-7 flex-row items-center gap-2">
        <Text role="heading" variant="subheading" className="flex-1">
          {exercise.name}
        </Text>
        {monitor.live && <Resting presence={monitor.room.presence} />}
      </View>
      <Ruled>
        {block.sets
          .filter(set => set.completed)
          .map(set => (
            <ListRow
              key={set.id}
              title={formatSet(set, exercise, monitor.units)}
              detail={describe(placeIn(block, set), efforts.get(set.id))}
              trailing={<Icon glyph={CircleCheck} tone="done" />}
            />
          ))}
        {place.set.completed ? (
          <Text tone="quiet" className="pt-3">
            {t('live.monitor.allDone')}
          </Text>
        ) : (
          <NextSetControls place={place} monitor={monitor} />
        )}
      </Ruled>
    </Card>
  );
}
