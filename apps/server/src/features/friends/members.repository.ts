import type { Member } from '@ironcue/domain/social/friendship';
import type { Executor } from '@server/db/prepared';
import { users } from '@server/db/schema/users';
import { eq } from 'drizzle-orm';

export const memberColumns = {
  id: users.id,
  displayName: users.displayName,
  username: users.username
};

export async function findByUsername(
  db: Executor,
  username: string
): Promise<Member | undefined> {
  const [member] = await db
    .select(memberColumns)
    .from(users)
    .where(eq(users.username, username));

  return member;
}
