import { IconButton } from '@/components/ui/button';
import { TabTitle } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { AgendaSection } from '@/features/assignments/components/agenda-section';
import { UpdateNotices } from '@/features/assignments/components/update-notices';
import { useAgenda } from '@/features/assignments/hooks/use-agenda';
import { useOwnAssignments } from '@/features/assignments/hooks/use-own-assignments';
import { ConfirmEmailReminder } from '@/features/auth/components/confirm-email-reminder';
import { LostLogOffer } from '@/features/auth/components/lost-log-offer';
import { InboxButton } from '@/features/inbox/components/inbox-button';
import { ProgrammesSection } from '@/features/programmes/components/programmes-section';
import { SyncNotice } from '@/features/settings/components/sync-notice';
import { StartChoices } from '@/features/today/components/start-choices';
import { TemplateList } from '@/features/today/components/template-list';
import { WeekStrip } from '@/features/today/components/week-strip';
import { useInviteOffer } from '@/features/trainer/hooks/use-invite-links';
import { EndedNotices } from '@/features/workout/components/ended-notices';
import { useStartWorkout } from '@/features/workout/hooks/use-start-workout';
import { formatDate } from '@/lib/date-format.utils';
import { useToday } from '@/lib/use-clock';
import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const start = useStartWorkout();
  const agenda = useAgenda(today);
  const actions = useOwnAssignments(today);
  const featured = agenda?.featured;

  useInviteOffer();

  return (
    <Screen
      scroll={false}
      header={
        <TabTitle
          title={t('tabs.Today')}
          subtitle={formatDate(today, 'weekdayDayMonth')}
        >
          <InboxButton />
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
        scheduled={agenda && (Boolean(featured) || agenda.rows.length > 0)}
        above={
          <>
            <WeekStrip today={today} />
            <StartChoices
              featured={featured}
              actions={actions}
              onStartEmpty={() => start()}
            />
            {agenda && <AgendaSection agenda={agenda} actions={actions} />}
          </>
        }
        below={
          <>
            <ProgrammesSection />
            <ConfirmEmailReminder />
          </>
        }
        onStart={template => start({ template })}
      />
      {/* These come and go by themselves, so they sit where they push nothing. */}
      <ScrollView style={{ flexGrow: 0, maxHeight: '40%' }}>
        <View className="gap-2 px-4">
          <SyncNotice />
          <LostLogOffer />
          <EndedNotices />
          <UpdateNotices />
          <View />
        </View>
      </ScrollView>
    </Screen>
  );
}
