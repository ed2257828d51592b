import { Button, IconButton } from '@/components/ui/button';
import { TabTitle } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { ConfirmEmailReminder } from '@/features/auth/components/confirm-email-reminder';
import { SyncNotice } from '@/features/settings/components/sync-notice';
import { TemplateList } from '@/features/today/components/template-list';
import { WeekStrip } from '@/features/today/components/week-strip';
import { AutoClosedNotice } from '@/features/workout/components/auto-closed-notice';
import { useStartWorkout } from '@/features/workout/hooks/use-start-workout';
import { formatDate } from '@/lib/date-format.utils';
import { useToday } from '@/lib/use-clock';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const start = useStartWorkout();

  return (
    <Screen
      scroll={false}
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
      <TemplateList
        today={today}
        above={
          <>
            <WeekStrip today={today} />
            <Button
              icon={Plus}
              label={t('today.startEmpty')}
              onPress={() => start()}
            />
          </>
        }
        below={<ConfirmEmailReminder />}
        onStart={template => start({ template })}
      />
      {/* These come and go by themselves, so they sit where they push nothing. */}
      <ScrollView style={{ flexGrow: 0, maxHeight: '40%' }}>
        <View className="gap-2 px-4">
          <SyncNotice />
          <AutoClosedNotice />
          <View />
        </View>
      </ScrollView>
    </Screen>
  );
}
