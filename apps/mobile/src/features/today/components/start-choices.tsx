import { Button } from '@/components/ui/button';
import { DueCard } from '@/features/assignments/components/due-card';
import type { OwnActions } from '@/features/assignments/hooks/use-own-assignments';
import { useIsTraining } from '@/features/assignments/hooks/use-agenda';
import type { Assignment } from '@ironcue/domain/coaching/assignment';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  featured: Assignment | null | undefined;
  actions: OwnActions;
  onStartEmpty(): void;
}

/** One of these is orange: the workout in progress, else the one due, else an empty one. */
export function StartChoices({
  featured,
  actions,
  onStartEmpty
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const training = useIsTraining();
  const onAnother = training && featured?.id !== actions.inProgressId;

  return (
    <>
      {onAnother && (
        <Button
          icon={Play}
          label={t('today.resume')}
          onPress={() => navigation.navigate('Workout')}
        />
      )}
      {featured && (
        <DueCard assignment={featured} actions={actions} main={!onAnother} />
      )}
      <Button
        variant={featured || training ? 'outline' : 'solid'}
        icon={Plus}
        label={t('today.startEmpty')}
        onPress={onStartEmpty}
      />
    </>
  );
}
