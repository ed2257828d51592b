import { type Page } from '@playwright/test';
import { button } from '@test/e2e/support/controls';
import { pushAll } from '@test/support/api-client';
import { changesOf } from '@test/support/records';

export function day(page: Page, date: string) {
  return button(page, new RegExp(`^\\w+day,? ${date}`));
}

export async function seed(account, ...workouts) {
  await pushAll(
    account,
    workouts.flatMap(workout => changesOf(workout))
  );
}

/** Every record on the server, by id; null for a deleted one. */
export async function onServer(account) {
  const { changes } = (await account.get('/sync/pull')).body;

  return Object.fromEntries(changes.map(({ id, data }) => [id, data]));
}
