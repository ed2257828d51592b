import type { Member } from '@ironcue/domain/social/friendship';
import { t } from 'i18next';

export type Named = Pick<Member, 'username'> & Partial<Member>;

export function handleOf({ username }: Named): string | undefined {
  return username ? t('social.handle', { username }) : undefined;
}

export function nameOf(member: Named): string {
  return member.displayName ?? handleOf(member) ?? t('social.someone');
}

export function sortName({ displayName, username }: Named): string {
  return displayName ?? username ?? '';
}

/** Names the reader and their own friends, and only counts anyone else. */
export function likesText(
  likes: string[],
  readerId: string,
  friendNames: ReadonlyMap<string, string>
): string {
  const [who, second] = [
    ...(likes.includes(readerId) ? [t('social.feed.byYou')] : []),
    ...likes.flatMap(id => friendNames.get(id) ?? [])
  ];

  if (!who) {
    return likes.length > 0
      ? t('social.feed.likes', { count: likes.length })
      : '';
  }

  if (likes.length === 1) {
    return t('social.feed.likedBy', { who });
  }

  return second && likes.length === 2
    ? t('social.feed.likedByTwo', { who, second })
    : t('social.feed.likedByMore', { who, count: likes.length - 1 });
}
