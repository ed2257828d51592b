import type { User } from '@ironcue/domain/accounts/user';
import type { DataOf, Resource } from '@ironcue/domain/sync/resources';

export const BACKUP_FORMAT = 'ironcue';

/** Raise it only with a migration in `openBackup` and a fixture of the old version. */
export const BACKUP_VERSION = 1;

/** The lists that an import restores, parents first, and the records in each. */
export const TRAINING_LISTS = {
  exercises: 'exercises',
  templates: 'templates',
  programmes: 'programmes',
  bodyStats: 'body-stats',
  sessions: 'sessions',
  sets: 'sets',
  heartRateChunks: 'heart-rate-chunks'
} as const satisfies Record<string, Resource>;

/** These involve other people, so they are there to be read and never restored. */
export const ACCOUNT_LISTS = [
  'assignments',
  'comments',
  'commentsToClients',
  'friendships',
  'blockedUsers',
  'likes'
] as const;

export type TrainingList = keyof typeof TRAINING_LISTS;
export type AccountList = (typeof ACCOUNT_LISTS)[number];

export type RecordIn<List extends TrainingList> = DataOf<
  (typeof TRAINING_LISTS)[List]
> & { id: string };

export interface BackupHead {
  exportedAt: string;
  user: User;
}

export type Pages<Item> = AsyncIterable<Item[]> | Iterable<Item[]>;

export type TrainingPages = { [List in TrainingList]: Pages<RecordIn<List>> };
export type AccountPages = Record<AccountList, Pages<unknown>>;
