import { Button, IconButton } from '@/components/ui/button';
import { PageHeader } from '@/components/ui/headers';
import { Hairline } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Screen } from '@/components/ui/screen';
import { LoadingRows, NothingHere } from '@/components/ui/states';
import { AllowNotifications } from '@/features/inbox/components/allow-notifications';
import { NoticeRow } from '@/features/inbox/components/notice-row';
import { useInbox, useUnreadCount } from '@/features/inbox/hooks/use-inbox';
import { formatUnread } from '@/features/inbox/notice-format.utils';
import type { ScreenProps } from '@/lib/routes';
import { useToday } from '@/lib/use-clock';
import { useCrampedLayout } from '@/lib/use-cramped-layout';
import { useUser } from '@/providers/account-context';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const today = useToday();
  const unread = useUnreadCount();
  const { notices, showOlder, open, markOne, markAll } = useInbox();
  const cramped = useCrampedLayout();
  const markingAll = {
    label: t('inbox.markAllRead'),
    disabled: !notices,
    onPress: markAll
  };
  const toSettings = {
    label: t('inbox.openSettings'),
    onPress: () => navigation.navigate('Settings')
  };

  return (
    <Screen
      scroll={false}
      header={
        <PageHeader
          title={t('inbox.title')}
          subtitle={
            unread > 0 &&
            t('inbox.unreadCount', { unread: formatUnread(unread) })
          }
        >
          {unread > 0 &&
            (cramped ? (
              <IconButton variant="link" icon={CheckCheck} {...markingAll} />
            ) : (
              <Button compact variant="link" {...markingAll} />
            ))}
        </PageHeader>
      }
    >
      <LongList
        data={notices ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NoticeRow
            notice={item}
            today={today}
            onOpen={open}
            onMarkRead={markOne}
          />
        )}
        // Otherwise a new one would arrive above the top, out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 4 }}
        ItemSeparatorComponent={Hairline}
        ListHeaderComponent={role === 'lifter' ? null : <AllowNotifications />}
        ListEmptyComponent={
          notices ? (
            <NothingHere
              className="py-20"
              icon={Bell}
              message={t(`inbox.empty.${role}`)}
              action={role === 'lifter' ? toSettings : undefined}
            />
          ) : (
            <LoadingRows />
          )
        }
        onEndReached={showOlder}
        onEndReachedThreshold={1}
      />
    </Screen>
  );
}
