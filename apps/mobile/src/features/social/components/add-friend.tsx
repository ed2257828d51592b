import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { attempt } from '@/components/ui/toast';
import { UsernameForm } from '@/features/social/components/username-form';
import { useFriendActions } from '@/features/social/hooks/use-friend-actions';
import { PASS_ON_BY, passOnUsername } from '@/features/social/pass-on-username';
import { useUser } from '@/providers/account-context';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Both ways to a new friend: their username, or yours. */
export function AddFriend(): ReactNode {
  const { t } = useTranslation();
  const { username } = useUser();
  const { request } = useFriendActions();
  const [sent, setSent] = useState(0);

  return (
    <View className="gap-3">
      <UsernameForm
        key={sent}
        label={t('social.friends.username')}
        action={t('social.friends.send')}
        onSubmit={typed => request(typed).then(() => setSent(sent + 1))}
      />
      {username ? (
        <Card variant="rows" className="mt-1 pr-1">
          <ListRow
            title={t('social.handle', { username })}
            detail={t('social.friends.own')}
            trailing={
              <Button
                compact
                variant="link"
                icon={PASS_ON_BY === 'share' ? Share : Copy}
                label={t(`social.friends.passOn.${PASS_ON_BY}`)}
                aria-label={t(`social.friends.passOnLabel.${PASS_ON_BY}`)}
                onPress={() => attempt(() => passOnUsername(username))}
              />
            }
          />
        </Card>
      ) : null}
    </View>
  );
}
