import {
  createDatabase,
  databaseUrl,
  dropDatabase
} from '@dev/server/database';
import { randomBytes } from 'node:crypto';

export async function createTestDatabase() {
  const name = `ironcue_test_${randomBytes(6).toString('hex')}`;

  await createDatabase(name);

  return { url: databaseUrl(name), drop: () => dropDatabase(name) };
}
