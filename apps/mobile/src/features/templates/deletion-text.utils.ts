import type { Programme } from '@ironcue/domain/records/programme';
import { t } from 'i18next';

const MOST_NAMED = 5;

/** What deleting a template means, for the programmes that use it too. */
export function deletionText(id: string, programmes: Programme[]): string {
  const using = programmes.filter(({ days }) =>
    days.some(({ templateId }) => templateId === id)
  );
  const count = using.length;
  const named = using
    .slice(0, MOST_NAMED)
    .map(({ name }) => t('templates.delete.quoted', { name }))
    .join(', ');
  const more = count - MOST_NAMED;
  const names =
    more > 0 ? t('templates.delete.andMore', { named, more }) : named;
  const stays = t('templates.delete.message');

  return count > 0
    ? `${t('templates.delete.usedBy', { count, names })} ${stays}`
    : stays;
}
