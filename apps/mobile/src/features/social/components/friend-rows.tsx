import { Avatar } from '@/components/ui/avatar';
import { Button, IconButton } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { showActions } from '@/components/ui/menu';
import { attempt } from '@/components/ui/toast';
import { useFriendActions } from '@/features/social/hooks/use-friend-actions';
import {
  handleOf,
  nameOf,
  sortName,
  type Named
} from '@/features/social/social-format.utils';
import type {
  BlockedUser,
  Friendship,
  Relation
} from '@ironcue/domain/social/friendship';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {
  useState,
  type ComponentProps,
  type PropsWithChildren,
  type ReactNode
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function PersonRow({
  person,
  children
}: PropsWithChildren<{ person: Named }>): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={sortName(person)} />}
      title={nameOf(person)}
      detail={person.displayName ? handleOf(person) : undefined}
      trailing={children}
    />
  );
}

interface ActionProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'className'
> {
  action: 'accept' | 'decline' | 'cancel' | 'unblock';
  person: Named;
  run(): Promise<void>;
}

function Action({ action, person, run, ...look }: ActionProps): ReactNode {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);

  return (
    <Button
      compact
      variant="outline"
      {...look}
      label={t(`social.friends.${action}.label`)}
      aria-label={t(`social.friends.${action}.spoken`, { who: nameOf(person) })}
      busy={busy}
      onPress={() => {
        setBusy(true);
        void attempt(run).then(() => setBusy(false));
      }}
    />
  );
}

export function FriendshipRow({
  friendship,
  relation
}: {
  friendship: Friendship;
  relation: Relation;
}): ReactNode {
  const { t } = useTranslation();
  const { accept, drop, unfriend, block } = useFriendActions();
  const person = friendship.user;
  const who = nameOf(person);

  function showMenu(): Promise<void> {
    return showActions(who, [
      relation === 'friend' && {
        label: t('social.friends.unfriend.confirm'),
        icon: UserMinus,
        run: () => unfriend(friendship)
      },
      {
        label: t('social.friends.block.confirm'),
        icon: Ban,
        danger: true,
        run: () => block(friendship)
      }
    ]);
  }

  return (
    <>
      <PersonRow person={person}>
        {relation === 'sent' ? (
          <Action
            action="cancel"
            person={person}
            run={() => drop(friendship)}
          />
        ) : (
          <IconButton
            compact
            icon={Ellipsis}
            tone="quiet"
            label={t('social.friends.menu', { who })}
            onPress={showMenu}
          />
        )}
      </PersonRow>
      {relation === 'received' && (
        <View className="flex-row gap-2 pb-3 pl-13">
          <Action
            action="decline"
            person={person}
            className="flex-1"
            run={() => drop(friendship)}
          />
          <Action
            action="accept"
            person={person}
            variant="selected"
            className="flex-1"
            run={() => accept(friendship)}
          />
        </View>
      )}
    </>
  );
}

export function BlockedRow({ person }: { person: BlockedUser }): ReactNode {
  const { unblock } = useFriendActions();

  return (
    <PersonRow person={person}>
      <Action action="unblock" person={person} run={() => unblock(person.id)} />
    </PersonRow>
  );
}
