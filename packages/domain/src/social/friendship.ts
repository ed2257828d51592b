import { profileSchema } from '@ironcue/domain/accounts/user';
import { idSchema, instantSchema } from '@ironcue/domain/fields';
import { because } from '@ironcue/domain/problems';
import { z } from 'zod';

export const FRIENDSHIP_STATUSES = ['pending', 'accepted'] as const;

/** All that one user learns of another. Both names are null until their first run is done. */
export const memberSchema = z.object({
  id: idSchema,
  displayName: z.string().nullable(),
  username: z.string().nullable()
});

export const friendshipSchema = z.object({
  id: idSchema,
  fromId: idSchema,
  toId: idSchema,
  status: z.enum(FRIENDSHIP_STATUSES),
  createdAt: instantSchema,
  /** The other person. Whoever asked learns their display name only once they accept. */
  user: memberSchema
});

/** The app shows a username after an @, so people type and paste one. */
export const friendRequestSchema = z.object({
  username: z
    .string()
    .trim()
    .overwrite(typed => typed.replace(/^@/, ''))
    .min(1, because('required'))
    .pipe(profileSchema.shape.username)
});

/** The server makes these ids, so any other text is just an unknown one. */
export const issuedIdSchema = z
  .string()
  .overwrite(
    id => z.uuid().safeParse(id).data ?? '00000000-0000-0000-0000-000000000000'
  );

/** Never by user id: the list of blocked people would put a name to any id among a workout's likes. */
export const blockRequestSchema = z.union([
  friendRequestSchema,
  z.object({ friendshipId: issuedIdSchema })
]);

export const blockedUserSchema = memberSchema.omit({ displayName: true });

export type BlockRequest = z.output<typeof blockRequestSchema>;
export type BlockedUser = z.output<typeof blockedUserSchema>;
export type Member = z.output<typeof memberSchema>;
export type Friendship = z.output<typeof friendshipSchema>;

export type Relation = 'friend' | 'received' | 'sent';

export function relationOf(
  { status, fromId }: Pick<Friendship, 'status' | 'fromId'>,
  userId: string
): Relation {
  if (status === 'accepted') {
    return 'friend';
  }

  return fromId === userId ? 'sent' : 'received';
}
