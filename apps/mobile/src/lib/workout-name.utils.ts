import type { Session } from '@ironcue/domain/records/session';
import { t } from 'i18next';

export function workoutName({ name }: Pick<Session, 'name'>): string {
  return name || t('common.unnamedWorkout');
}
