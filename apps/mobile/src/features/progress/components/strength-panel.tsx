import { DropButton } from '@/components/chart/drop-button';
import { pickOneExercise } from '@/features/library/components/pick-exercises';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { ExerciseTrend } from '@/features/progress/components/exercise-trend';
import { MuscleLoad } from '@/features/progress/components/muscle-load';
import {
  NoWorkoutsYet,
  PanelLoading
} from '@/features/progress/components/panel-states';
import { RecentBests } from '@/features/progress/components/recent-bests';
import { WeekFigures } from '@/features/progress/components/week-figures';
import { WeeklyBars } from '@/features/progress/components/weekly-bars';
import { useDoneExercises } from '@/features/progress/hooks/use-done-exercises';
import { useRecentTraining } from '@/features/progress/hooks/use-recent-training';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

interface Props {
  onOpenSession(sessionId: string): void;
  onSeeBests(): void;
}

export function StrengthPanel({ onOpenSession, onSeeBests }: Props): ReactNode {
  const { t } = useTranslation();
  const { exerciseOf } = useExerciseIndex();
  const done = useDoneExercises();
  const recent = useRecentTraining();
  const [chosen, setChosen] = useState<string>();

  if (!done || !recent) {
    return <PanelLoading />;
  }

  const among = done.exerciseIds;
  const exerciseId =
    among.find(id => id === chosen) ?? recent.mostDone ?? among[0];

  if (!exerciseId) {
    return (
      <NoWorkoutsYet icon={ChartLine} message={t('progress.strength.empty')} />
    );
  }

  const pick = async (): Promise<void> => {
    const title = t('progress.strength.pick');

    setChosen((await pickOneExercise({ title, among })) ?? chosen);
  };

  return (
    <ScrollView>
      <View className="gap-3 px-4 pb-4">
        <ExerciseTrend
          exerciseId={exerciseId}
          heading={
            <DropButton
              label={t('progress.strength.exercise')}
              value={exerciseOf(exerciseId).name}
              onPress={pick}
            />
          }
        />
        <WeekFigures week={recent.weeks.at(-1)!} streak={recent.streak} />
        <RecentBests
          bests={done.bests}
          exerciseOf={exerciseOf}
          onOpenSession={onOpenSession}
          onSeeAll={onSeeBests}
        />
        <WeeklyBars weeks={recent.weeks} />
        <MuscleLoad muscles={recent.muscles} />
      </View>
    </ScrollView>
  );
}
