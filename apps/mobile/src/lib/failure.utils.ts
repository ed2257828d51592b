import { ApiError, Unreachable } from '@/services/api/api';
import { StorageFailure } from '@/services/storage/storage-failure';
import { isProblem, Refusal } from '@ironcue/domain/problems';
import type { Units } from '@ironcue/domain/units';
import { t } from 'i18next';
import { ZodError } from 'zod';

/** The sentence for a schema's message; with `units`, limits read in them. */
export function problemText(message: string, units?: Units): string {
  const key = `problems.${isProblem(message) ? message : 'invalid'}` as const;

  return t(`${key}_${units}`, { defaultValue: t(key) });
}

/** What to tell the user about anything thrown. */
export function failureText(error: unknown): string {
  if (error instanceof Refusal) {
    return problemText(error.problem);
  }

  if (error instanceof ZodError) {
    return problemText(error.issues[0]?.message ?? '');
  }

  if (error instanceof ApiError) {
    const { code, message } = error.body;

    return isProblem(code) && code !== 'invalid' ? problemText(code) : message;
  }

  if (error instanceof Unreachable) {
    return t('common.unreachable');
  }

  if (error instanceof StorageFailure) {
    return t('common.notSaved');
  }

  console.error(error);

  return t('common.unexpected');
}
