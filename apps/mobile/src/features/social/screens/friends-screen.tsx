import { IconButton } from '@/components/ui/button';
import { PageHeader } from '@/components/ui/headers';
import { showActions } from '@/components/ui/menu';
import { Screen } from '@/components/ui/screen';
import { openSheet } from '@/components/ui/sheet.store';
import { FriendList } from '@/features/social/components/friend-list';
import { UsernameForm } from '@/features/social/components/username-form';
import { useFriendActions } from '@/features/social/hooks/use-friend-actions';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function FriendsScreen(): ReactNode {
  const { t } = useTranslation();
  const { blockNamed } = useFriendActions();
  const title = t('social.friends.title');

  function blockSomeone(): Promise<void> {
    return openSheet({
      title: t('social.friends.blockSomeone'),
      variant: 'form',
      render: close => (
        <UsernameForm
          label={t('social.friends.blockUsername')}
          hint={t('social.friends.block.message')}
          action={t('social.friends.block.confirm')}
          variant="danger"
          onSubmit={username => blockNamed(username).then(close)}
        />
      )
    });
  }

  return (
    <Screen
      scroll={false}
      header={
        <PageHeader title={title}>
          <IconButton
            icon={Ellipsis}
            label={t('common.more')}
            onPress={() =>
              showActions(title, [
                {
                  label: t('social.friends.blockSomeone'),
                  icon: Ban,
                  run: blockSomeone
                }
              ])
            }
          />
        </PageHeader>
      }
    >
      <FriendList />
    </Screen>
  );
}
