import { IconButton } from '@/components/ui/button';
import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { LoadingRows } from '@/components/ui/states';
import { ScheduleList } from '@/features/assignments/components/schedule-list';
import { useOwnAssignments } from '@/features/assignments/hooks/use-own-assignments';
import {
  useOwnSchedule,
  useScheduleRange
} from '@/features/assignments/hooks/use-schedule';
import { useToday } from '@/lib/use-clock';
import { useUser } from '@/providers/account-context';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = useUser();
  const today = useToday();
  const range = useScheduleRange(today);
  const assignments = useOwnSchedule(range);
  const actions = useOwnAssignments(today);

  function plan(): void {
    navigation.navigate('Assign', { clientId: id });
  }

  return (
    <Screen
      scroll={false}
      className="pt-3"
      header={
        <PageHeader title={t('assignments.schedule.title')}>
          <IconButton
            icon={Plus}
            label={t('assignments.schedule.add')}
            onPress={plan}
          />
        </PageHeader>
      }
    >
      <ScheduleList
        {...{ range, assignments, actions }}
        waiting={<LoadingRows />}
        add={{ label: t('assignments.schedule.plan'), onPress: plan }}
      />
    </Screen>
  );
}
