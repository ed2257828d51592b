import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { LoadingRows, NothingHere } from '@/components/ui/states';
import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The page of a session that is still being read, or is not there. */
export function AbsentSession({ loading }: { loading: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<PageHeader title={t('common.unnamedWorkout')} />}>
      {loading ? (
        <LoadingRows />
      ) : (
        <NothingHere
          className="grow"
          icon={CalendarX}
          message={t('history.detail.missing')}
          action={{
            label: t('history.detail.openHistory'),
            onPress: () =>
              navigation.navigate('Home', { screen: 'History' }, { pop: true })
          }}
        />
      )}
    </Screen>
  );
}
