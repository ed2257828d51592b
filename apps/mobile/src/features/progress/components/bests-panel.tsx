import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import type { BestsProps } from '@/features/progress/components/best-row';
import { BestsList } from '@/features/progress/components/bests-list';
import {
  NoWorkoutsYet,
  PanelLoading
} from '@/features/progress/components/panel-states';
import { useDoneExercises } from '@/features/progress/hooks/use-done-exercises';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function BestsPanel({
  onOpenSession
}: Pick<BestsProps, 'onOpenSession'>): ReactNode {
  const { t } = useTranslation();
  const { exerciseOf } = useExerciseIndex();
  const bests = useDoneExercises()?.bests;

  if (!bests) {
    return <PanelLoading />;
  }

  return bests.length > 0 ? (
    <BestsList
      bests={bests}
      exerciseOf={exerciseOf}
      onOpenSession={onOpenSession}
    />
  ) : (
    <NoWorkoutsYet icon={Trophy} message={t('progress.bests.empty')} />
  );
}
