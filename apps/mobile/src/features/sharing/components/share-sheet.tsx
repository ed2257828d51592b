import { openSheet } from '@/components/ui/sheet.store';
import { Failed, LoadingRows } from '@/components/ui/states';
import { loadChoices } from '@/features/sharing/load-choices';
import type { Workout } from '@ironcue/domain/training/workout';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

// Unlike with `lazy`, a download that failed can be tried again.
const CODE = {
  queryKey: ['code', 'sharing'],
  queryFn: loadChoices,
  networkMode: 'always',
  staleTime: Infinity,
  retry: false
} as const;

function Loader({ workout }: { workout: Workout }): ReactNode {
  const { data: code, isError, refetch } = useQuery(CODE);

  if (code) {
    return <code.ShareChoices workout={workout} />;
  }

  return isError ? (
    <Failed message={t('common.unreachable')} onRetry={refetch} />
  ) : (
    <View className="px-4">
      <LoadingRows />
    </View>
  );
}

/** Offers the workout to other apps, as a picture or as text. */
export function shareOutside(workout: Workout): void {
  void openSheet({
    title: t('sharing.title'),
    variant: 'tall',
    render: () => <Loader workout={workout} />
  });
}
