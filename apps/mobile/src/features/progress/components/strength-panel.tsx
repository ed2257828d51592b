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
import {
  useRecentTraining,
  useStreak
} from '@/features/progress/hooks/use-recent-training';
import type { WeekTotal } from '@ironcue/domain/progress/weeks';
import ChartLine from 'lucide-react-native/icons/chart-line';
import {
  useDeferredValue,
  type PropsWithChildren,
  type ReactNode
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

interface Props {
  /** Until one is chosen, the exercise done most of late. */
  chosen: string | undefined;
  onChoose(exerciseId: string | undefined): void;
  onOpenSession(sessionId: string): void;
  onSeeBests(): void;
}

function ThisWeek({ week }: { week: WeekTotal }): ReactNode {
  return <WeekFigures week={week} streak={useStreak(week.start)} />;
}

/** Lets what is on screen paint first. */
function BelowTheFold({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}

export function StrengthPanel({
  chosen,
  onChoose,
  onOpenSession,
  onSeeBests
}: Props): ReactNode {
  const { t } = useTranslation();
  const { exerciseOf } = useExerciseIndex();
  const done = useDoneExercises();
  const recent = useRecentTraining();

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

    onChoose((await pickOneExercise({ title, among })) ?? chosen);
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
        >
          <ThisWeek week={recent.weeks.at(-1)!} />
          <RecentBests
            bests={done.bests}
            exerciseOf={exerciseOf}
            onOpenSession={onOpenSession}
            onSeeAll={onSeeBests}
          />
          <BelowTheFold>
            <WeeklyBars weeks={recent.weeks} />
            <MuscleLoad muscles={recent.muscles} />
          </BelowTheFold>
        </ExerciseTrend>
      </View>
    </ScrollView>
  );
}
