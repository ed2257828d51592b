import { digest } from '@server/lib/digest';
import { createLedger } from '@test/simulation/ledger';
import { randomUUID } from 'node:crypto';
import type { Client } from 'pg';

// Straight into the database: one password hash would cost more than a schedule.

function newAccount(name: string) {
  return {
    name,
    id: randomUUID(),
    /** For requests that come from no device. It is never revoked. */
    token: randomUUID(),
    ledger: createLedger(),
    /** What the trainer was told had been stored, by `resource/id`. */
    coached: new Map<string, object>()
  };
}

export type Account = ReturnType<typeof newAccount>;

/** A trainer with two clients, who share everything. */
export async function createAccounts(db: Client) {
  const all = ['trainer', 'ann', 'ben'].map(newAccount);
  const [trainer, ...lifters] = all;

  await db.query({
    name: 'create accounts',
    text: `
      with given as (
        select * from unnest($1::uuid[], $2::text[], $3::text[]) given (id, name, hash)
      ), made as (
        insert into users (id, email, password_hash, display_name, role, trainer_id,
          linked_at, allow_live, share_history, share_body_stats, created_at)
        select id, id || '@example.com', '', name,
          case when id = $4 then 'trainer' else 'client' end, nullif($4, id),
          case when id <> $4 then timestamptz '2020-01-01' end, true, true, true, '2020-01-01'
        from given
      )
      insert into sign_ins (user_id, token_hash, created_at) select id, hash, now() from given`,
    values: [
      all.map(({ id }) => id),
      all.map(({ name }) => name),
      all.map(({ token }) => digest(token)),
      trainer.id
    ]
  });

  return { trainer, lifters };
}

export async function signIn(db: Client, { id }: Account) {
  const token = randomUUID();

  await db.query(
    'insert into sign_ins (user_id, token_hash, created_at) values ($1, $2, now())',
    [id, digest(token)]
  );

  return token;
}

export async function revoke(db: Client, token: string) {
  await db.query('delete from sign_ins where token_hash = $1', [digest(token)]);
}
