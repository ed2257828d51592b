import { FormField } from '@/components/ui/form-field';
import { openSheet } from '@/components/ui/sheet.store';
import { SubmitButton } from '@/components/ui/submit-button';
import { ChoiceField } from '@/features/library/components/choice-field';
import {
  chooseEquipment,
  chooseMuscle,
  chooseMuscles,
  chooseTracking
} from '@/features/library/components/choose-traits';
import { useExerciseForm } from '@/features/library/hooks/use-exercise-form';
import {
  equipmentName,
  muscleName,
  muscleNames
} from '@/features/library/traits.utils';
import type { Exercise } from '@ironcue/domain/records/exercise';
import { t } from 'i18next';
import type { ReactNode } from 'react';

type Saved = Pick<Exercise, 'id' | 'name'>;

function Fields({
  start,
  onSaved
}: {
  start: Partial<Exercise>;
  onSaved: (saved: Saved) => void;
}): ReactNode {
  const form = useExerciseForm(start, onSaved);
  const { control } = form;

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('library.form.name')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <ChoiceField
        control={control}
        name="primaryMuscle"
        label={t('library.form.primaryMuscle')}
        describe={muscleName}
        choose={chooseMuscle}
      />
      <ChoiceField
        control={control}
        name="secondaryMuscles"
        label={t('library.form.secondaryMuscles')}
        placeholder={t('library.form.none')}
        describe={muscleNames}
        choose={chooseMuscles}
      />
      <ChoiceField
        control={control}
        name="equipment"
        label={t('library.form.equipment')}
        describe={equipmentName}
        choose={chooseEquipment}
      />
      <ChoiceField
        control={control}
        name="tracking"
        label={t('library.form.tracking')}
        describe={tracking => t(`library.tracking.${tracking}.label`)}
        choose={chooseTracking}
      />
      <FormField
        multiline
        control={control}
        name="instructions"
        label={t('library.form.instructions')}
        hint={t('library.form.instructionsHint')}
      />
      <SubmitButton
        label={t(start.id ? 'common.save' : 'library.form.create')}
        form={form}
      />
    </>
  );
}

/** Edits a custom exercise, or with no id makes one. Undefined if dismissed. */
export function openExerciseForm(
  start: Partial<Exercise>
): Promise<Saved | undefined> {
  return openSheet<Saved>({
    title: t(start.id ? 'library.form.edit' : 'library.form.new'),
    variant: 'form',
    render: close => <Fields start={start} onSaved={close} />
  });
}
