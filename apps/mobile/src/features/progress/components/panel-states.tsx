import type { Glyph } from '@/components/ui/icon';
import { LoadingRows, NothingHere } from '@/components/ui/states';
import { useStartWorkout } from '@/features/workout/hooks/use-start-workout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function PanelLoading(): ReactNode {
  return (
    <View className="px-4">
      <LoadingRows rows={5} />
    </View>
  );
}

export function NoWorkoutsYet(props: {
  icon: Glyph;
  message: string;
}): ReactNode {
  const { t } = useTranslation();
  const startWorkout = useStartWorkout();

  return (
    <NothingHere
      {...props}
      className="grow"
      action={{ label: t('progress.start'), onPress: () => startWorkout() }}
    />
  );
}
