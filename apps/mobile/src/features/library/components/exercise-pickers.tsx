import { Button } from '@/components/ui/button';
import { BrowserActions } from '@/features/library/components/browser-actions';
import { ExerciseBrowser } from '@/features/library/components/exercise-browser';
import type { ResultsProps } from '@/features/library/components/browser-results';
import { useBrowsing } from '@/features/library/hooks/use-browsing';
import { toggled } from '@/features/library/selection.utils';
import { haptic } from '@/lib/haptics';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

export function OnePicker(props: ResultsProps): ReactNode {
  const browsing = useBrowsing(props.onPress);

  return (
    <ExerciseBrowser
      {...props}
      browsing={browsing}
      actions={<BrowserActions browsing={browsing} canCreate={!props.among} />}
    />
  );
}

export function SeveralPicker({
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
      <OnePicker selected={selected} onPress={toggle} />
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
