import { openSheet } from '@/components/ui/sheet.store';
import { later } from '@/later/later';
import { t } from 'i18next';

const OnePicker = later('OnePicker');
const SeveralPicker = later('SeveralPicker');

/** The picker sheet. Ids in the order picked; empty if dismissed. */
export async function pickExercises(): Promise<string[]> {
  const ids = await openSheet<string[]>({
    title: t('library.picker.title'),
    variant: 'tall',
    render: close => <SeveralPicker onDone={close} />
  });

  return ids ?? [];
}

/** The same sheet, closing on one tap. `among` limits it to those ids. */
export function pickOneExercise({
  title,
  among
}: {
  title: string;
  among?: string[];
}): Promise<string | undefined> {
  return openSheet<string>({
    title,
    variant: 'tall',
    render: close => <OnePicker among={among} onPress={close} />
  });
}
