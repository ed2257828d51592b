import { Button } from '@/components/ui/button';
import { openSheet } from '@/components/ui/sheet.store';
import { TargetFields } from '@/features/templates/components/target-fields';
import {
  useTargetsForm,
  type TargetsFormOptions
} from '@/features/templates/hooks/use-targets-form';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { DraftItem } from '@ironcue/domain/templates/draft';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

type Exit = 'done' | 'next';

interface Props extends TargetsFormOptions {
  last: boolean;
  close(exit: Exit): void;
}

function TargetsSheet({ last, close, ...options }: Props): ReactNode {
  const { t } = useTranslation();
  const exit = useRef<Exit>('done');
  const form = useTargetsForm(options, () => close(exit.current));

  function leaveBy(way: Exit): void {
    exit.current = way;
    form.submit();
  }

  return (
    <>
      <TargetFields form={form} exercise={options.exercise} />
      <View className="flex-row gap-3">
        <Button
          variant={last ? 'solid' : 'outline'}
          className="flex-1 px-2"
          label={t('common.done')}
          onPress={() => leaveBy('done')}
        />
        {!last && (
          <Button
            className="flex-1 px-2"
            label={t('templates.targets.next')}
            onPress={() => leaveBy('next')}
          />
        )}
      </View>
    </>
  );
}

/** Opens the first item's targets, and each next one's for as long as the user goes on. */
export async function editTargets(
  items: DraftItem[],
  exerciseOf: (id: string) => Exercise,
  onChange: (item: DraftItem) => void
): Promise<void> {
  for (const item of items) {
    const exercise = exerciseOf(item.exerciseId);
    const exit = await openSheet<Exit>({
      title: exercise.name,
      variant: 'form',
      render: close => (
        <TargetsSheet
          {...{ item, exercise, close }}
          last={item === items.at(-1)}
          onChange={edited => onChange({ ...edited, key: item.key })}
        />
      )
    });

    if (exit !== 'next') {
      return;
    }
  }
}
