import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { PageHeader } from '@/components/ui/headers';
import { showActions } from '@/components/ui/menu';
import { Screen } from '@/components/ui/screen';
import { NothingHere } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { attempt } from '@/components/ui/toast';
import { openExerciseForm } from '@/features/library/components/exercise-form-sheet';
import { ExerciseRecord } from '@/features/library/detail/exercise-record';
import { ExerciseSteps } from '@/features/library/detail/exercise-steps';
import { WorkedMuscles } from '@/features/library/detail/worked-muscles';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { useExerciseRemoval } from '@/features/library/hooks/use-exercise-removal';
import type { ScreenProps } from '@/lib/routes';
import type { Exercise } from '@ironcue/domain/records/exercise';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function KnownExercise({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const { remove, restore } = useExerciseRemoval(exercise);
  const own = exercise.ownerId !== null;

  function openMenu(): Promise<void> {
    return showActions(exercise.name, [
      {
        label: t('common.edit'),
        icon: Pencil,
        run: () => openExerciseForm(exercise)
      },
      !exercise.archived && {
        label: t('common.delete'),
        icon: Trash,
        danger: true,
        run: remove
      }
    ]);
  }

  return (
    <Screen
      header={
        <PageHeader
          title={exercise.name}
          titleLines={3}
          subtitle={own && t('library.detail.own')}
        >
          {own && (
            <IconButton
              icon={Ellipsis}
              label={t('common.more')}
              onPress={openMenu}
            />
          )}
        </PageHeader>
      }
    >
      {exercise.archived && (
        <Card variant="caution">
          <Text>{t('library.detail.archived')}</Text>
          <Button
            variant="outline"
            icon={ArchiveRestore}
            label={t('library.detail.restore')}
            onPress={() => attempt(restore)}
          />
        </Card>
      )}
      <WorkedMuscles exercise={exercise} />
      <ExerciseSteps exercise={exercise} />
      <ExerciseRecord exercise={exercise} />
    </Screen>
  );
}

export function ExerciseScreen({
  route,
  navigation
}: ScreenProps<'ExerciseDetail'>): ReactNode {
  const { t } = useTranslation();
  const exercise = useExerciseIndex().get(route.params.exerciseId);

  return exercise ? (
    <KnownExercise exercise={exercise} />
  ) : (
    <Screen header={<PageHeader title={t('library.detail.title')} />}>
      <NothingHere
        className="grow"
        icon={SearchX}
        message={t('library.detail.missing')}
        action={{
          label: t('library.detail.openLibrary'),
          onPress: () => navigation.popTo('Home', { screen: 'Library' })
        }}
      />
    </Screen>
  );
}
