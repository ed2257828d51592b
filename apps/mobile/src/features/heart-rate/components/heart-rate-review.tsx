import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { HeartRateTrace } from '@/features/heart-rate/components/heart-rate-trace';
import { SetEfforts } from '@/features/heart-rate/components/set-efforts';
import {
  useClientSamples,
  useSamples
} from '@/features/heart-rate/hooks/use-samples';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { formatClock } from '@ironcue/domain/clock';
import type { Sample } from '@ironcue/domain/heart-rate/chunk';
import { effortsOf } from '@ironcue/domain/heart-rate/efforts';
import {
  LONGEST_GAP_MS,
  traceOf,
  withHeartRate
} from '@ironcue/domain/heart-rate/summary';
import type { Exercise } from '@ironcue/domain/records/exercise';
import { endOf, type Workout } from '@ironcue/domain/training/workout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  workout: Workout;
  exerciseOf(id: string): Exercise;
}

function Figure({
  label,
  bpm
}: {
  label: string;
  bpm: number | null;
}): ReactNode {
  const { t } = useTranslation();

  return (
    bpm !== null && (
      <View accessible className="flex-1">
        <Text variant="small" tone="quiet">
          {label}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="title" tabular>
            {bpm}
          </Text>
          <Text variant="small" tone="quiet">
            {t('live.heart.bpm')}
          </Text>
        </View>
      </View>
    )
  );
}

function Review({
  workout,
  exerciseOf,
  samples = []
}: Props & { samples: Sample[] | undefined }): ReactNode {
  const { t } = useTranslation();
  const trace = traceOf(workout, samples);
  const { hrAvg, hrMax, startedAt } = withHeartRate(workout, trace).session;
  const efforts = effortsOf(workout.sets, trace);
  const fromMs = Date.parse(startedAt);
  const spanMs = Math.max(Date.parse(endOf(workout)) - fromMs, 1000);

  if (hrAvg === null && hrMax === null) {
    return null;
  }

  return (
    <Section label={t('live.heart.title')}>
      <Card role="group" aria-label={t('live.heart.title')}>
        <View className="flex-row gap-3">
          <Figure label={t('heartRate.review.average')} bpm={hrAvg} />
          <Figure label={t('heartRate.review.maximum')} bpm={hrMax} />
        </View>
        {trace.length > 0 && (
          <HeartRateTrace
            samples={trace}
            fromMs={fromMs}
            spanMs={spanMs}
            gapMs={LONGEST_GAP_MS}
            height={132}
            dots={[...efforts.values()].map(({ peak }) => peak)}
            times={[0, 0.5, 1].map(part => formatClock((part * spanMs) / 1000))}
          />
        )}
        {efforts.size > 0 && (
          <SetEfforts
            workout={workout}
            efforts={efforts}
            exerciseOf={exerciseOf}
          />
        )}
      </Card>
    </Section>
  );
}

/** Nothing for a workout without heart rate. */
export function HeartRateReview({ workout }: { workout: Workout }): ReactNode {
  const { exerciseOf } = useExerciseIndex();
  const samples = useSamples(workout.session.id);

  return <Review workout={workout} exerciseOf={exerciseOf} samples={samples} />;
}

export function ClientHeartRateReview({
  clientId,
  ...props
}: Props & { clientId: string }): ReactNode {
  const samples = useClientSamples(clientId, props.workout.session.id);

  return <Review {...props} samples={samples} />;
}
