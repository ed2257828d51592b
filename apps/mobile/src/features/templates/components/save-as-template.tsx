import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { openSheet } from '@/components/ui/sheet.store';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useSheetGuard } from '@/components/ui/use-sheet-guard';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { formatTargets } from '@/features/logging/targets-format.utils';
import { useTemplateFromWorkout } from '@/features/templates/hooks/use-template-from-workout';
import { useUnits } from '@/providers/account-context';
import type { Workout } from '@ironcue/domain/training/workout';
import { t } from 'i18next';
import type { ReactNode } from 'react';

// Few enough that the name, its error and Save are on screen together.
const PREVIEWED = 3;

function NamingForm({
  workout,
  close
}: {
  workout: Workout;
  close(saved: boolean): void;
}): ReactNode {
  const { exerciseOf } = useExerciseIndex();
  const units = useUnits();
  const { items, obstacle, form } = useTemplateFromWorkout(workout, () =>
    close(true)
  );

  useSheetGuard(form.dirty);

  if (obstacle) {
    return (
      <>
        <Text role="alert" tone="quiet">
          {obstacle}
        </Text>
        <Button
          variant="outline"
          label={t('common.back')}
          onPress={() => close(false)}
        />
      </>
    );
  }

  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label={t('templates.editor.name')}
        placeholder={t('templates.editor.nameExample')}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Ruled>
        {items.slice(0, PREVIEWED).map(item => {
          const exercise = exerciseOf(item.exerciseId);

          return (
            <ListRow
              key={item.order}
              title={exercise.name}
              detail={formatTargets(item, exercise, units)}
            />
          );
        })}
        {items.length > PREVIEWED && (
          <Text variant="small" tone="quiet" className="pt-2.5">
            {t('templates.offer.more', { more: items.length - PREVIEWED })}
          </Text>
        )}
      </Ruled>
      <SubmitButton label={t('common.save')} form={form} />
    </>
  );
}

/** Asks for a name and saves. True if it was saved. */
export async function saveAsTemplate(workout: Workout): Promise<boolean> {
  const saved = await openSheet<boolean>({
    title: t('templates.offer.save'),
    variant: 'form',
    render: close => <NamingForm workout={workout} close={close} />
  });

  if (saved) {
    toast(t('templates.editor.saved'));
  }

  return saved === true;
}
