import { Refusal } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import { databaseAnswers } from '@server/features/health/health.repository';

export async function checkHealth({ db }: Context): Promise<{ status: 'ok' }> {
  if (!(await databaseAnswers(db))) {
    throw new Refusal('unavailable');
  }

  return { status: 'ok' };
}
