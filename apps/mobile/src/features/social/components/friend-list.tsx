import { AwaitingServer } from '@/components/ui/awaiting-server';
import { Hairline } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Section } from '@/components/ui/section';
import { NothingHere } from '@/components/ui/states';
import { AddFriend } from '@/features/social/components/add-friend';
import {
  BlockedRow,
  FriendshipRow
} from '@/features/social/components/friend-rows';
import {
  useBlocked,
  useCircle,
  type Circle
} from '@/features/social/hooks/use-friends';
import { sortName } from '@/features/social/social-format.utils';
import { groupBy } from '@ironcue/domain/collections';
import type {
  BlockedUser,
  Friendship,
  Relation
} from '@ironcue/domain/social/friendship';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

type Row =
  (Friendship & { group: Relation }) | (BlockedUser & { group: 'blocked' });

/** Each group's heading, then its people: requests newest first, and friends by name. */
function linesOf(
  circle: Circle,
  blocked: BlockedUser[]
): (Row | Row['group'])[] {
  const { compare } = new Intl.Collator();
  const ordered = {
    ...circle,
    friend: [...circle.friend].sort((a, b) =>
      compare(sortName(a.user), sortName(b.user))
    )
  };
  const rows: Row[] = [
    ...(['received', 'sent', 'friend'] as const).flatMap(group =>
      ordered[group].map(friendship => ({ ...friendship, group }))
    ),
    ...blocked.map(person => ({ ...person, group: 'blocked' as const }))
  ];

  return [...groupBy(rows, row => row.group)].flatMap(([group, members]) => [
    group,
    ...members
  ]);
}

export function FriendList(): ReactNode {
  const { t } = useTranslation();
  const { circle, query } = useCircle();
  const blocked = useBlocked();

  return (
    <LongList
      data={circle ? linesOf(circle, blocked) : []}
      keyExtractor={line => (typeof line === 'string' ? line : line.id)}
      getItemType={line => (typeof line === 'string' ? 'heading' : line.group)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: 16 }}
      ListHeaderComponent={AddFriend}
      ListEmptyComponent={
        circle ? (
          <NothingHere icon={Users} message={t('social.friends.none')} />
        ) : (
          <AwaitingServer query={query} rows={3} className="pt-4" />
        )
      }
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View className="pt-4">
            <Section label={t(`social.friends.groups.${item}`)} />
          </View>
        ) : (
          // Keyed, or a recycled row would hand its busy button to the next person.
          <View key={item.id}>
            {item.group === 'blocked' ? (
              <BlockedRow person={item} />
            ) : (
              <FriendshipRow friendship={item} relation={item.group} />
            )}
            <Hairline />
          </View>
        )
      }
    />
  );
}
