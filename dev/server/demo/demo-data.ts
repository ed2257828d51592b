import type { DemoTarget } from '@dev/server/demo/demo-account';
import { addFriends } from '@dev/server/demo/friends';
import { addLifter } from '@dev/server/demo/lifter';
import { addTrainer } from '@dev/server/demo/trainer';
import type { MailCatcher } from '@dev/server/mail-catcher';
import type { RunningServer } from '@server/server';

/**
 * Each runs, in order, until it has once reached its end, so it must be safe
 * to repeat. A new step also reaches dev databases that exist already.
 */
const STEPS: Record<string, (target: DemoTarget) => Promise<void>> = {
  lifter: addLifter,
  trainer: addTrainer,
  friends: addFriends
};

export async function addDemoData(
  { url, context }: Pick<RunningServer, 'url' | 'context'>,
  mail: MailCatcher
): Promise<void> {
  const pool = context.db.$client;

  await pool.query(`
    create schema if not exists dev;
    create table if not exists dev.demo_steps (name text primary key)`);

  const { rows } = await pool.query('select name from dev.demo_steps');

  for (const [name, step] of Object.entries(STEPS)) {
    if (!rows.some(row => row.name === name)) {
      await step({ url, context, mail });
      await pool.query('insert into dev.demo_steps values ($1)', [name]);
    }
  }
}
