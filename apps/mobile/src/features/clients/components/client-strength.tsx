import { DropButton } from '@/components/chart/drop-button';
import { AwaitingServer } from '@/components/ui/awaiting-server';
import { Card } from '@/components/ui/card';
import { chooseOne } from '@/components/ui/menu';
import { NothingHere } from '@/components/ui/states';
import {
  useClientPerformances,
  useClientWorkoutsSince
} from '@/features/clients/hooks/use-client-training';
import { useOwnedSheets } from '@/features/clients/hooks/use-owned-sheets';
import { MuscleLoad } from '@/features/progress/components/muscle-load';
import { StrengthCard } from '@/features/progress/components/strength-card';
import { WeeklyBars } from '@/features/progress/components/weekly-bars';
import {
  recentTrainingFrom,
  recentTrainingOf
} from '@/features/progress/hooks/use-recent-training';
import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import type { ClientDetail } from '@ironcue/domain/coaching/client';
import type { Exercise } from '@ironcue/domain/records/exercise';
import { summarise } from '@ironcue/domain/training/summary';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

interface Props extends PropsWithChildren {
  client: ClientDetail;
  /** Those they have done, the most done first. */
  exercises: Exercise[];
}

function Trend({ client, exercises }: Props): ReactNode {
  const { t } = useTranslation();
  const own = useOwnedSheets();
  const [chosen, setChosen] = useState<string>();
  const exercise = exercises.find(({ id }) => id === chosen) ?? exercises[0]!;
  const performances = useClientPerformances(client.id, exercise.id);

  async function pick(): Promise<void> {
    const options = exercises.map(({ id, name }) => ({
      label: name,
      value: id
    }));

    setChosen(
      (await own(
        chooseOne(t('progress.strength.pick'), options, exercise.id)
      )) ?? chosen
    );
  }

  const heading = (
    <DropButton
      label={t('progress.strength.exercise')}
      value={exercise.name}
      onPress={pick}
    />
  );

  return performances.data ? (
    <StrengthCard
      exercise={exercise}
      performances={performances.data}
      heading={heading}
    />
  ) : (
    <Card className="min-h-96 gap-0 pt-1">
      {heading}
      <AwaitingServer query={performances} rows={4} />
    </Card>
  );
}

function RecentLoad({ client }: Pick<Props, 'client'>): ReactNode {
  const workouts = useClientWorkoutsSince(
    client.id,
    recentTrainingFrom(client.today)
  );

  if (!workouts.data) {
    return <AwaitingServer query={workouts} />;
  }

  const { get, trackingOf } = indexExercises(client.exercises);
  const { weeks, muscles } = recentTrainingOf(
    workouts.data.map(workout => summarise(workout, trackingOf)),
    client.today,
    get
  );

  return (
    <>
      <WeeklyBars weeks={weeks} />
      <MuscleLoad muscles={muscles} />
    </>
  );
}

/** Children stand between the trend and the weekly totals. */
export function ClientStrength({
  client,
  exercises,
  children
}: Props): ReactNode {
  const { t } = useTranslation();

  return exercises.length > 0 ? (
    <ScrollView>
      <View className="gap-3 px-4 pb-4">
        <Trend client={client} exercises={exercises} />
        {children}
        <RecentLoad client={client} />
      </View>
    </ScrollView>
  ) : (
    <NothingHere icon={ChartLine} message={t('clients.progress.noTrends')} />
  );
}
