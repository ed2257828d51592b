import { Button } from '@/components/ui/button';
import { openSheet } from '@/components/ui/sheet.store';
import { BrowserActions } from '@/features/library/components/browser-actions';
import { ExerciseBrowser } from '@/features/library/components/exercise-browser';
import type { ResultsProps } from '@/features/library/components/browser-results';
import { useBrowsing } from '@/features/library/hooks/use-browsing';
import { toggled } from '@/features/library/selection.utils';
import { haptic } from '@/lib/haptics';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

function SheetBrowser(props: ResultsProps): ReactNode {
  const browsing = useBrowsing(props.onPress);

  return (
    <ExerciseBrowser
      {...props}
      browsing={browsing}
      actions={<BrowserActions browsing={browsing} canCreate={!props.among} />}
    />
  );
}

function SeveralPicker({
  onDone
}: {
  onDone: (ids: string[]) => void;
}): ReactNode {
  const [selected, setSelected] = useState<string[]>([]);
  const count = selected.length;

  function toggle(id: string): void {
    haptic('selection');
    setSelected(ids => toggled(ids, id));
  }

  return (
    <>
      <SheetBrowser selected={selected} onPress={toggle} />
      <View className="border-t border-line px-4 py-3">
        <Button
          disabled={count === 0}
          label={
            count
              ? t('library.picker.add', { count })
              : t('library.picker.choose')
          }
          onPress={() => onDone(selected)}
        />
      </View>
    </>
  );
}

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
    render: close => <SheetBrowser among={among} onPress={close} />
  });
}
