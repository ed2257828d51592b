import { Icon } from '@/components/ui/icon';
import { Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { LoadingRows } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { DoneSets } from '@/features/history/components/done-sets';
import { ExerciseBests } from '@/features/library/detail/exercise-bests';
import { useExercisePast } from '@/features/library/hooks/use-exercise-past';
import { ExerciseTrend } from '@/features/progress/components/exercise-trend';
import { capitalised, formatRecentDate } from '@/lib/date-format.utils';
import { useToday } from '@/lib/use-clock';
import { workoutName } from '@/lib/workout-name.utils';
import type { Exercise } from '@ironcue/domain/records/exercise';
import { completedSetsOf } from '@ironcue/domain/training/workout';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** What the user has done with an exercise: bests, trend and latest sessions. */
export function ExerciseRecord({
  exercise
}: {
  exercise: Exercise;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const past = useExercisePast(exercise.id);

  function open(sessionId: string): void {
    navigation.navigate('SessionDetail', { sessionId });
  }

  if (!past) {
    return <LoadingRows />;
  }

  if (past.recent.length === 0) {
    return (
      <Section label={t('library.detail.sessions')}>
        <Text tone="quiet">{t('library.detail.neverDone')}</Text>
      </Section>
    );
  }

  return (
    <>
      <ExerciseBests
        exercise={exercise}
        performances={past.performances}
        onOpen={open}
      />
      <ExerciseTrend exerciseId={exercise.id} />
      <Section label={t('library.detail.sessions')}>
        <Ruled>
          {past.recent.map(workout => (
            <Touchable
              key={workout.session.id}
              className="gap-1.5 py-3"
              onPress={() => open(workout.session.id)}
            >
              <View className="flex-row items-center gap-2">
                <Text weight="semibold" numberOfLines={1} className="flex-1">
                  {workoutName(workout.session)}
                </Text>
                <Text variant="small" tone="quiet">
                  {capitalised(
                    formatRecentDate(workout.session.localDate, today)
                  )}
                </Text>
                <Icon glyph={ChevronRight} tone="quiet" size={18} />
              </View>
              <DoneSets
                sets={completedSetsOf(workout, exercise.id)}
                exercise={exercise}
              />
            </Touchable>
          ))}
        </Ruled>
      </Section>
    </>
  );
}
