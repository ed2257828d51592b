import { Button, IconButton } from '@/components/ui/button';
import { TabTitle } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { useStartWorkout } from '@/features/workout/hooks/use-start-workout';
import { formatDate } from '@/lib/date-format.utils';
import { useToday } from '@/lib/use-clock';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const start = useStartWorkout();

  return (
    <Screen
      header={
        <TabTitle
          title={t('tabs.Today')}
          subtitle={formatDate(today, 'weekdayDayMonth')}
        >
          <IconButton
            variant="outline"
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </TabTitle>
      }
    >
      <Button
        icon={Plus}
        label={t('today.startEmpty')}
        onPress={() => start()}
      />
    </Screen>
  );
}
