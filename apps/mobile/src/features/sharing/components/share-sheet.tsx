import { openSheet } from '@/components/ui/sheet.store';
import { later } from '@/later/later';
import type { Workout } from '@ironcue/domain/training/workout';
import { t } from 'i18next';

const ShareChoices = later('ShareChoices');

/** Offers the workout to other apps, as a picture or as text. */
export function shareOutside(workout: Workout): void {
  void openSheet({
    title: t('sharing.title'),
    variant: 'tall',
    render: () => <ShareChoices workout={workout} />
  });
}
